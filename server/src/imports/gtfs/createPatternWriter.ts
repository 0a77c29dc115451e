import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { patterns, shapes, type PatternStop } from '../../schedule/tables.js';
import { createBatchInserter } from './createBatchInserter.js';
import { hashContent } from './hashContent.js';
import { measureStopDistances } from './measureStopDistances.js';

export interface Pattern {
  id: string;
  shapeId: string | null;
  stops: PatternStop[];
}

export type PatternWriter = ReturnType<typeof createPatternWriter>;

/** Stores and measures each distinct pattern once, however many trips follow it. */
export function createPatternWriter(transaction: Transaction) {
  const inserter = createBatchInserter(transaction, patterns);
  const patternsByKey = new Map<string, Pattern>();
  const distancesByPattern = new Map<Pattern, number[]>();

  async function addPattern(shapeId: string | null, stops: PatternStop[]): Promise<Pattern> {
    const key = JSON.stringify([shapeId, stops.map((stop) => stop.stopId)]);
    let pattern = patternsByKey.get(key);
    if (!pattern) {
      pattern = { id: hashContent(JSON.stringify([shapeId, stops])), shapeId, stops };
      patternsByKey.set(key, pattern);
      await inserter.add(pattern);
    }
    return pattern;
  }

  async function getStopDistances(pattern: Pattern): Promise<number[]> {
    let distancesM = distancesByPattern.get(pattern);
    if (!distancesM) {
      // Read back one at a time, because all of a feed's shapes may not fit in memory.
      const [shape] = pattern.shapeId
        ? await transaction.select().from(shapes).where(eq(shapes.id, pattern.shapeId))
        : [];
      distancesM = measureStopDistances(pattern.stops, shape?.points ?? []);
      distancesByPattern.set(pattern, distancesM);
    }
    return distancesM;
  }

  return { addPattern, getStopDistances, flush: inserter.flush };
}
