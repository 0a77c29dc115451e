import { UNVISITED, type StopVisit, type TrackerState } from './state';

type StopEventType = 'stop_arrived' | 'stop_departed' | 'stop_skipped' | 'stop_reopened';

export type TrackerEvent =
  { type: StopEventType; stopIndex: number } | { type: 'left_route' | 'rejoined_route' };

export function listEvents(before: TrackerState, after: TrackerState): TrackerEvent[] {
  const events: TrackerEvent[] = [];
  if (before.status !== after.status) {
    if (after.status === 'off_route') events.push({ type: 'left_route' });
    if (before.status === 'off_route') events.push({ type: 'rejoined_route' });
  }
  if (before.stopVisits === after.stopVisits) return events;

  after.stopVisits.forEach((visit, stopIndex) => {
    const previous = before.stopVisits[stopIndex] ?? UNVISITED;
    if (visit === previous) return;
    for (const type of listStopEventTypes(previous, visit)) events.push({ type, stopIndex });
  });
  return events;
}

function listStopEventTypes(before: StopVisit, after: StopVisit): StopEventType[] {
  const types: StopEventType[] = [];
  const isWithdrawn =
    (before.arrivedAtMs !== null && before.arrivedAtMs !== after.arrivedAtMs) ||
    (before.departedAtMs !== null && before.departedAtMs !== after.departedAtMs);
  if (isWithdrawn) types.push('stop_reopened');
  if (after.arrivedAtMs !== null && after.arrivedAtMs !== before.arrivedAtMs) {
    types.push('stop_arrived');
  }
  if (after.departedAtMs !== null && after.departedAtMs !== before.departedAtMs) {
    types.push(after.arrivedAtMs === null ? 'stop_skipped' : 'stop_departed');
  }
  return types;
}
