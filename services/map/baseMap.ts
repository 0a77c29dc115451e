import { createStore } from 'zustand/vanilla';

import { createSetting } from '@/database/settings';
import type { DriverScope } from '@/services/driverScope';
import { shareInFlight } from '@/utils/async';

interface StoredMap {
  fileName: string;
  etag: string | null;
}

/** Keeps the agency's base map in a file, which the map draws online and offline. */
export function createBaseMapService(scope: DriverScope) {
  const { fileStorage } = scope;
  const store = createStore<{ uri: string | null }>(() => ({ uri: null }));
  const storedMap = createSetting<StoredMap>(scope.database, `baseMap:${scope.driver.agencyId}`);
  let isCurrent = false;

  async function load() {
    const stored = await storedMap.readValue();
    store.setState({ uri: stored && (await fileStorage.getUri(stored.fileName)) });
  }

  async function downloadMap() {
    const previous = await storedMap.readValue();
    const result = await scope.api.getBaseMap(store.getState().uri && (previous?.etag ?? null));
    isCurrent = result.isOk || result.failure.kind === 'refused';
    if (!result.isOk || !result.data) return;

    // A new name leaves the previous map whole if this write is interrupted.
    const fileName = `map-${scope.createUuid()}.geojson`;
    await fileStorage.writeText(fileName, result.data);
    const isSaved = await storedMap.writeValue({ fileName, etag: result.etag });
    if (!isSaved) return fileStorage.deleteFile(fileName);
    await load();
    if (previous) await fileStorage.deleteFile(previous.fileName);
  }

  /** A trip runs without a map, so a failed write only leaves the download to the next shift. */
  const completeDownload = shareInFlight(async () => {
    if (!isCurrent) await downloadMap().catch(() => {});
  });

  return {
    store,
    load,
    completeDownload,
    refreshMap() {
      isCurrent = false;
      return completeDownload();
    },
  };
}
