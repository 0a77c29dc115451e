import type { PatternStop } from '../../schedule/tables.js';
import { createValueError, getText } from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';
import type { GtfsArchive } from './archive.js';
import { getDistanceTraveled, getServiceTime, requireReference, requireSequence } from './cells.js';
import { readRowGroups } from './readRowGroups.js';
import type { GtfsTrip } from './readTrips.js';

export interface StopTiming {
  arrivalS: number;
  departureS: number;
}

export interface GtfsStopTime {
  row: CsvRow;
  stop: PatternStop;
  seq: number;
  /** Null where the feed leaves the time to be interpolated; never at the first or last stop. */
  timing: StopTiming | null;
  isTimepoint: boolean;
  /** In the feed's own unit. */
  distanceTraveled: number | null;
}

export interface TripStopTimes {
  trip: GtfsTrip;
  stopTimes: GtfsStopTime[];
}

const COLUMNS = {
  required: ['trip_id', 'stop_id', 'stop_sequence'],
  optional: [
    'arrival_time',
    'departure_time',
    'timepoint',
    'shape_dist_traveled',
    'start_pickup_drop_off_window',
  ],
};
const DAY_S = 86_400;

/** Yields each trip that has a timetable, with its stop times in order. */
export async function* readStopTimes(
  archive: GtfsArchive,
  trips: Map<string, GtfsTrip>,
  stops: Map<string, PatternStop>,
): AsyncGenerator<TripStopTimes> {
  const file = archive.requireFile('stop_times.txt');
  for await (const rows of readRowGroups(file, COLUMNS, 'trip_id')) {
    const trip = requireReference(rows[0], 'trip_id', trips, 'trips.txt');
    const stopTimes = rows
      .filter((row) => !isOnDemand(row))
      .map((row) => parseStopTime(row, stops))
      .sort((a, b) => a.seq - b.seq);
    if (stopTimes.length < 2) continue;

    validateSequence(stopTimes);
    orderTimings(stopTimes);
    yield { trip, stopTimes };
  }
}

/** A GTFS-Flex row gives a booking window, and often a zone, in place of a time at a stop. */
function isOnDemand(row: CsvRow): boolean {
  return getText(row, 'start_pickup_drop_off_window') !== '';
}

function parseStopTime(row: CsvRow, stops: Map<string, PatternStop>): GtfsStopTime {
  const givenArrivalS = getServiceTime(row, 'arrival_time');
  const departureS = getServiceTime(row, 'departure_time') ?? givenArrivalS;
  const timing = departureS === null ? null : { arrivalS: givenArrivalS ?? departureS, departureS };
  return {
    row,
    stop: requireReference(row, 'stop_id', stops, 'stops.txt'),
    seq: requireSequence(row, 'stop_sequence'),
    timing,
    isTimepoint: timing !== null && getText(row, 'timepoint') !== '0',
    distanceTraveled: getDistanceTraveled(row),
  };
}

function validateSequence(stopTimes: GtfsStopTime[]) {
  stopTimes.forEach(({ row, seq, timing }, index) => {
    const previous = stopTimes[index - 1];
    if (previous?.seq === seq) {
      const problem = `the trip also has ${seq} on line ${previous.row.line}.`;
      throw createCellError(row, 'stop_sequence', problem);
    }
    if (!timing && (index === 0 || index === stopTimes.length - 1)) {
      throw createCellError(row, 'arrival_time', "a trip's first and last stops need a time.");
    }
  });
}

/** Reads 00:05 after 23:55 as 24:05, and refuses any other time that runs backwards. */
function orderTimings(stopTimes: GtfsStopTime[]) {
  let previousS = 0;

  function advanceTime(timeS: number, row: CsvRow, column: string): number {
    const orderedS = previousS - timeS > DAY_S / 2 ? timeS + DAY_S : timeS;
    if (orderedS < previousS) {
      throw createValueError(row, column, "a time no earlier than the trip's previous time");
    }
    previousS = orderedS;
    return orderedS;
  }

  for (const { row, timing } of stopTimes) {
    if (!timing) continue;
    timing.arrivalS = advanceTime(timing.arrivalS, row, 'arrival_time');
    timing.departureS = advanceTime(timing.departureS, row, 'departure_time');
  }
}
