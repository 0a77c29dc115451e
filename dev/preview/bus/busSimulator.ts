import { Mutex } from 'async-mutex';

import type { FixHandler } from '@/services/location/locationSource';
import type { Fix } from '@/services/tracking/fix';
import type { PreparedRoute } from '@/services/tracking';
import { clampValue, findProjections, slicePath, type Path } from '@/utils/geometry';

import { advanceClockTo, getSimulatedNowMs, type DeviceStore } from '../device/deviceStore';
import {
  advanceBus,
  createParkedBus,
  getBusPose,
  isAtLastStop,
  isOnExcursion,
  type Bus,
} from './busMotion';
import { getPointToward } from './excursions';

/** What the bus drives along. A new `id` puts the bus at the first stop. */
export interface Line {
  id: string;
  route: PreparedRoute;
  stopNames: string[];
}

/** The app's way back to a stop. */
export interface Reroute {
  path: Path;
  toStopIndex: number;
}

interface BusSimulatorOptions {
  store: DeviceStore;
  getLine(): Line | null;
  /** Returns each reroute once. */
  takeReroute(): Reroute | null;
  deliverFixes: FixHandler;
}

type StopCondition = (bus: Bus, elapsedS: number) => boolean;

const FIX_INTERVAL_MS = 1000;
const MAX_TICK_RATE_HZ = 5;
const GOOD_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 80;
const WEAK_ERROR_M = 35;
const REROUTE_RADIUS_M = 10;
const MAX_FAST_FORWARD_S = 4 * 3600;

export type BusSimulator = ReturnType<typeof createBusSimulator>;

/** Moves the bus one simulated second at a time and reports each second as a GPS fix. */
export function createBusSimulator(options: BusSimulatorOptions) {
  const { store, deliverFixes } = options;
  const mutex = new Mutex();
  let lastFixAtMs = 0;

  function getLine(): Line | null {
    const line = options.getLine();
    if (line && line.id !== store.getState().lineId) {
      store.setState({ lineId: line.id, bus: createParkedBus(0), playback: 'paused' });
    }
    return line;
  }

  function requireLine(): Line {
    const line = getLine();
    if (!line) throw new Error('The bus has no line to drive: the timetable has not loaded.');
    return line;
  }

  function applyReroute(route: PreparedRoute, bus: Bus): Bus {
    const reroute = isOnExcursion(bus) && bus.excursion?.followsGuidance && options.takeReroute();
    if (!reroute) return bus;
    const { path, toStopIndex } = reroute;
    const [projection] = findProjections(path, getBusPose(route, bus).point, REROUTE_RADIUS_M);
    // The bus has already passed the reroute's first turn; the app will request another.
    if (!projection) return bus;
    const points = slicePath(path, projection.distanceAlongM, path.lengthM);
    const excursion = {
      points,
      fromStopIndex: bus.lastStopIndex,
      toStopIndex,
      followsGuidance: true,
    };
    return { ...bus, distanceFromStopM: 0, excursion };
  }

  /** Advances the clock to the next fix and returns that fix, or none without a signal. */
  function simulateSecond({ route }: Line, isMoving: boolean): Fix[] {
    advanceClockTo(store, lastFixAtMs + FIX_INTERVAL_MS);
    const timestampMs = getSimulatedNowMs(store);
    lastFixAtMs = timestampMs;
    if (isMoving) {
      store.setState(({ bus }) => ({
        bus: advanceBus(route, applyReroute(route, bus), timestampMs),
      }));
    }

    const { bus, gpsSignal, tunnelExitAtMs, playback } = store.getState();
    if (gpsSignal === 'none' || timestampMs < tunnelExitAtMs) return [];
    const { point, bearing } = getBusPose(route, bus);
    if (gpsSignal === 'weak') {
      const [lat, lon] = getPointToward(point, timestampMs % 360, WEAK_ERROR_M);
      return [{ timestampMs, lat, lon, accuracyM: WEAK_ACCURACY_M, speedMps: null, bearing: null }];
    }
    const [lat, lon] = point;
    const speedMps = isMoving || playback === 'frozen' ? bus.speedMps : 0;
    return [{ timestampMs, lat, lon, accuracyM: GOOD_ACCURACY_M, speedMps, bearing }];
  }

  /** At a high speed the fixes go in batches, so that a slow render does not slow the bus. */
  async function emitLiveFixes(elapsedMs: number): Promise<void> {
    const line = getLine();
    if (!line) return;
    if (isAtLastStop(line.route, store.getState().bus)) store.setState({ playback: 'paused' });
    const { playback, speedFactor } = store.getState();
    const isMoving = playback === 'playing';
    const dueFixCount = Math.round((elapsedMs * speedFactor) / FIX_INTERVAL_MS);
    const fixCount = isMoving ? clampValue(dueFixCount, 1, speedFactor) : 1;
    const fixes = Array.from({ length: fixCount }, () => simulateSecond(line, isMoving));
    await deliverFixes(fixes.flat());
  }

  async function runLiveLoop(previousTickAtMs: number): Promise<void> {
    const tickAtMs = Date.now();
    try {
      await mutex.runExclusive(() => emitLiveFixes(tickAtMs - previousTickAtMs));
    } finally {
      const { playback, speedFactor } = store.getState();
      const ticksPerSecond = playback === 'playing' ? Math.min(speedFactor, MAX_TICK_RATE_HZ) : 1;
      const nextTickAtMs = tickAtMs + FIX_INTERVAL_MS / ticksPerSecond;
      setTimeout(() => runLiveLoop(tickAtMs), nextTickAtMs - Date.now());
    }
  }

  async function simulateUntil(isDone: StopCondition, isMoving: boolean, batchSize: number) {
    const line = requireLine();
    let elapsedS = 0;

    function shouldContinue(): boolean {
      const { bus } = store.getState();
      if (elapsedS > MAX_FAST_FORWARD_S) {
        throw new Error(`The bus did not reach its target in ${MAX_FAST_FORWARD_S} s.`);
      }
      return !isDone(bus, elapsedS) && !(isMoving && isAtLastStop(line.route, bus));
    }

    while (shouldContinue()) {
      const fixes: Fix[] = [];
      for (let index = 0; index < batchSize && shouldContinue(); index++, elapsedS++) {
        fixes.push(...simulateSecond(line, isMoving));
      }
      store.setState({ isFastForwarding: shouldContinue() });
      await deliverFixes(fixes);
      // Lets the app's timers and responses run between batches.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  return {
    start: () => void runLiveLoop(Date.now()),
    requireLine,
    /** Keeps the bus where it is until `work` settles. */
    runExclusive: (work: () => Promise<void>) => mutex.runExclusive(work),

    /**
     * Simulates seconds as fast as the app accepts them, in batches of `batchSize` fixes, until
     * `isDone`. It also returns when the moving bus has reached its last stop.
     */
    fastForward: (isDone: StopCondition, { isMoving = true, batchSize = 20 } = {}) =>
      mutex
        .runExclusive(() => simulateUntil(isDone, isMoving, batchSize))
        .finally(() => store.setState({ isFastForwarding: false })),
  };
}
