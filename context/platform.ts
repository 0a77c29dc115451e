import type { ComponentType } from 'react';

import type { ServiceDependencies } from '@/services/dependencies';

import type { MapCanvasProps } from './mapCanvas';

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  dialPhone(phoneNumber: string): Promise<void>;
}

/** The native capabilities that screens use directly. */
export interface Platform {
  /** Null where no map can be drawn, such as without a Mapbox token. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  haptics: Haptics;
  screenWakeLock: ScreenWakeLock;
  systemLinks: SystemLinks;
}

export type AppDependencies = ServiceDependencies & Platform;
