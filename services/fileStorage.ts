/** Durable files, by relative name: iOS moves the document directory between app updates. */
export interface FileStorage {
  /** Returns an address that an image or a map source can load, or null if the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Returns null if the file is missing. */
  readBytes(fileName: string): Promise<Uint8Array | null>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}
