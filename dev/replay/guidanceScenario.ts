import type { Directions, Maneuver, Step } from '@/api/types';
import { createGuidanceService, type DirectionsRequest } from '@/services/guidance';
import {
  advanceTracker,
  createTrackerState,
  type Fix,
  type TrackerState,
} from '@/services/tracking';
import type { Units } from '@/utils/units';

import { buildRoute, createVehicle, toPoint, type Meters } from './scenario';

type Turns = Record<number, [maneuver: Maneuver, instruction: string]>;

/** `turns` is keyed by index in `shape`. */
export function buildDirections(shape: Meters[], turns: Turns = {}): Directions {
  const geometry = shape.map(toPoint);
  const allTurns: Turns = {
    0: ['depart', 'Drive north'],
    ...turns,
    [shape.length - 1]: ['arrive', 'You have arrived'],
  };
  const steps = geometry.flatMap(([lat, lon], geometryIndex): Step[] => {
    const turn = allTurns[geometryIndex];
    if (!turn) return [];
    const [maneuver, instruction] = turn;
    const details = {
      street: null,
      roundaboutExit: null,
      roundaboutTurnDegrees: null,
      speedLimitKph: null,
    };
    return [
      {
        maneuver,
        instruction,
        spokenText: instruction,
        lat,
        lon,
        geometryIndex,
        distanceM: 0,
        lanes: [],
        ...details,
      },
    ];
  });
  const speedLimits = [
    { geometryIndex: 0, speedLimitKph: 50 },
    { geometryIndex: 1, speedLimitKph: 30 },
    { geometryIndex: 2, speedLimitKph: null },
  ];
  return { steps, geometry, speedLimits };
}

interface ScenarioOptions {
  shape: Meters[];
  turns: Turns;
  stops: Record<string, Meters>;
  hasGuidance?: boolean;
  units?: Units;
  /** A state from before a restart. */
  trackerState?: TrackerState;
}

/** A started trip whose speech is recorded and whose routing requests the test answers. */
export function startGuidedTrip(options: ScenarioOptions) {
  const { shape, turns, stops, hasGuidance = true, units = 'metric' } = options;
  const route = buildRoute(shape, Object.values(stops));
  const guidance = { ...buildDirections(shape, turns), unmatchedLengthM: 0 };
  const trip = { route, guidance, stopNames: Object.keys(stops) };
  const utterances: { text: string; isInterrupting: boolean; distanceAlongM: number }[] = [];
  const requests: DirectionsRequest[] = [];
  const resolvers: ((directions: Directions | null) => void)[] = [];
  const settings = { isVoiceEnabled: true };
  let tracker = options.trackerState ?? createTrackerState(route);

  const recordUtterance = (isInterrupting: boolean) => (text: string) =>
    utterances.push({ text, isInterrupting, distanceAlongM: tracker.distanceAlongM });
  const service = createGuidanceService({
    requestDirections(request) {
      requests.push(request);
      return new Promise((resolve) => resolvers.push(resolve));
    },
    speech: {
      interruptWith: recordUtterance(true),
      enqueueText: recordUtterance(false),
      stopSpeaking() {},
    },
    getUnits: () => units,
    isVoiceEnabled: () => settings.isVoiceEnabled,
  });

  function setTracker(state: TrackerState): void {
    tracker = state;
    service.updateProgress(state);
  }

  service.startTrip({ ...trip, guidance: hasGuidance ? guidance : null });
  service.updateProgress(tracker);
  return {
    bus: createVehicle(shape[0]!),
    service,
    trip,
    settings,
    utterances,
    requests,
    setTracker,
    getTracker: () => tracker,
    getState: () => service.store.getState(),
    listPhrases: () => utterances.map(({ text }) => text),
    sendFixes: (fixes: Fix[]) =>
      fixes.forEach((fix) => setTracker(advanceTracker(route, tracker, fix).state)),
    /** Answers the latest request, or the one at `requestIndex`, and lets the service handle it. */
    async answerRequest(directions: Directions | null, requestIndex = resolvers.length - 1) {
      resolvers[requestIndex]!(directions);
      await new Promise((resolve) => setTimeout(resolve, 0));
    },
  };
}

/** North for 1 km, right onto Mill Road for 1 km, then left and at once right. */
export const TOWN_TRIP: ScenarioOptions = {
  shape: [
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 1060],
    [2000, 1060],
  ],
  turns: {
    1: ['right', 'Turn right onto Mill Road'],
    2: ['left', 'Turn left onto Short Street'],
    3: ['right', 'Turn right onto Quay Road'],
  },
  stops: { Depot: [0, 0], Library: [500, 1000], Market: [1500, 1060], Harbor: [2000, 1060] },
};
