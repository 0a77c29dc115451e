import type { PatternStop } from '../../schedule/tables.js';
import { getText, requireText } from '../csv/cells.js';
import { readCsvRows } from '../csv/readCsvRows.js';
import type { GtfsArchive } from './archive.js';
import { addUniqueRecord, requireCoordinates } from './cells.js';

const COLUMNS = {
  required: ['stop_id', 'stop_lat', 'stop_lon'],
  optional: ['stop_name', 'location_type'],
};

/** Generic nodes and boarding areas need no coordinates, and no trip may stop at one. */
const PATHWAY_LOCATION_TYPES = ['3', '4'];

export async function readStops(archive: GtfsArchive): Promise<Map<string, PatternStop>> {
  const stops = new Map<string, PatternStop>();
  for await (const row of readCsvRows(archive.requireFile('stops.txt'), COLUMNS)) {
    if (PATHWAY_LOCATION_TYPES.includes(getText(row, 'location_type'))) continue;
    const stopId = requireText(row, 'stop_id');
    addUniqueRecord(stops, row, 'stop_id', {
      stopId,
      name: getText(row, 'stop_name') || stopId,
      ...requireCoordinates(row, 'stop_lat', 'stop_lon'),
    });
  }
  return stops;
}
