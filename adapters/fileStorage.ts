import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/fileStorage';

export function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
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
      try {
        temporaryFile.write(text);
      } catch (error) {
        deleteIfPresent(temporaryFile);
        throw error;
      }
      temporaryFile.moveSync(getStoredFile(fileName), { overwrite: true });
    },
    deleteFile: async (fileName) => deleteIfPresent(getStoredFile(fileName)),
  };
}
