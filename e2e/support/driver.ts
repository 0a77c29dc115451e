import { expect, type Page } from '@playwright/test';

import type { Block } from '@/api/types';
import { requireData } from '@/dev/dispatch/typedClient';
import { DEMO_BLOCK_ID, DEMO_PASSWORD } from '@/dev/stack/logins';
import { setDemoPassword, type Stack } from '@/dev/stack/seedAgency';

import type { TestAccount } from './accounts';
import { getButton, getField } from './controls';
import type { Device } from './device';
import type { Dispatcher } from './dispatcher';

interface DriverFixtures {
  page: Page;
  device: Device;
  account: TestAccount;
  dispatcher: Dispatcher;
  stack: Stack;
}

interface ShiftOptions {
  /** The block that dispatch assigns first; null for none. */
  blockId?: string | null;
}

interface InspectionOptions {
  odometer?: string;
  /** The label of a checklist item to fail. Every other item passes. */
  failedItem?: string;
}

const TRIP_START_LEAD_MS = 120_000;
const DEFECT_NOTE = 'Does not work when tested.';

export type Driver = ReturnType<typeof createDriver>;

/** The steps of a driver's day, taken through the screens. */
export function createDriver({ page, device, account, dispatcher, stack }: DriverFixtures) {
  let hasSetPassword = false;

  async function submitCredentials(password: string, employeeId = account.employeeId) {
    await getField(page, 'Employee ID').fill(employeeId);
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Sign in').click();
  }

  /** From Sign in, with the password already set, to wherever the driver left off. */
  async function signIn() {
    if (!hasSetPassword) {
      await setDemoPassword(stack.serverUrl, { ...account, password: account.temporaryPassword });
      hasSetPassword = true;
    }
    await submitCredentials(DEMO_PASSWORD);
    await expect(getField(page, 'Employee ID')).toBeHidden();
  }

  async function chooseVehicle(fleetNumber = account.fleetNumber) {
    await getField(page, 'Fleet number').fill(fleetNumber);
    await page.getByRole('radio', { name: fleetNumber }).click();
  }

  /** From Start shift to the pre-trip inspection. */
  async function startShift(fleetNumber?: string) {
    await chooseVehicle(fleetNumber);
    await getButton(page, 'Start shift').click();
    await expect(getField(page, 'Odometer')).toBeVisible();
  }

  /** Fills in the open inspection form, pre-trip or post-trip, without submitting it. */
  async function answerInspection({ odometer = '48210', failedItem }: InspectionOptions = {}) {
    await getField(page, 'Odometer').fill(odometer);
    await page.getByRole('textbox', { name: /^(Charge|Fuel)$/ }).fill('86');
    for (const label of await getChecklistLabels()) {
      const options = page.getByRole('radiogroup', { name: label, exact: true });
      await options.getByRole('radio', { name: label === failedItem ? 'Fail' : 'Pass' }).click();
      if (label === failedItem) await getField(page, 'What is wrong?').fill(DEFECT_NOTE);
    }
  }

  async function submitInspection(options?: InspectionOptions) {
    await answerInspection(options);
    await getButton(page, 'Submit').click();
    await expect(getField(page, 'Odometer')).toBeHidden();
  }

  /** From the trip list to Trip run, on the suggested trip, with the bus at its first stop. */
  async function startTrip() {
    await getButton(page, 'Start trip').click();
    await expect(getButton(page, /^Board/)).toBeVisible();
    await device.idleForSeconds(3);
  }

  /** Sets the device's clock to two minutes before a departure, whenever the test runs. */
  async function skipToNextTrip({ id, serviceDate }: Block) {
    const query = { block: id, date: serviceDate };
    const trips = await requireData(dispatcher.api.GET('/trips', { params: { query } }));
    const earliestDepartureMs = (await device.getNowMs()) + TRIP_START_LEAD_MS;
    const waitDurationsMs = trips.map(
      ({ stopTimes }) => Date.parse(stopTimes[0]!.departure) - earliestDepartureMs,
    );
    await device.advanceClock(waitDurationsMs.find((durationMs) => durationMs >= 0) ?? 0);
  }

  async function getChecklistLabels(): Promise<string[]> {
    const items = await requireData(dispatcher.api.GET('/checklists'));
    // Every demo vehicle type has the same checklist.
    return [...new Set(items.sort((a, b) => a.order - b.order).map((item) => item.label))];
  }

  async function goToStartShift({ blockId = DEMO_BLOCK_ID }: ShiftOptions = {}) {
    if (blockId) await skipToNextTrip(await dispatcher.assignBlock(blockId));
    await signIn();
  }

  async function goToInspection(options?: ShiftOptions) {
    await goToStartShift(options);
    await startShift();
  }

  async function goToTripList(options?: ShiftOptions) {
    await goToInspection(options);
    await submitInspection();
  }

  async function goToTripRun(options?: ShiftOptions) {
    await goToTripList(options);
    await startTrip();
  }

  return {
    submitCredentials,
    signIn,
    chooseVehicle,
    startShift,
    answerInspection,
    submitInspection,
    startTrip,
    // Each of these starts at Sign in and takes every step up to its screen.
    goToStartShift,
    goToInspection,
    goToTripList,
    goToTripRun,
  };
}
