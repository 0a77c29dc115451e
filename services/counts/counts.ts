import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { CountEventRecord } from '@/api/types';
import { countEvents, tripRuns } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import { getCurrentStop } from '@/services/trip/stopProgress';
import type { TripService } from '@/services/trip/trip';
import { createUndoWindow } from '@/services/undoWindow';
import { toInstant } from '@/utils/instant';

import { addToTotals, readCountTotals, ZERO_TOTALS, type CountTotals } from './countTotals';

interface CountsState extends CountTotals {
  /** The last tap, while it can be undone. */
  undoableCount: CountEventRecord | null;
}

/** The running trip's passenger and fare counts. Events are only ever added. */
export function createCountsService(scope: DriverScope, tripService: TripService) {
  const store = createStore<CountsState>(() => ({ ...ZERO_TOTALS, undoableCount: null }));
  const undoWindow = createUndoWindow<CountEventRecord>((undoableCount) =>
    store.setState({ undoableCount }),
  );
  const getRun = () => tripService.store.getState().run;

  /** Resolves to the event if it was stored and its run is still the current one. */
  async function saveEvent(fields: Omit<CountEventRecord, 'id' | 'recordedAt'>) {
    const shiftId = getRun()?.shiftId;
    if (!shiftId) return null;
    const event = { ...fields, id: scope.createUuid(), recordedAt: toInstant(scope.getNowMs()) };
    const isSaved = await scope.outbox.commit(async (queries) => {
      await queries.insert(countEvents).values(event);
      return [{ shiftId, itemId: event.id, record: { type: 'count_event', data: event } }];
    });
    if (!isSaved || getRun()?.id !== event.tripRunId) return null;
    store.setState((totals) => addToTotals(totals, event));
    return event;
  }

  async function addCount(kind: CountEventRecord['kind'], fareCode: string | null) {
    const { run, tracker } = tripService.store.getState();
    if (!run) return;
    const stop = run.trip && tracker && getCurrentStop(run.trip, tracker);
    const location = { tripRunId: run.id, stopId: stop?.stopId ?? null, seq: stop?.seq ?? null };
    const event = await saveEvent({ ...location, kind, fareCode, delta: 1 });
    if (event) undoWindow.offerAction(event);
  }

  function resetTotals() {
    undoWindow.takeAction();
    store.setState(ZERO_TOTALS);
  }

  return {
    store,
    resetTotals,
    addBoarding: () => addCount('board', null),
    addAlighting: () => addCount('alight', null),
    addFare: (fareCode: string) => addCount('fare', fareCode),

    async undoLastCount() {
      const event = undoWindow.takeAction();
      if (event) await saveEvent({ ...event, delta: -1 });
    },

    async load() {
      const run = getRun();
      if (!run) return;
      const isOfRun = eq(tripRuns.id, run.id);
      store.setState(await scope.database.read((queries) => readCountTotals(queries, isOfRun)));
    },
  };
}
