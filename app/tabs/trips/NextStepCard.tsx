import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { RouteBadge } from '@/components/RouteBadge';
import { Skeleton } from '@/components/Skeleton';
import { useAgency, useDriverServices } from '@/context/services';
import { useOpenShift } from '@/hooks/useOpenShift';
import type { TripSummary } from '@/services/schedule/tripCache';
import type { ActiveRun } from '@/services/trip/tripRun';
import { formatCount } from '@/utils/text';
import { formatDuration, formatTime, MINUTE_MS } from '@/utils/time';

import { FeatureCard } from './FeatureCard';
import { getTripTitle, type TripList } from './tripList';
import type { TripActions } from './useTripActions';

const ICON_SIZE = 36;

interface NextStepCardProps {
  tripList: TripList;
  nowMs: number;
  actions: TripActions;
}

/** Shows the one thing to do next: resume, inspect, start a trip, choose a block or end the shift. */
export function NextStepCard({ tripList, nowMs, actions }: NextStepCardProps) {
  const { trip, inspections, schedule } = useDriverServices();
  const { vehicle, block } = useOpenShift();
  const run = useStore(trip.store, (state) => state.run);
  const tripBlocker = useStore(inspections.store, (state) => state.tripBlocker);
  const { trips, status } = useStore(schedule.store);
  const { nextTrip, doneCount } = tripList;

  if (run) return <RunningTripCard run={run} onResume={actions.openTrip} />;
  if (tripBlocker === 'vehicle_locked') {
    return (
      <Notice
        icon="bus-alert"
        title={`Bus ${vehicle.fleetNumber} is out of service`}
        detail="Trips stay locked until dispatch clears it."
        action={{ label: 'Details', onPress: actions.openOutOfService }}
      />
    );
  }
  if (tripBlocker === 'inspection_required') {
    return (
      <FeatureCard
        status="Before your first trip"
        leading={<Icon name="clipboard-check-outline" size={ICON_SIZE} color="onBannerAccent" />}
        title="Pre-trip inspection"
        detail={`Check bus ${vehicle.fleetNumber} to unlock trips.`}
        action={{
          label: 'Inspect bus',
          icon: 'arrow-right',
          onPress: actions.openPreTripInspection,
        }}
      />
    );
  }
  if (nextTrip)
    return (
      <NextTripCard trip={nextTrip} nowMs={nowMs} onStart={() => actions.startTrip(nextTrip.id)} />
    );
  if (block && trips.length === 0)
    return status === 'loading' && <Skeleton label="Loading the next trip" heights={[190]} />;
  if (!block) {
    return (
      <FeatureCard
        status="No block on this shift"
        leading={<Icon name="routes" size={ICON_SIZE} color="onBannerAccent" />}
        title="Unscheduled service"
        detail="Drive a free run, or choose a block."
        action={{
          label: 'Choose a block',
          icon: 'format-list-bulleted',
          onPress: actions.openBlockList,
        }}
      />
    );
  }
  return (
    <FeatureCard
      status={`End of ${block.name}`}
      leading={<Icon name="flag-checkered" size={ICON_SIZE} color="onBannerAccent" />}
      title={doneCount === trips.length ? 'All trips done' : 'No more trips today'}
      detail="Inspect the bus, then end your shift."
      action={{ label: 'Finish up', icon: 'arrow-right', onPress: actions.beginShiftEnd }}
    />
  );
}

function describeDeparture(timeUntilMs: number): string {
  if (timeUntilMs >= MINUTE_MS) return `leaves in ${formatDuration(timeUntilMs)}`;
  return timeUntilMs > -MINUTE_MS ? 'leaves now' : `due ${formatDuration(-timeUntilMs)} ago`;
}

function NextTripCard({
  trip,
  nowMs,
  onStart,
}: {
  trip: TripSummary;
  nowMs: number;
  onStart(): void;
}) {
  const { timezone } = useAgency();
  return (
    <FeatureCard
      status={`Next trip · ${describeDeparture(trip.startsAtMs - nowMs)}`}
      time={formatTime(trip.startsAtMs, timezone)}
      leading={<RouteBadge {...trip.route} />}
      title={getTripTitle(trip)}
      detail={`${formatCount(trip.stopCount, 'stop')} from ${trip.originName}`}
      action={{ label: 'Start trip', icon: 'navigation', onPress: onStart }}
    />
  );
}

function RunningTripCard({ run, onResume }: { run: ActiveRun; onResume(): void }) {
  const { timezone } = useAgency();
  const nextStopIndex = useStore(
    useDriverServices().trip.store,
    (state) => state.tracker?.nextStopIndex ?? 0,
  );
  const nextStop = run.trip?.stopTimes[nextStopIndex];
  return (
    <FeatureCard
      status="Trip running"
      leading={
        run.trip ? (
          <RouteBadge {...run.trip.route} />
        ) : (
          <Icon name="map-marker-distance" size={ICON_SIZE} color="onBannerAccent" />
        )
      }
      title={run.trip ? getTripTitle(run.trip) : 'Free run'}
      detail={
        nextStop
          ? `Next stop: ${nextStop.name}`
          : `Started at ${formatTime(run.startedAt, timezone)}`
      }
      action={{ label: 'Resume trip', icon: 'navigation', onPress: onResume }}
    />
  );
}
