import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/fileStorage';

export function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export function createFileStorage(): FileStorage {
  return {
    async getUri(fileName) {
      const file = getStoredFile(fileName);
      return file.exists ? file.uri : null;
    },
    async readBytes(fileName) {
      const file = getStoredFile(fileName);
      return file.exists ? file.bytes() : null;
    },
    async writeText(fileName, text) {
      // `write` is not atomic, so a full disk would otherwise leave a truncated file in service.
      const temporaryFile = getStoredFile(`${fileName}.tmp`);
      temporaryFile.write(text);
      temporaryFile.moveSync(getStoredFile(fileName), { overwrite: true });
    },
    async deleteFile(fileName) {
      const file = getStoredFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
