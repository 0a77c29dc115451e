import type { Page } from '@playwright/test';

import type { DeviceControls } from '@/dev/preview/device/deviceControls';
import { DEVICE_PAGE_QUERY, type PreviewConfig } from '@/dev/preview/previewConfig';
import { DISPATCHER } from '@/dev/stack/logins';

import type { TestEnvironment } from './environment';

/** The preview's controls, called from the test process. */
export type Device = {
  [Name in keyof DeviceControls]: (
    ...args: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

const RELOADING_CONTROLS: (keyof DeviceControls)[] = ['restartApp', 'killApp', 'reinstallApp'];

export async function openDevicePage(page: Page, { previewUrl, stack }: TestEnvironment) {
  const config: PreviewConfig = {
    serverUrl: stack.serverUrl,
    serverKind: 'real',
    agency: stack.agency,
    driverLogins: [],
    dispatcherLogin: DISPATCHER,
  };
  await page.addInitScript((previewConfig) => Object.assign(window, { previewConfig }), config);
  await page.goto(`${previewUrl}/${DEVICE_PAGE_QUERY}`);
}

export function createDevice(page: Page): Device {
  const waitUntilStarted = () => page.waitForFunction(() => window.previewDevice !== undefined);

  async function callControl(name: keyof DeviceControls, args: unknown[]): Promise<unknown> {
    await waitUntilStarted();
    if (RELOADING_CONTROLS.includes(name)) {
      // The page unloads before the control can return.
      await Promise.all([
        page.waitForEvent('load'),
        page.evaluate(
          (key) => void Reflect.apply(window.previewDevice!.controls[key], null, []),
          name,
        ),
      ]);
      await waitUntilStarted();
      return;
    }
    return page.evaluate(
      (call) => Reflect.apply(window.previewDevice!.controls[call.name], null, call.args),
      { name, args },
    );
  }

  return new Proxy({} as Device, {
    // Without the exception for `then`, awaiting the proxy would call a control of that name.
    get: (_, name) =>
      name === 'then'
        ? undefined
        : (...args: unknown[]) => callControl(name as keyof DeviceControls, args),
  });
}
