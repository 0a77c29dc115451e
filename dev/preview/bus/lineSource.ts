import type { Trip } from '@/api/types';
import { requireData, type TypedClient } from '@/dev/dispatch/typedClient';
import type { Services } from '@/services/services';
import { createScheduledRun, type ScheduledRun } from '@/services/trip/tripRun';
import type { LatLon, Path } from '@/utils/geometry';

import type { Line, Reroute } from './busSimulator';
import type { FindStreets } from './excursions';

const RETRY_DELAY_MS = 3000;

function toLine({ id, route, trip }: ScheduledRun): Line {
  return { id, route, stopNames: trip.stopTimes.map((stopTime) => stopTime.name) };
}

async function fetchAnyLine(client: TypedClient): Promise<Line> {
  const [block] = await requireData(client.GET('/blocks'));
  if (!block) throw new Error('No block runs today.');
  const query = { block: block.id, date: block.serviceDate };
  const [trip] = await requireData(client.GET('/trips', { params: { query } }));
  if (!trip) throw new Error(`Block ${block.id} has no trips.`);
  // openapi-fetch widens the coordinate pairs to number[].
  const identity = { id: 'default', shiftId: '', startedAt: '' };
  return toLine(createScheduledRun(identity, { trip: trip as Trip, guidance: null }));
}

/**
 * Tells the bus where to drive: along the running trip. Before the first trip and in a free run it
 * takes the line of any of today's trips. `client` bypasses the simulated network.
 */
export function createLineSource(services: Services, client: TypedClient) {
  const getDriverServices = () => services.store.getState().driverServices;
  const getGuidanceState = () => getDriverServices()?.guidance.store.getState();
  let defaultLine: Line | null = null;
  let line: Line | null = null;
  let takenReroutePath: Path | null = null;

  function loadDefaultLine(): void {
    fetchAnyLine(client).then(
      (fetchedLine) => (defaultLine = fetchedLine),
      () => setTimeout(loadDefaultLine, RETRY_DELAY_MS),
    );
  }
  loadDefaultLine();

  function getLine(): Line | null {
    const run = getDriverServices()?.trip.store.getState().run;
    if (run?.trip) line = toLine(run);
    else if (run) line = defaultLine && { ...defaultLine, id: run.id };
    return line ?? defaultLine;
  }

  function takeReroute(): Reroute | null {
    const guidance = getGuidanceState();
    const tracker = getDriverServices()?.trip.store.getState().tracker;
    if (guidance?.mode !== 'reroute' || guidance.path === takenReroutePath || !tracker) return null;
    takenReroutePath = guidance.path;
    return { path: guidance.path, toStopIndex: tracker.nextStopIndex };
  }

  const findStreets: FindStreets = async ({ from, to, heading, toHeading }) => {
    const query = { from: from.join(), to: to.join(), heading, toHeading };
    const { data } = await client.GET('/route', { params: { query } });
    return data ? (data.geometry as LatLon[]) : null;
  };

  return { getLine, takeReroute, findStreets, getGuidanceState };
}
