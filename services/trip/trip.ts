import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Guidance, TripRunRecord } from '@/api/types';
import type { Queries } from '@/database/database';
import type { DriverScope } from '@/services/driverScope';
import type { InspectionsService, TripBlocker } from '@/services/inspections/inspections';
import type { ScheduleService } from '@/services/schedule/schedule';
import type { ShiftService } from '@/services/shift/shift';
import {
  advanceTracker,
  createTrackerState,
  markStopArrived,
  rebaseTrackerState,
  restoreStopVisits,
  skipNextStop,
  type PreparedRoute,
  type TrackerState,
} from '@/services/tracking';
import type { Fix } from '@/services/tracking/fix';
import { createUndoWindow } from '@/services/undoWindow';
import { toInstant } from '@/utils/instant';

import { hasReachedLastStop } from './stopProgress';
import { createActiveRun, createScheduledRun, type ActiveRun } from './tripRun';
import { insertRun, readRuns, updateEndedRun, updateGuidance, writeProgress } from './tripStorage';

export interface StopTap {
  kind: 'arrival' | 'skip';
  stopIndex: number;
  previousState: TrackerState;
}

interface TripState {
  run: ActiveRun | null;
  /** Null without a run, and in a free run. */
  tracker: TrackerState | null;
  /** The shift's runs, oldest first. */
  runs: TripRunRecord[];
  undoableTap: StopTap | null;
}

type StartTripResult =
  'started' | TripBlocker | 'another_trip_running' | 'trip_unavailable' | 'not_saved';

interface TripCollaborators {
  shift: ShiftService;
  inspections: InspectionsService;
  schedule: ScheduleService;
}

const NO_RUN = { run: null, tracker: null } as const;

export type TripService = ReturnType<typeof createTripService>;

export function createTripService(scope: DriverScope, collaborators: TripCollaborators) {
  const { shift, inspections, schedule } = collaborators;
  const store = createStore<TripState>(() => ({ ...NO_RUN, runs: [], undoableTap: null }));
  const undoWindow = createUndoWindow<StopTap>((undoableTap) => store.setState({ undoableTap }));
  const mutex = new Mutex();

  /** Reads the state inside the transaction, so that a queued write never stores an old one. */
  async function writeCurrentProgress(queries: Queries) {
    const { run, tracker } = store.getState();
    return run?.trip && tracker ? writeProgress(queries, run, tracker, scope.createUuid) : [];
  }

  /** Applies `update` to a scheduled run's tracker, and stores any stop events that result. */
  async function updateTracker(
    update: (route: PreparedRoute, state: TrackerState) => TrackerState,
  ) {
    const { run, tracker } = store.getState();
    if (!run?.route || !tracker) return;
    const nextTracker = update(run.route, tracker);
    store.setState({ tracker: nextTracker });
    if (nextTracker.stopVisits !== tracker.stopVisits) {
      await scope.outbox.commit(writeCurrentProgress);
    }
  }

  function applyTap(kind: StopTap['kind'], getStopIndex: (state: TrackerState) => number) {
    return updateTracker((route, previousState) => {
      const stopIndex = getStopIndex(previousState);
      const state =
        kind === 'arrival'
          ? markStopArrived(route, previousState, stopIndex, scope.getNowMs())
          : skipNextStop(route, previousState, scope.getNowMs());
      if (state.stopVisits !== previousState.stopVisits) {
        undoWindow.offerAction({ kind, stopIndex, previousState });
      }
      return state;
    });
  }

  async function beginRun(tripId: string | null): Promise<StartTripResult> {
    const current = store.getState().run;
    if (current) return (current.trip?.id ?? null) === tripId ? 'started' : 'another_trip_running';
    const shiftId = shift.getShift()?.id;
    const blocker = inspections.store.getState().tripBlocker;
    if (!shiftId || blocker) return blocker ?? 'inspection_required';
    const plan = tripId === null ? null : await schedule.readTripPlan(tripId);
    if (tripId !== null && !plan) return 'trip_unavailable';

    const record: TripRunRecord = {
      id: scope.createUuid(),
      shiftId,
      tripId,
      routeShortName: plan?.trip.route.shortName ?? null,
      headsign: plan?.trip.headsign ?? null,
      startedAt: toInstant(scope.getNowMs()),
      endedAt: null,
      status: 'running',
      revision: 1,
    };
    // A trip after the post-trip inspection makes another inspection necessary.
    const isSaved = await shift.updateShift({ status: 'active' }, async (queries) => [
      await insertRun(queries, record, plan),
    ]);
    if (!isSaved) return 'not_saved';
    const run = createActiveRun(record, plan);
    const tracker = run.route && createTrackerState(run.route);
    store.setState(({ runs }) => ({ run, tracker, runs: [...runs, record] }));
    return 'started';
  }

  async function finishRun(): Promise<boolean> {
    const { run, tracker, runs } = store.getState();
    const running = runs.find(({ id }) => id === run?.id);
    if (!running) return true;
    const record: TripRunRecord = {
      ...running,
      endedAt: toInstant(scope.getNowMs()),
      status: !tracker || hasReachedLastStop(tracker) ? 'completed' : 'abandoned',
      revision: running.revision + 1,
    };
    const isSaved = await scope.outbox.commit(async (queries) => [
      ...(await writeCurrentProgress(queries)),
      await updateEndedRun(queries, record),
    ]);
    if (!isSaved) return false;
    undoWindow.takeAction();
    store.setState({ ...NO_RUN, runs: runs.map((other) => (other === running ? record : other)) });
    return true;
  }

  return {
    store,
    writeCurrentProgress,

    /** Starts the trip, or a free run for null. Starting the running trip again does nothing. */
    startTrip: (tripId: string | null) => mutex.runExclusive(() => beginRun(tripId)),
    /** Records `abandoned` unless the last stop was reached. Resolves to whether it was stored. */
    endTrip: () => mutex.runExclusive(finishRun),

    applyFix: (fix: Fix) =>
      updateTracker((route, state) => advanceTracker(route, state, fix).state),
    arriveAtStop: (stopIndex: number) => applyTap('arrival', () => stopIndex),
    skipStop: () => applyTap('skip', (state) => state.nextStopIndex),

    async undoStopTap() {
      const tap = undoWindow.takeAction();
      if (!tap) return;
      await updateTracker((route, state) => restoreStopVisits(route, state, tap.previousState));
    },

    /** Moves a run that started without guidance onto the guidance that has now arrived. */
    async attachGuidance(runId: string, guidance: Guidance) {
      const { run, tracker } = store.getState();
      if (run?.id !== runId || !run.trip || run.guidance || !tracker) return;
      const guidedRun = createScheduledRun(run, { trip: run.trip, guidance });
      undoWindow.takeAction();
      store.setState({
        run: guidedRun,
        tracker: rebaseTrackerState(run.route, guidedRun.route, tracker),
      });
      await scope.outbox.commit(async (queries) => {
        await updateGuidance(queries, guidedRun);
        return writeCurrentProgress(queries);
      });
    },

    async load() {
      const shiftId = shift.getShift()?.id;
      if (!shiftId) return store.setState({ ...NO_RUN, runs: [] });
      const { runs, running } = await scope.database.read((queries) => readRuns(queries, shiftId));
      const run = running && createActiveRun(running.record, running.plan);
      const tracker = run?.route ? (running?.trackerState ?? createTrackerState(run.route)) : null;
      store.setState({ run, tracker, runs });
    },
  };
}
