export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}
