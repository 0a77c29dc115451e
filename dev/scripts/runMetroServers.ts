import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import getPort, { portNumbers } from 'get-port';

import type { PreviewConfig } from '../preview/previewConfig';
import { EXPO_ENVIRONMENT } from '../stack/expoCli';
import { ROOT_DIRECTORY } from '../stack/paths';

interface MetroPorts {
  phonePort: number;
  previewPort: number;
}

/** Metro's usual port and the one after it, or the next free ones. */
export async function findMetroPorts(): Promise<MetroPorts> {
  return {
    phonePort: await getPort({ port: portNumbers(8081, 8180) }),
    previewPort: await getPort({ port: portNumbers(8082, 8180) }),
  };
}

export function getPreviewUrl({ previewPort }: MetroPorts): string {
  return `http://localhost:${previewPort}`;
}

function printAddresses(ports: MetroPorts, config: PreviewConfig): void {
  const isRealServer = config.serverKind === 'real';
  const logins = [...config.driverLogins];
  if (isRealServer) logins.push({ ...config.dispatcherLogin, note: 'dispatcher, API only' });
  console.log(`
  Preview  ${getPreviewUrl(ports)}
  Server   ${config.serverUrl}${isRealServer ? '' : '  (in-memory stand-in)'}
  Metro    http://localhost:${ports.phonePort}  (for a development build on a phone)

  Employee ID  Password`);
  for (const { employeeId, password, name, note } of logins) {
    console.log(`  ${employeeId.padEnd(12)} ${password.padEnd(18)} ${name}: ${note}`);
  }
  console.log('\n  Press Ctrl+C to stop.\n');
}

/** Runs Metro for the phone and for the preview until either exits or a signal arrives. */
export async function runMetroServers(ports: MetroPorts, config: PreviewConfig): Promise<void> {
  printAddresses(ports, config);
  const commands: ConcurrentlyCommandInput[] = [
    {
      name: 'preview',
      command: `npx expo start dev/preview --port ${ports.previewPort}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_CONFIG: JSON.stringify(config) },
    },
    {
      name: 'phone',
      command: `npx expo start --dev-client --port ${ports.phonePort}`,
      env: EXPO_ENVIRONMENT,
    },
  ];
  await concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['cyan', 'magenta'],
  }).result.catch(() => {
    // The command that failed has printed its own error.
    process.exitCode = 1;
  });
}
