import express from 'express';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportPreview } from '@/dev/stack/expoCli';
import { startTemporaryStack } from '@/dev/stack/temporaryStack';

import { publishEnvironment } from './environment';

/** Serves a static export of the preview. One in `keptDirectory` is reused and never removed. */
async function startPreviewServer(keptDirectory: string | undefined) {
  const directory = path.resolve(keptDirectory ?? (await mkdtemp(path.join(tmpdir(), 'runcard-'))));
  if (!existsSync(path.join(directory, 'index.html'))) await exportPreview(directory);
  const server = express().use(express.static(directory)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');

  async function stop(): Promise<void> {
    server.close();
    if (!keptDirectory) await rm(directory, { recursive: true, force: true });
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}

/** Starts the preview, unless PREVIEW_URL names a running one, and the real server. */
export default async function startEnvironment() {
  const runningUrl = process.env.PREVIEW_URL;
  const preview = runningUrl
    ? { url: new URL(runningUrl).origin, stop: async () => {} }
    : await startPreviewServer(process.env.PREVIEW_EXPORT_DIRECTORY);
  const { stack, stop } = await startTemporaryStack({ corsOrigins: [preview.url] }).catch(
    async (error: unknown) => {
      await preview.stop();
      throw error;
    },
  );
  publishEnvironment({ previewUrl: preview.url, stack });
  return () => Promise.all([stop(), preview.stop()]);
}
