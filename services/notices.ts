import type { Unsubscribe } from './sync/deviceSignals';

/** Something that dispatch did, which the driver is told once. */
export type Notice =
  | { type: 'message'; body: string }
  | { type: 'assignment'; blockName: string }
  | { type: 'vehicle_cleared'; fleetNumber: string }
  | { type: 'shift_closed' };

export type Notices = ReturnType<typeof createNotices>;

export function createNotices() {
  const listeners = new Set<(notice: Notice) => void>();
  return {
    subscribe(listener: (notice: Notice) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishNotice(notice: Notice) {
      listeners.forEach((listener) => listener(notice));
    },
  };
}
