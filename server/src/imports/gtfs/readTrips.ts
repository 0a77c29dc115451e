import type { Route } from '../../schedule/schemas.js';
import { MAX_SERVICE_TIME_S } from '../../schedule/serviceDays.js';
import { createValueError, getText, requireInteger, requireText } from '../csv/cells.js';
import { readCsvRows } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';
import type { GtfsArchive } from './archive.js';
import { createBlockReader, type TripBlock } from './blocks.js';
import { addUniqueRecord, requireReference, requireServiceTime } from './cells.js';

export interface GtfsTrip {
  id: string;
  route: Route;
  serviceId: string;
  block: TripBlock;
  /** Empty when the feed has none. */
  headsign: string;
  /** Empty when the feed has none. */
  shapeId: string;
  /** The departures that frequencies.txt gives; null when stop_times.txt gives the only one. */
  frequencyStartTimesS: Set<number> | null;
}

const TRIP_COLUMNS = {
  required: ['route_id', 'service_id', 'trip_id'],
  optional: ['trip_headsign', 'block_id', 'shape_id'],
};
const FREQUENCY_COLUMNS = { required: ['trip_id', 'start_time', 'end_time', 'headway_secs'] };
const MAX_DEPARTURES_PER_TRIP = 3000;

export async function readTrips(archive: GtfsArchive, routes: Map<string, Route>) {
  const readBlock = createBlockReader(routes);
  const trips = new Map<string, GtfsTrip>();
  for await (const row of readCsvRows(archive.requireFile('trips.txt'), TRIP_COLUMNS)) {
    const id = requireText(row, 'trip_id');
    const route = requireReference(row, 'route_id', routes, 'routes.txt');
    addUniqueRecord(trips, row, 'trip_id', {
      id,
      route,
      serviceId: requireText(row, 'service_id'),
      headsign: getText(row, 'trip_headsign'),
      block: readBlock(row, route),
      shapeId: getText(row, 'shape_id'),
      frequencyStartTimesS: null,
    });
  }
  await addFrequencies(archive, trips);
  return trips;
}

async function addFrequencies(archive: GtfsArchive, trips: Map<string, GtfsTrip>) {
  const file = archive.findFile('frequencies.txt');
  if (!file) return;

  for await (const row of readCsvRows(file, FREQUENCY_COLUMNS)) {
    const trip = requireReference(row, 'trip_id', trips, 'trips.txt');
    const startS = requireServiceTime(row, 'start_time');
    const endS = requireServiceTime(row, 'end_time');
    const headwayS = requireInteger(row, 'headway_secs', { min: 1, max: MAX_SERVICE_TIME_S });
    if (endS < startS) {
      throw createValueError(
        row,
        'end_time',
        'a time after start_time (01:00 next day is 25:00:00)',
      );
    }

    trip.frequencyStartTimesS ??= new Set();
    // end_time is exclusive, but feeds write a single departure as an empty period.
    trip.frequencyStartTimesS.add(startS);
    for (let timeS = startS + headwayS; timeS < endS; timeS += headwayS) {
      trip.frequencyStartTimesS.add(timeS);
    }
    if (trip.frequencyStartTimesS.size > MAX_DEPARTURES_PER_TRIP) {
      const problem = `trip "${trip.id}" has more than ${MAX_DEPARTURES_PER_TRIP} departures.`;
      throw createCellError(row, 'headway_secs', problem);
    }
  }
}
