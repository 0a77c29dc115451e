import { eq, sql } from 'drizzle-orm';

import type { TripRunRecord } from '@/api/types';
import type { Queries } from '@/database/database';
import { stopEvents, trackerStates, tripRunPlans, tripRuns } from '@/database/schema';
import type { OutboxEntry } from '@/services/sync/outbox';
import type { TrackerState } from '@/services/tracking';
import { toInstant } from '@/utils/instant';

import type { ScheduledRun, TripPlan } from './tripRun';

function toRunEntry(record: TripRunRecord): OutboxEntry {
  return { shiftId: record.shiftId, itemId: record.id, record: { type: 'trip_run', data: record } };
}

export async function readRuns(queries: Queries, shiftId: string) {
  const runs = await queries
    .select()
    .from(tripRuns)
    .where(eq(tripRuns.shiftId, shiftId))
    .orderBy(sql`rowid`);
  const running = runs.find((run) => run.status === 'running');
  if (!running) return { runs, running: null };

  const [plan] = await queries
    .select()
    .from(tripRunPlans)
    .where(eq(tripRunPlans.tripRunId, running.id));
  const [tracker] = await queries
    .select()
    .from(trackerStates)
    .where(eq(trackerStates.tripRunId, running.id));
  const trackerState = tracker?.state as TrackerState | undefined;
  return { runs, running: { record: running, plan: plan ?? null, trackerState } };
}

export async function insertRun(queries: Queries, record: TripRunRecord, plan: TripPlan | null) {
  await queries.insert(tripRuns).values(record);
  if (plan) await queries.insert(tripRunPlans).values({ tripRunId: record.id, ...plan });
  return toRunEntry(record);
}

export async function updateEndedRun(queries: Queries, record: TripRunRecord) {
  await queries.update(tripRuns).set(record).where(eq(tripRuns.id, record.id));
  await queries.delete(tripRunPlans).where(eq(tripRunPlans.tripRunId, record.id));
  await queries.delete(trackerStates).where(eq(trackerStates.tripRunId, record.id));
  return toRunEntry(record);
}

export async function updateGuidance(queries: Queries, { id, guidance }: ScheduledRun) {
  await queries.update(tripRunPlans).set({ guidance }).where(eq(tripRunPlans.tripRunId, id));
}

/** Stores the tracker's state, and a new revision of each stop event that differs from its row. */
export async function writeProgress(
  queries: Queries,
  run: ScheduledRun,
  state: TrackerState,
  createUuid: () => string,
): Promise<OutboxEntry[]> {
  const tripRunId = run.id;
  await queries
    .insert(trackerStates)
    .values({ tripRunId, state })
    .onConflictDoUpdate({ target: trackerStates.tripRunId, set: { state: sql`excluded.state` } });

  const rows = await queries.select().from(stopEvents).where(eq(stopEvents.tripRunId, tripRunId));
  const rowsBySeq = new Map(rows.map((row) => [row.seq, row]));
  const entries: OutboxEntry[] = [];
  for (const [index, { seq, stopId, departure }] of run.trip.stopTimes.entries()) {
    const arrivedAt = toInstant(state.stopVisits[index]?.arrivedAtMs ?? null);
    const departedAt = toInstant(state.stopVisits[index]?.departedAtMs ?? null);
    const row = rowsBySeq.get(seq);
    if ((row?.arrivedAt ?? null) === arrivedAt && (row?.departedAt ?? null) === departedAt)
      continue;

    const changes = { arrivedAt, departedAt, revision: (row?.revision ?? 0) + 1 };
    const id = row?.id ?? createUuid();
    const data = { id, tripRunId, seq, stopId, scheduledDepartureAt: departure, ...changes };
    await queries
      .insert(stopEvents)
      .values(data)
      .onConflictDoUpdate({ target: [stopEvents.tripRunId, stopEvents.seq], set: changes });
    entries.push({ shiftId: run.shiftId, itemId: null, record: { type: 'stop_event', data } });
  }
  return entries;
}
