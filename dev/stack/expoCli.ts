import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Expo's servers are never needed: the project uses no Expo account or hosted service. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...['export', '--platform', 'web', '--no-minify'],
      ...['--output-dir', outputDirectory, PREVIEW_DIRECTORY],
    ],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
}
