import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { assignments } from '../assignments/tables.js';
import type { Transaction } from '../database/database.js';
import { listServiceDays, runsOn, type ServicePeriod } from './calendarQueries.js';
import type { Assignment, Block } from './schemas.js';
import { createInstantFormatter } from './serviceDays.js';
import { blockServices } from './tables.js';

const naturalOrder = new Intl.Collator('en', { numeric: true });

/** Lists the period's blocks, or those of `blockIds`, by service date and then by name. */
export async function listBlocks(
  transaction: Transaction,
  period: ServicePeriod,
  blockIds?: string[],
): Promise<Block[]> {
  const { blockId, name, kind } = blockServices;
  const endS = sql<number>`max(${blockServices.endS})`;
  const formatInstant = createInstantFormatter();
  const blocks: Block[] = [];

  for (const day of await listServiceDays(transaction, period)) {
    const rows = await transaction
      .select({
        id: blockId,
        name,
        kind,
        startS: sql<number>`min(${blockServices.startS})`,
        endS,
        tripCount: sql<number>`sum(${blockServices.tripCount})::integer`,
      })
      .from(blockServices)
      .where(and(runsOn(blockServices.serviceId, day.date), blockIds && inArray(blockId, blockIds)))
      .groupBy(blockId, name, kind)
      .having(sql`${endS} >= ${day.minEndS}`);

    for (const { startS, endS, ...block } of rows) {
      const times = { startsAt: formatInstant(day, startS), endsAt: formatInstant(day, endS) };
      blocks.push({ ...block, serviceDate: day.date, ...times });
    }
  }
  return blocks.sort(
    (a, b) => a.serviceDate.localeCompare(b.serviceDate) || naturalOrder.compare(a.name, b.name),
  );
}

/** Returns null when the block has no trips on `serviceDate`. */
export async function findBlock(
  transaction: Transaction,
  blockId: string,
  serviceDate: string,
): Promise<Block | null> {
  const [block] = await listBlocks(transaction, { date: serviceDate }, [blockId]);
  return block ?? null;
}

/** Lists newest first, without assignments whose block is not in the current schedule. */
export async function listAssignments(
  transaction: Transaction,
  driverId: string,
  period: ServicePeriod,
): Promise<Assignment[]> {
  const dates = (await listServiceDays(transaction, period)).map((day) => day.date);
  const rows = await transaction
    .select()
    .from(assignments)
    .where(and(eq(assignments.driverId, driverId), inArray(assignments.serviceDate, dates)))
    .orderBy(desc(assignments.createdAt), assignments.blockId);
  if (rows.length === 0) return [];

  const blockIds = rows.map((row) => row.blockId);
  const blocks = await listBlocks(transaction, period, blockIds);
  return rows.flatMap(({ id, blockId, serviceDate }) => {
    const block = blocks.find(
      (candidate) => candidate.id === blockId && candidate.serviceDate === serviceDate,
    );
    return block ? [{ id, block }] : [];
  });
}
