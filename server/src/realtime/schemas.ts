import { z } from 'zod';
import { alertRecordSchema, alertStateSchema, dispatchAlertSchema } from '../alerts/schemas.js';
import { createTaggedSchema, dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { incidentNoticeSchema } from '../incidents/schemas.js';
import { inspectionNoticeSchema } from '../inspections/schemas.js';
import { dispatchMessageSchema, messageRecordSchema, messageSchema } from '../messages/schemas.js';
import { positionUpdateSchema } from '../positions/schemas.js';
import { syncResultSchema } from '../sync/results.js';
import { vehicleStateSchema } from '../vehicles/schemas.js';

const pingSchema = z.object({ type: z.literal('ping') });
const pongSchema = z.object({ type: z.literal('pong') });
const requestTypeSchema = z.enum(['alert', 'alert_cancel', 'message']);

const clientEventSchema = z
  .discriminatedUnion('type', [
    pingSchema,
    createTaggedSchema('alert', alertRecordSchema),
    createTaggedSchema('alert_cancel', alertRecordSchema),
    createTaggedSchema('message', messageRecordSchema),
  ])
  .meta({ id: 'ClientEvent' });

/** A ClientEvent whose data is validated later, so that an invalid record gets an `ack`. */
export const clientEnvelopeSchema = z.discriminatedUnion('type', [
  pingSchema,
  z.object({ type: requestTypeSchema, data: z.unknown() }),
]);
export type ClientEnvelope = z.infer<typeof clientEnvelopeSchema>;

const driverEventSchema = z
  .discriminatedUnion('type', [
    pongSchema,
    z.object({ type: z.literal('ack'), requestType: requestTypeSchema, data: syncResultSchema }),
    createTaggedSchema('message', messageSchema),
    createTaggedSchema('assignment', z.object({ blockId: z.string(), serviceDate: dateSchema })),
    createTaggedSchema('alert_status', alertStateSchema),
    createTaggedSchema('vehicle_status', vehicleStateSchema),
    createTaggedSchema('shift_closed', z.object({ shiftId: idSchema, closedAt: instantSchema })),
  ])
  .meta({ id: 'DriverEvent' });
export type DriverEvent = z.infer<typeof driverEventSchema>;

const dispatcherEventSchema = z
  .discriminatedUnion('type', [
    pongSchema,
    createTaggedSchema('position', positionUpdateSchema),
    createTaggedSchema('alert', dispatchAlertSchema),
    createTaggedSchema('message', dispatchMessageSchema),
    createTaggedSchema('incident', incidentNoticeSchema),
    createTaggedSchema('inspection', inspectionNoticeSchema),
    createTaggedSchema('vehicle_status', vehicleStateSchema),
  ])
  .meta({ id: 'DispatcherEvent' });
export type DispatcherEvent = z.infer<typeof dispatcherEventSchema>;

export type ServerEvent = DriverEvent | DispatcherEvent;

export const socketEventSchemas = [clientEventSchema, driverEventSchema, dispatcherEventSchema];
