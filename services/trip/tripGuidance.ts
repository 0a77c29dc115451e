import type { DriverScope } from '@/services/driverScope';
import { createGuidanceService } from '@/services/guidance';
import type { PreferencesService } from '@/services/preferences/preferences';
import type { ShiftService } from '@/services/shift/shift';

import type { TripService } from './trip';

interface GuidanceCollaborators {
  shift: ShiftService;
  trip: TripService;
  preferences: PreferencesService;
}

/** Creates the guidance service and keeps it in step with the running trip. */
export function createTripGuidance(scope: DriverScope, collaborators: GuidanceCollaborators) {
  const { shift, trip, preferences } = collaborators;
  const guidance = createGuidanceService({
    async requestDirections({ from, to, heading, toHeading }) {
      const result = await scope.api.getDirections({
        from: from.join(','),
        to: to.join(','),
        heading: heading ?? undefined,
        toHeading: toHeading ?? undefined,
        vehicleType: shift.getShift()?.vehicle.typeId,
      });
      return result.isOk ? result.data : null;
    },
    speech: scope.speech,
    getUnits: () => scope.getAgency().units,
    isVoiceEnabled: () => preferences.store.getState().isVoiceEnabled,
  });

  trip.store.subscribe(({ run, tracker }, previous) => {
    if (!run?.trip || !tracker) {
      if (previous.run?.trip) guidance.stopTrip();
      return;
    }
    if (run !== previous.run) {
      const stopNames = run.trip.stopTimes.map((stop) => stop.name);
      guidance.startTrip({ route: run.route, guidance: run.guidance, stopNames });
    }
    if (run !== previous.run || tracker !== previous.tracker) guidance.updateProgress(tracker);
  });

  return guidance;
}
