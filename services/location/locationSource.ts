import type { Fix } from '@/services/tracking/fix';

export type LocationAccess = 'always' | 'foreground' | 'approximate' | 'denied' | 'services_off';

/** Receives a batch that may be duplicated, stale or unordered. The source awaits the result. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationSource {
  /** Reads the current access without prompting. */
  getAccess(): Promise<LocationAccess>;
  /** Prompts for foreground access, then for "Always". */
  requestAccess(): Promise<LocationAccess>;
  /** Called once at start-up, before the first fix can arrive. */
  setFixHandler(handler: FixHandler): void;
  /** Starts 1 Hz updates, in the background too where access allows. Idempotent. */
  startUpdates(): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
}
