import type { Point } from '../../geometry/line.js';
import { requireText } from '../csv/cells.js';
import type { GtfsArchive } from './archive.js';
import { requireCoordinates, requireSequence } from './cells.js';
import { readRowGroups } from './readRowGroups.js';

const COLUMNS = { required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'] };

/** Yields each shape that has a length, with its points in order and without repeats. */
export async function* readShapes(
  archive: GtfsArchive,
): AsyncGenerator<{ gtfsShapeId: string; points: Point[] }> {
  const file = archive.findFile('shapes.txt');
  if (!file) return;

  for await (const rows of readRowGroups(file, COLUMNS, 'shape_id')) {
    const points = rows
      .map((row) => ({
        sequence: requireSequence(row, 'shape_pt_sequence'),
        ...requireCoordinates(row, 'shape_pt_lat', 'shape_pt_lon'),
      }))
      .sort((a, b) => a.sequence - b.sequence)
      .filter(({ lat, lon }, index, all) => {
        const previous = all[index - 1];
        return lat !== previous?.lat || lon !== previous.lon;
      })
      .map(({ lat, lon }): Point => [lat, lon]);
    if (points.length >= 2) yield { gtfsShapeId: requireText(rows[0], 'shape_id'), points };
  }
}
