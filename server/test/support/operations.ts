import { randomUUID } from 'node:crypto';
import document from '../../openapi.json' with { type: 'json' };
import type { Access, Route } from '../../src/http/route.js';
import { checklistItems } from '../../src/checklists/tables.js';
import { runAdminJson } from './adminCli.js';
import { TEST_PASSWORD } from './fixtures.js';
import { writeGtfsZip } from './gtfsFeed.js';
import {
  buildAlert,
  buildCountEvent,
  buildImage,
  buildIncident,
  buildInspection,
  buildMessage,
  buildReadReceipt,
  buildSample,
  buildStopEvent,
  getInstant,
} from './records.js';
import { createRunningScenario } from './scenario.js';
import type { TestServer } from './testServer.js';

const SERVICE_DATE = '2026-11-02';

export interface Operation {
  operationId: string;
  method: Route['method'];
  path: string;
  access: Access;
}

interface OperationInput {
  id?: string;
  query?: object;
  body?: object;
}

/** Every operation in openapi.json. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, 'x-access': access }]) => {
    return { operationId, method, path, access } as Operation;
  }),
);

export function callOperation(
  server: TestServer,
  { method, path }: Operation,
  user: { accessToken: string } | undefined,
  { id = randomUUID(), query = {}, body }: OperationInput = {},
) {
  const request = server.request(user)[method](path.replace('{id}', encodeURIComponent(id)));
  if (Buffer.isBuffer(body)) request.type('image/jpeg');
  return request.query(query).send(body);
}

/** Creates an agency with a record of every kind, and for each operation an input that names it. */
export async function createPopulatedAgency(server: TestServer) {
  const scenario = await createRunningScenario(server);
  const { agency, driver, vehicle, shift, tripRun, postAsDispatcher } = scenario;
  const shiftId = shift.id;

  const feedPath = await writeGtfsZip(server.config.dataDirectory);
  await runAdminJson(server, ['import-gtfs', '--agency', agency.code, feedPath]);
  const [block] = await scenario.getAsDriver(`/blocks?date=${SERVICE_DATE}`);
  const tripQuery = { block: block.id, date: SERVICE_DATE };
  const [trip] = await scenario.getAsDriver(`/trips?${new URLSearchParams(tripQuery)}`);
  const checklistItem = { vehicleTypeId: vehicle.typeId, label: 'Horn', critical: false, order: 1 };
  await server.database.withAgency(agency.id, (transaction) =>
    transaction.insert(checklistItems).values(checklistItem),
  );

  const assignmentBody = { driverId: driver.id, blockId: block.id, serviceDate: SERVICE_DATE };
  const assignment = await postAsDispatcher('/dispatch/assignments', assignmentBody);
  const messageBody = { shiftId, body: 'Hold at the next stop' };
  const dispatchMessage = await postAsDispatcher('/dispatch/messages', messageBody);

  const photo = { id: randomUUID(), body: await buildImage().jpeg().toBuffer() };
  await server.request(driver).put(`/photos/${photo.id}`).type('image/jpeg').send(photo.body);
  await scenario.postPositions([buildSample()]);

  const inspection = buildInspection(shiftId);
  const incident = buildIncident(shiftId, { photoIds: [photo.id] });
  const message = buildMessage(shiftId);
  const alert = buildAlert(shift);
  const records = [
    { type: 'shift', data: shift },
    { type: 'trip_run', data: tripRun },
    buildStopEvent(tripRun.id),
    buildCountEvent(tripRun.id),
    buildReadReceipt(dispatchMessage.id),
    inspection,
    incident,
    message,
    alert,
  ];
  await scenario.sync(records);

  const inputs: Record<string, OperationInput> = {
    getHealth: {},
    logIn: { body: { employeeId: driver.employeeId, password: TEST_PASSWORD } },
    refreshSession: { body: { refreshToken: driver.refreshToken } },
    logOut: { body: { refreshToken: 'expired' } },
    changePassword: { body: { newPassword: 'a brand new password' } },
    getAgency: {},
    listVehicles: {},
    listChecklistItems: { query: { vehicleType: vehicle.typeId } },
    listBlocks: { query: { date: SERVICE_DATE } },
    listTrips: { query: tripQuery },
    listAssignments: { query: { date: SERVICE_DATE } },
    getTripGuidance: { id: trip.id },
    getRoute: { query: { from: '34,-118', to: '34.02,-118', vehicleType: vehicle.typeId } },
    getBaseMap: {},
    listOwnShifts: {},
    listOwnMessages: { query: { shiftId } },
    syncRecords: { body: { shiftId, records } },
    uploadPositions: { body: { shift, sentAt: getInstant(), samples: [buildSample()] } },
    uploadPhoto: photo,
    getPhoto: { id: photo.id },
    listDrivers: {},
    listLiveVehicles: {},
    clearVehicle: { id: vehicle.id },
    listShifts: { query: { driverId: driver.id } },
    getShift: { id: shiftId },
    closeShift: { id: shiftId },
    listTripRuns: { id: shiftId },
    listCountEvents: { id: shiftId },
    listPositions: { id: shiftId },
    listInspections: { query: { shiftId } },
    getInspection: { id: inspection.data.id },
    listIncidents: { query: { shiftId } },
    getIncident: { id: incident.data.id },
    listMessages: { query: { shiftId } },
    sendMessage: { body: messageBody },
    markMessageRead: { id: message.data.id },
    listAlerts: { query: { shiftId } },
    acknowledgeAlert: { id: alert.data.id },
    resolveAlert: { id: alert.data.id },
    listAssignmentsByDate: { query: { date: SERVICE_DATE } },
    createAssignment: { body: assignmentBody },
    deleteAssignment: { id: assignment.id },
  };
  return { ...scenario, records, inputs };
}
