import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, scheduleTextSchema } from '../http/schemas.js';

export const assignmentRequestSchema = z
  .object({ driverId: idSchema, blockId: scheduleTextSchema, serviceDate: dateSchema })
  .meta({ id: 'AssignmentRequest' });
export type AssignmentRequest = z.infer<typeof assignmentRequestSchema>;

export const dispatchAssignmentSchema = z
  .object({
    id: idSchema,
    ...assignmentRequestSchema.shape,
    driverName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'DispatchAssignment' });
