import { createHash } from 'node:crypto';
import path from 'node:path';
import type { Logger } from 'pino';
import { readFileIfExists, writeFileAtomically, type StoredMap } from '../mapStore.js';
import type { Guidance } from '../schemas.js';

/** Increment when a change to matching or wording makes stored guidance stale. */
const GUIDANCE_VERSION = 1;

/** Stores guidance beside its map, where every process shares it and a new import discards it. */
export function createGuidanceCache(logger: Logger) {
  const pendingByPath = new Map<string, Promise<Guidance>>();

  async function loadOrCreate(filePath: string, createGuidance: () => Promise<Guidance>) {
    const storedJson = await readFileIfExists(filePath);
    if (storedJson !== null) return JSON.parse(storedJson) as Guidance;

    const guidance = await createGuidance();
    await writeFileAtomically(filePath, JSON.stringify(guidance)).catch((error: unknown) => {
      logger.warn({ error, filePath }, 'Guidance was not cached');
    });
    return guidance;
  }

  /** `input` is everything besides the map that the result of `createGuidance` depends on. */
  function getOrCreate(
    map: StoredMap,
    input: object,
    createGuidance: () => Promise<Guidance>,
  ): Promise<Guidance> {
    const hash = createHash('sha256')
      .update(JSON.stringify([GUIDANCE_VERSION, input]))
      .digest('hex');
    const filePath = path.join(map.guidanceDirectory, `${hash}.json`);
    const pending =
      pendingByPath.get(filePath) ??
      loadOrCreate(filePath, createGuidance).finally(() => pendingByPath.delete(filePath));
    pendingByPath.set(filePath, pending);
    return pending;
  }

  return { getOrCreate };
}
