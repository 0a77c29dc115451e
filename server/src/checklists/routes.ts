import { z } from 'zod';
import { getRecordColumns } from '../database/columns.js';
import { matchIfGiven } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { checklistItems } from './tables.js';

const checklistItemSchema = z
  .object({
    id: idSchema,
    vehicleTypeId: idSchema,
    label: z.string(),
    critical: z.boolean(),
    order: z.int(),
  })
  .meta({ id: 'ChecklistItem' });

export const checklistRoutes = [
  defineRoute({
    method: 'get',
    path: '/checklists',
    operationId: 'listChecklistItems',
    summary: 'The inspection checklist of one vehicle type, or of every type',
    access: 'user',
    query: z.object({ vehicleType: idSchema.optional().describe("A vehicle's typeId") }),
    response: z.array(checklistItemSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) =>
        transaction
          .select(getRecordColumns(checklistItems))
          .from(checklistItems)
          .where(matchIfGiven(checklistItems.vehicleTypeId, query.vehicleType))
          .orderBy(checklistItems.vehicleTypeId, checklistItems.order),
      ),
  }),
];
