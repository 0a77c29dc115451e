import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationAccess } from '@/services/location/locationSource';

import { createParkedBus, type Bus } from '../bus/busMotion';

export type NetworkMode = 'online' | 'slow' | 'offline';
export type GpsSignal = 'good' | 'weak' | 'none';

/** `frozen` repeats the last fix, speed included, so that a moving screen can be examined. */
type Playback = 'paused' | 'playing' | 'frozen';

interface DeviceOutput {
  kind: 'speech' | 'haptic' | 'link';
  text: string;
  timestampMs: number;
}

/** What the simulated phone and bus keep outside the app. It survives an app restart. */
interface DeviceState {
  agencyId: string | null;
  networkMode: NetworkMode;
  locationAccess: LocationAccess;
  gpsSignal: GpsSignal;
  tunnelExitAtMs: number;
  isCameraAllowed: boolean;
  isSpeakerOn: boolean;
  /** True while the process runs without a screen, as after a swipe-away on Android. */
  isAppClosed: boolean;
  isLocationUpdating: boolean;
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
  playback: Playback;
  isFastForwarding: boolean;
  speedFactor: number;
  lineId: string | null;
  bus: Bus;
  /** Oldest first. */
  outputs: DeviceOutput[];
}

const MAX_OUTPUT_COUNT = 300;

const INITIAL_STATE: DeviceState = {
  agencyId: null,
  networkMode: 'online',
  locationAccess: 'always',
  gpsSignal: 'good',
  tunnelExitAtMs: 0,
  isCameraAllowed: true,
  isSpeakerOn: false,
  isAppClosed: false,
  isLocationUpdating: false,
  clockOffsetMs: 0,
  playback: 'paused',
  isFastForwarding: false,
  speedFactor: 1,
  lineId: null,
  bus: createParkedBus(0),
  outputs: [],
};

export function createDeviceStore() {
  return createStore<DeviceState>()(persist(() => INITIAL_STATE, { name: 'preview.device' }));
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function getSimulatedNowMs(store: DeviceStore): number {
  return Date.now() + store.getState().clockOffsetMs;
}

/** The simulated clock never runs backwards: an earlier `timestampMs` changes nothing. */
export function advanceClockTo(store: DeviceStore, timestampMs: number): void {
  store.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: Math.max(clockOffsetMs, Math.round(timestampMs) - Date.now()),
  }));
}

export function recordOutput(store: DeviceStore, kind: DeviceOutput['kind'], text: string): void {
  const output = { kind, text, timestampMs: getSimulatedNowMs(store) };
  store.setState(({ outputs }) => ({ outputs: [...outputs, output].slice(-MAX_OUTPUT_COUNT) }));
}
