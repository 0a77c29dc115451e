import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, MAX_INT32 } from '../http/schemas.js';
import { shiftContextShape, shiftRecordListQuerySchema } from '../shifts/schemas.js';
import { messages } from './tables.js';

const bodySchema = createTextSchema(1, 500);
const directionSchema = z.enum(messages.direction.enumValues);
const stateSchema = z.enum(['sent', 'read']);

export const messageRecordSchema = z
  .object({ id: idSchema, shiftId: idSchema, body: bodySchema, sentAt: instantSchema })
  .meta({ id: 'MessageRecord' });
export type MessageRecord = z.infer<typeof messageRecordSchema>;

export const messageReadRecordSchema = z
  .object({ id: idSchema.describe("The dispatcher's message"), readAt: instantSchema })
  .meta({ id: 'MessageReadRecord' });
export type MessageReadRecord = z.infer<typeof messageReadRecordSchema>;

export const messageSchema = z
  .object({
    ...messageRecordSchema.shape,
    direction: directionSchema,
    state: stateSchema,
    cursor: z.int().describe('Increases per driver; a change of state takes a new cursor'),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const dispatchMessageSchema = z
  .object({
    ...messageSchema.shape,
    ...shiftContextShape,
    receivedAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'DispatchMessage' });
export type DispatchMessage = z.infer<typeof dispatchMessageSchema>;

export const sendMessageRequestSchema = z
  .object({
    id: idSchema.optional().describe('Chosen by the console, it makes a retry safe'),
    shiftId: idSchema,
    body: bodySchema,
  })
  .meta({ id: 'SendMessageRequest' });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const driverMessageQuerySchema = z.object({
  shiftId: idSchema.optional(),
  afterCursor: z.coerce.number().int().min(0).max(MAX_INT32).default(0),
});
export type DriverMessageQuery = z.infer<typeof driverMessageQuerySchema>;

export const dispatchMessageQuerySchema = shiftRecordListQuerySchema.extend({
  direction: directionSchema.optional(),
  state: stateSchema.optional(),
});
export type DispatchMessageQuery = z.infer<typeof dispatchMessageQuerySchema>;
