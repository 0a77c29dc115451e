/** Encrypted storage for the serialized session. A rejection is temporary and never means signed out. */
export interface TokenStorage {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  clearSession(): Promise<void>;
}
