import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import type { ActiveRun } from '@/services/trip/tripRun';
import type { Path } from '@/utils/geometry';

import { useGuidance } from '../useTripRun';
import { getDistancePerFixM, predictPose, type VehiclePose } from './vehiclePose';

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
  turn: { path: Path; distanceAlongM: number; remainingM: number } | null;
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

  const prediction = useMemo(
    () => fix && predictPose(fix, path && { path, distanceAlongM }),
    [fix, path, distanceAlongM],
  );
  const [lastBearing, setLastBearing] = useState(0);
  const bearing = prediction?.bearing ?? lastBearing;
  if (bearing !== lastBearing) setLastBearing(bearing);
  const pose = useMemo(() => prediction && { ...prediction, bearing }, [prediction, bearing]);

  // Halfway through the coming movement, the color boundary stays hidden under the vehicle marker.
  const boundaryLeadM = fix && routePath ? getDistancePerFixM(fix) / 2 : 0;
  const hasTurn = 'step' in guidance && !['depart', 'arrive'].includes(guidance.step.maneuver);

  return {
    run,
    pose,
    speedMps: fix?.speedMps ?? 0,
    drivenM: (tracker?.distanceAlongM ?? 0) + boundaryLeadM,
    nextStopIndex: tracker?.nextStopIndex ?? 0,
    reroutePath: reroute?.path ?? null,
    turn: hasTurn
      ? {
          path: guidance.path,
          distanceAlongM: guidance.stepDistanceAlongM,
          remainingM: guidance.distanceToStepM,
        }
      : null,
  };
}
