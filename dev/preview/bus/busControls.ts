import type { Maneuver } from '@/api/types';
import type { GuidanceState } from '@/services/guidance';

import { advanceClockTo, getSimulatedNowMs, type DeviceStore } from '../device/deviceStore';
import { createParkedBus, getBusPose, getLeg, type Bus } from './busMotion';
import type { BusSimulator } from './busSimulator';
import { isOffRoute, planDetour, planMissedTurn, type FindStreets } from './excursions';

const TUNNEL_DURATION_MS = 45_000;
/** A jump lands this far before the stop, so that the app sees the bus drive in. */
const JUMP_APPROACH_M = 100;
const JUMP_AVERAGE_SPEED_MPS = 7;
const SETTLE_AT_STOP_S = 2;

interface BusControlsOptions {
  store: DeviceStore;
  simulator: BusSimulator;
  findStreets: FindStreets;
  getGuidanceState(): GuidanceState | undefined;
}

/** `stopIndex` counts from 0. The `drive…` controls fast-forward and resolve on arrival. */
export function createBusControls(options: BusControlsOptions) {
  const { store, simulator, findStreets, getGuidanceState } = options;
  const getRoute = () => simulator.requireLine().route;
  const advanceClock = (durationMs: number) =>
    advanceClockTo(store, getSimulatedNowMs(store) + durationMs);
  const getDistanceAlongM = (bus: Bus) =>
    getRoute().stops[bus.lastStopIndex]!.distanceAlongM + bus.distanceFromStopM;

  function getBus(): Bus {
    // This moves the bus to the first stop if a trip has started since the last fix.
    simulator.requireLine();
    return store.getState().bus;
  }

  function getStop(stopIndex: number) {
    const { stops } = getRoute();
    const stop = stops[stopIndex];
    if (!stop) throw new RangeError(`stopIndex ${stopIndex} is not in 0..${stops.length - 1}.`);
    return stop;
  }

  function idleForSeconds(durationS: number) {
    return simulator.fastForward((_, elapsedS) => elapsedS >= durationS, { isMoving: false });
  }

  async function driveToStop(stopIndex: number) {
    getStop(stopIndex);
    await simulator.fastForward((bus) => bus.lastStopIndex >= stopIndex);
    await idleForSeconds(SETTLE_AT_STOP_S);
  }

  function startExcursion(planExcursion: typeof planDetour) {
    return simulator.runExclusive(async () => {
      const route = getRoute();
      const bus = getBus();
      if (bus.excursion) throw new Error('The bus is already leaving the route.');
      store.setState({ bus: { ...bus, excursion: await planExcursion(route, bus, findStreets) } });
    });
  }

  return {
    advanceClock,
    idleForSeconds,
    driveToStop,

    play: () => void store.setState({ playback: 'playing' }),
    pause: () => void store.setState({ playback: 'paused' }),
    /** Holds the position but keeps reporting the last speed. */
    freeze: () => void store.setState({ playback: 'frozen' }),
    setSpeedFactor: (speedFactor: number) => void store.setState({ speedFactor }),

    /** Advances the clock to `offsetMs` after the scheduled departure from the bus's stop. */
    skipToDeparture(offsetMs = 0) {
      const { departureMs = 0 } = getStop(getBus().lastStopIndex);
      advanceClockTo(store, departureMs + offsetMs);
    },

    driveToEnd: () => driveToStop(getRoute().stops.length - 1),

    driveForSeconds: (durationS: number) =>
      simulator.fastForward((_, elapsedS) => elapsedS >= durationS),

    /** Drives on along the line, and stops within one second's travel past `distanceM`. */
    driveDistance(distanceM: number) {
      const targetM = getDistanceAlongM(getBus()) + distanceM;
      return simulator.fastForward((bus) => getDistanceAlongM(bus) >= targetM);
    },

    /** Drives until the app announces one of `maneuvers` at most `distanceM` ahead. */
    driveToManeuver(maneuvers: Maneuver[], distanceM: number) {
      function isApproaching(): boolean {
        const state = getGuidanceState();
        if (state?.mode !== 'route' && state?.mode !== 'reroute') return false;
        return maneuvers.includes(state.step.maneuver) && state.distanceToStepM <= distanceM;
      }
      return simulator.fastForward(isApproaching, { batchSize: 3 });
    },

    /** After `missTurn` or `takeDetour`: drives until the bus is well over 100 m from the line. */
    driveOffRoute() {
      const route = getRoute();
      return simulator.fastForward(
        (bus) => !bus.excursion || isOffRoute(route, getBusPose(route, bus).point),
      );
    },

    /** Reaches a stop with no fixes on the way, as after a long loss of signal. */
    async jumpToStop(stopIndex: number) {
      const { distanceAlongM } = getStop(stopIndex);
      const jumpDistanceM = Math.abs(distanceAlongM - getDistanceAlongM(getBus()));
      const bus = createParkedBus(Math.max(0, stopIndex - 1));
      if (stopIndex > 0) {
        bus.distanceFromStopM = Math.max(0, getLeg(getRoute(), bus).lengthM - JUMP_APPROACH_M);
      }
      advanceClock((jumpDistanceM / JUMP_AVERAGE_SPEED_MPS) * 1000);
      store.setState({ bus });
      await driveToStop(stopIndex);
    },

    missTurn: () => startExcursion(planMissedTurn),
    takeDetour: () => startExcursion(planDetour),
    enterTunnel: () =>
      void store.setState({ tunnelExitAtMs: getSimulatedNowMs(store) + TUNNEL_DURATION_MS }),
  };
}
