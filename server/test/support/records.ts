import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { AlertRecord } from '../../src/alerts/schemas.js';
import type { IncidentRecord } from '../../src/incidents/schemas.js';
import type { InspectionRecord, InspectionResult } from '../../src/inspections/schemas.js';
import type { MessageRecord } from '../../src/messages/schemas.js';
import type { PositionSample } from '../../src/positions/schemas.js';
import type { ShiftRecord } from '../../src/shifts/schemas.js';
import type {
  CountEventRecord,
  StopEventRecord,
  TripRunRecord,
} from '../../src/tripRuns/schemas.js';

export const DAY_S = 24 * 60 * 60;

/** The instant `offsetS` seconds from now. */
export function getInstant(offsetS = 0): string {
  return new Date(Date.now() + offsetS * 1000).toISOString();
}

function buildRecord<Type extends string, Data>(type: Type, data: Data, overrides: Partial<Data>) {
  return { type, data: { ...data, ...overrides } };
}

export function buildShift(vehicleId: string, overrides: Partial<ShiftRecord> = {}) {
  const data: ShiftRecord = {
    id: randomUUID(),
    vehicleId,
    blockId: null,
    startedAt: getInstant(),
    endedAt: null,
    status: 'active',
    revision: 1,
  };
  return buildRecord('shift', data, overrides);
}

export function buildTripRun(shiftId: string, overrides: Partial<TripRunRecord> = {}) {
  const data: TripRunRecord = {
    id: randomUUID(),
    shiftId,
    tripId: 'trip-1',
    routeShortName: '4',
    headsign: 'Harbor',
    startedAt: getInstant(),
    endedAt: null,
    status: 'running',
    revision: 1,
  };
  return buildRecord('trip_run', data, overrides);
}

/** By default, a stop that the vehicle left two minutes late. */
export function buildStopEvent(tripRunId: string, overrides: Partial<StopEventRecord> = {}) {
  const data: StopEventRecord = {
    id: randomUUID(),
    tripRunId,
    stopId: 'A',
    seq: 1,
    scheduledDepartureAt: '2026-03-02T08:00:00.000Z',
    arrivedAt: '2026-03-02T08:01:00.000Z',
    departedAt: '2026-03-02T08:02:00.000Z',
    revision: 1,
  };
  return buildRecord('stop_event', data, overrides);
}

export function buildCountEvent(tripRunId: string, overrides: Partial<CountEventRecord> = {}) {
  const data: CountEventRecord = {
    id: randomUUID(),
    tripRunId,
    stopId: 'A',
    seq: 1,
    kind: 'board',
    fareCode: null,
    delta: 1,
    recordedAt: getInstant(),
  };
  return buildRecord('count_event', data, overrides);
}

export const FAILED_BRAKES: InspectionResult = {
  itemId: randomUUID(),
  label: 'Brakes',
  critical: true,
  result: 'fail',
  note: 'Pedal sinks',
  photoIds: [],
};

export function buildInspection(shiftId: string, overrides: Partial<InspectionRecord> = {}) {
  const data: InspectionRecord = {
    id: randomUUID(),
    shiftId,
    kind: 'pre',
    odometer: 120_500,
    energyPct: 80,
    results: [{ ...FAILED_BRAKES, result: 'pass', note: null }],
    submittedAt: getInstant(),
    passed: true,
  };
  return buildRecord('inspection', data, overrides);
}

export function buildMessage(shiftId: string, overrides: Partial<MessageRecord> = {}) {
  const data: MessageRecord = { id: randomUUID(), shiftId, body: 'Detour', sentAt: getInstant() };
  return buildRecord('message', data, overrides);
}

export function buildReadReceipt(messageId: string) {
  return buildRecord('message_read', { id: messageId, readAt: getInstant() }, {});
}

export function buildAlert(shift: ShiftRecord, overrides: Partial<AlertRecord> = {}) {
  const data: AlertRecord = {
    id: randomUUID(),
    shift,
    tripRunId: null,
    lat: 39.4667,
    lon: -87.4139,
    accuracyM: 5,
    positionAt: getInstant(),
    raisedAt: getInstant(),
    cancelledAt: null,
  };
  return buildRecord('alert', data, overrides);
}

export function buildIncident(shiftId: string, overrides: Partial<IncidentRecord> = {}) {
  const data: IncidentRecord = {
    id: randomUUID(),
    shiftId,
    type: 'road_hazard',
    occurredAt: getInstant(),
    lat: 39.4667,
    lon: -87.4139,
    description: 'A tree is down across both lanes.',
    photoIds: [],
  };
  return buildRecord('incident', data, overrides);
}

export function buildSample(overrides: Partial<PositionSample> = {}): PositionSample {
  return {
    id: randomUUID(),
    tripRunId: null,
    lat: 39.4667,
    lon: -87.4139,
    speedMps: 8.5,
    bearing: 90,
    accuracyM: 5,
    recordedAt: getInstant(),
    ...overrides,
  };
}

export function buildImage(widthPx = 64, heightPx = 48) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({
    create: { width: widthPx, height: heightPx, channels: 3, background: 'gray', noise },
  });
}
