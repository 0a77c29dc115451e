import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import type { GuidanceState } from '@/services/guidance';
import type { ActiveRun } from '@/services/trip/tripRun';
import type { Path } from '@/utils/geometry';

import { useGuidance } from '../useTripRun';
import { getDistancePerFixM, predictPose, type VehiclePose } from './vehiclePose';

/** A roundabout step ends at its exit, unless the roundabout is too small to have an exit step. */
const MAX_ROUNDABOUT_LENGTH_M = 200;

interface Turn {
  path: Path;
  distanceAlongM: number;
  /** From the entry to the exit of a roundabout; 0 for other turns. */
  lengthM: number;
  /** From the vehicle to the turn. */
  remainingM: number;
}

/** What the map shows at one moment. Objects keep their identity while unchanged. */
export interface MapSubject {
  run: ActiveRun;
  /** Null before the first fix. */
  pose: VehiclePose | null;
  speedMps: number;
  /** The route is gray up to this distance. */
  drivenM: number;
  nextStopIndex: number;
  reroutePath: Path | null;
  turn: Turn | null;
  /** The next stop, while the bus is off the route with no directions back to it. */
  unguidedStop: { lat: number; lon: number } | null;
}

export function useMapSubject(run: ActiveRun): MapSubject {
  const { trip, location } = useDriverServices();
  const tracker = useStore(trip.store, (state) => state.tracker);
  const latestFix = useStore(location.store, (state) => state.fix);
  const guidance = useGuidance();

  // The tracker's fix has passed its outlier filter. A free run has no tracker.
  const fix = tracker?.lastFix ?? latestFix;
  const reroute = guidance.mode === 'reroute' ? guidance : null;
  const routePath = tracker?.status === 'on_route' && run.route?.hasShape ? run.route.path : null;
  const path = reroute?.path ?? routePath;
  const distanceAlongM = (reroute ?? tracker)?.distanceAlongM ?? 0;

  const pose = usePose(fix && predictPose(fix, path && { path, distanceAlongM }));

  // Halfway through the coming movement, the color boundary stays hidden under the vehicle marker.
  const boundaryLeadM = fix && routePath ? getDistancePerFixM(fix) / 2 : 0;

  const isUnguided = tracker?.status === 'off_route' && guidance.mode === 'unavailable';

  return {
    run,
    pose,
    speedMps: fix?.speedMps ?? 0,
    drivenM: (tracker?.distanceAlongM ?? 0) + boundaryLeadM,
    nextStopIndex: tracker?.nextStopIndex ?? 0,
    reroutePath: reroute?.path ?? null,
    turn: getTurn(guidance),
    unguidedStop: (isUnguided && run.route?.stops[tracker.nextStopIndex]) || null,
  };
}

/** Keeps the last known bearing, and the pose's identity while the vehicle stands still. */
function usePose(prediction: ReturnType<typeof predictPose> | null): VehiclePose | null {
  const [lastBearing, setLastBearing] = useState(0);
  const bearing = prediction?.bearing ?? lastBearing;
  if (bearing !== lastBearing) setLastBearing(bearing);
  const [lat, lon] = prediction?.point ?? [];

  return useMemo(
    () => (lat === undefined || lon === undefined ? null : { point: [lat, lon], bearing }),
    [lat, lon, bearing],
  );
}

function getTurn(guidance: GuidanceState): Turn | null {
  if (!('step' in guidance)) return null;
  const { step, path, stepDistanceAlongM, distanceToStepM } = guidance;
  if (step.maneuver === 'depart' || step.maneuver === 'arrive') return null;
  const isRoundabout = step.roundaboutExit !== null && step.maneuver !== 'roundabout_exit';
  const lengthM = isRoundabout && step.distanceM <= MAX_ROUNDABOUT_LENGTH_M ? step.distanceM : 0;
  return { path, distanceAlongM: stepDistanceAlongM, lengthM, remainingM: distanceToStepM };
}
