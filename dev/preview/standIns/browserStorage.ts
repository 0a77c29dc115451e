import { del, get, set } from 'idb-keyval';

import type { FileStorage } from '@/services/fileStorage';
import type { TokenStorage } from '@/services/session/tokenStorage';

const SESSION_KEY = 'preview.session';

export function createBrowserTokenStorage(): TokenStorage {
  return {
    readSession: async () => localStorage.getItem(SESSION_KEY),
    writeSession: async (serializedSession) => localStorage.setItem(SESSION_KEY, serializedSession),
    clearSession: async () => localStorage.removeItem(SESSION_KEY),
  };
}

export interface BrowserFileStorage extends FileStorage {
  writeBlob(fileName: string, blob: Blob): Promise<void>;
}

export function createBrowserFileStorage(): BrowserFileStorage {
  // A file keeps its address until it changes, as on a phone.
  const uriByFileName = new Map<string, string>();
  const getKey = (fileName: string) => `files/${fileName}`;
  const readBlob = (fileName: string) => get<Blob>(getKey(fileName));

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await set(getKey(fileName), blob);
    uriByFileName.delete(fileName);
  }

  return {
    writeBlob,
    writeText: (fileName, text) => writeBlob(fileName, new Blob([text])),
    async getUri(fileName) {
      const blob = await readBlob(fileName);
      if (!blob) return null;
      const uri = uriByFileName.get(fileName) ?? URL.createObjectURL(blob);
      uriByFileName.set(fileName, uri);
      return uri;
    },
    async readBytes(fileName) {
      const blob = await readBlob(fileName);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    deleteFile: (fileName) => del(getKey(fileName)),
  };
}
