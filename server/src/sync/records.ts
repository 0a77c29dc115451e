import { z } from 'zod';
import { saveAlert } from '../alerts/queries.js';
import { lenientAlertRecordSchema } from '../alerts/schemas.js';
import type { Transaction } from '../database/database.js';
import { saveIncident } from '../incidents/queries.js';
import { incidentRecordSchema } from '../incidents/schemas.js';
import { saveInspection } from '../inspections/queries.js';
import { inspectionRecordSchema } from '../inspections/schemas.js';
import { saveDriverMessage, saveDriverReadReceipt } from '../messages/queries.js';
import { messageReadRecordSchema, messageRecordSchema } from '../messages/schemas.js';
import { saveShift } from '../shifts/queries.js';
import { shiftRecordSchema } from '../shifts/schemas.js';
import { saveCountEvent, saveStopEvent, saveTripRun } from '../tripRuns/queries.js';
import {
  countEventRecordSchema,
  stopEventRecordSchema,
  tripRunRecordSchema,
} from '../tripRuns/schemas.js';
import { RecordError } from './recordError.js';
import { createInvalidResult, getRecordId, type SyncResult } from './results.js';
import type { SyncRecord } from './schemas.js';

type RecordHandler = (
  transaction: Transaction,
  driverId: string,
  data: unknown,
) => Promise<SyncResult>;

const RECORD_HANDLERS: Record<SyncRecord['type'], RecordHandler> = {
  shift: createHandler(shiftRecordSchema, saveShift),
  inspection: createHandler(inspectionRecordSchema, saveInspection),
  trip_run: createHandler(tripRunRecordSchema, saveTripRun),
  stop_event: createHandler(stopEventRecordSchema, saveStopEvent),
  count_event: createHandler(countEventRecordSchema, saveCountEvent),
  message: createHandler(messageRecordSchema, saveDriverMessage),
  message_read: createHandler(messageReadRecordSchema, saveDriverReadReceipt),
  alert: createHandler(lenientAlertRecordSchema, saveAlert),
  incident: createHandler(incidentRecordSchema, saveIncident),
};

const envelopeSchema = z
  .object({ type: z.string().catch(''), data: z.unknown() })
  .catch({ type: '', data: null });

/**
 * Validates and stores one record. Whatever PostgreSQL would refuse is checked first, so a bad
 * record yields a result and leaves the transaction usable.
 */
export async function applyRecord(
  transaction: Transaction,
  driverId: string,
  record: unknown,
): Promise<SyncResult> {
  const { type, data } = envelopeSchema.parse(record);
  if (isRecordType(type)) return RECORD_HANDLERS[type](transaction, driverId, data);
  const reason = 'The server does not know this kind of record.';
  return { id: getRecordId(data), status: 'rejected', reason };
}

function isRecordType(type: string): type is SyncRecord['type'] {
  return Object.hasOwn(RECORD_HANDLERS, type);
}

function createHandler<Data>(
  schema: z.ZodType<Data>,
  save: (transaction: Transaction, driverId: string, data: Data) => Promise<void>,
): RecordHandler {
  return async (transaction, driverId, data) => {
    const parsed = schema.safeParse(data);
    if (!parsed.success) return createInvalidResult(data, parsed.error);
    const id = getRecordId(data);
    try {
      await save(transaction, driverId, parsed.data);
      return { id, status: 'accepted', reason: null };
    } catch (error) {
      if (!(error instanceof RecordError)) throw error;
      return { id, status: error.status, reason: error.message };
    }
  };
}
