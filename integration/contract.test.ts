import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';

import type {
  AlertRecord,
  Block,
  ClientEvent,
  Session,
  ShiftRecord,
  Trip,
  Vehicle,
} from '@/api/types';
import { logIn } from '@/dev/dispatch/typedClient';
import { ASSIGNED_DRIVER } from '@/dev/stack/logins';
import { seedDemoLogins } from '@/dev/stack/seedDemoLogins';
import { startStandInServer } from '@/dev/standInServer/startStandInServer';

const { components } = JSON.parse(
  readFileSync('server/openapi.json', 'utf8').replaceAll('#/components/schemas/', '#/$defs/'),
);

/** Fails unless `value` is the named component of the server's OpenAPI file, or a list of them. */
function expectComponent(value: unknown, name: string): void {
  const schema = z.fromJSONSchema({ $ref: `#/$defs/${name}`, $defs: components.schemas });
  expect(
    (Array.isArray(value) ? schema.array().min(1) : schema).safeParse(value).error,
  ).toBeUndefined();
}

async function startRealServer() {
  const stack = inject('stack');
  await seedDemoLogins(stack, stack.agency.code);
  return { serverUrl: stack.serverUrl, stop: async () => {} };
}

describe.each([
  ['the stand-in server', () => startStandInServer()],
  ['the real server', startRealServer],
])('%s', (_, startServer) => {
  let server: Awaited<ReturnType<typeof startServer>>;
  let session: Session;
  let shift: ShiftRecord;
  let trip: Trip;

  async function sendRequest<Body>(path: string, json?: object, token = session.accessToken) {
    const response = await fetch(server.serverUrl + path, {
      method: json ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(json),
    });
    return { status: response.status, body: (await response.json()) as Body };
  }

  function openSocket(token: string): WebSocket {
    return new WebSocket(`${server.serverUrl.replace('http', 'ws')}/ws?token=${token}`);
  }

  async function exchangeEvent(event: ClientEvent, expectedType: string): Promise<unknown> {
    const socket = openSocket(session.accessToken);
    const events: { type: string }[] = [];
    socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
    await once(socket, 'open');
    socket.send(JSON.stringify(event));
    while (!events.some(({ type }) => type === expectedType)) await once(socket, 'message');
    socket.close();
    return events.find(({ type }) => type === expectedType);
  }

  function createAlert(): AlertRecord {
    const position = { lat: null, lon: null, accuracyM: null, positionAt: null };
    const raisedAt = new Date().toISOString();
    return {
      id: crypto.randomUUID(),
      shift,
      tripRunId: null,
      ...position,
      raisedAt,
      cancelledAt: null,
    };
  }

  beforeAll(async () => {
    server = await startServer();
    session = await logIn(server.serverUrl, ASSIGNED_DRIVER);
    const [vehicle] = (await sendRequest<Vehicle[]>('/vehicles')).body;
    const [block] = (await sendRequest<Block[]>('/blocks')).body;
    trip = (await sendRequest<Trip[]>(`/trips?block=${block!.id}`)).body[0]!;
    shift = {
      id: crypto.randomUUID(),
      vehicleId: vehicle!.id,
      blockId: block!.id,
      startedAt: new Date().toISOString(),
      endedAt: null,
      status: 'pre_trip',
      revision: 1,
    };
    await sendRequest('/sync', { records: [{ type: 'shift', data: shift }] });
  });

  afterAll(() => server?.stop());

  it('answers a sign-in with a session', () => {
    expectComponent(session, 'Session');
  });

  it('refuses a wrong password with 401', async () => {
    const credentials = { employeeId: ASSIGNED_DRIVER.employeeId, password: 'not-the-password' };
    expect(await sendRequest('/auth/login', credentials)).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials' },
    });
  });

  it('exchanges a refresh token for a session', async () => {
    const { body } = await sendRequest('/auth/refresh', { refreshToken: session.refreshToken });
    expectComponent(body, 'Session');
  });

  it('refuses an unknown access token with a problem document', async () => {
    const { body } = await sendRequest('/vehicles', undefined, 'unknown');
    expectComponent(body, 'Problem');
    expect(body).toMatchObject({ status: 401, code: 'invalid_token' });
  });

  it.each([
    ['/health', 'Health'],
    ['/agency', 'Agency'],
    ['/vehicles', 'Vehicle'],
    ['/checklists', 'ChecklistItem'],
    ['/blocks', 'Block'],
    ['/assignments', 'Assignment'],
  ])('serves %s', async (path, componentName) => {
    expectComponent((await sendRequest(path)).body, componentName);
  });

  it('serves the trips of a block', () => {
    expectComponent(trip, 'Trip');
  });

  it('serves the guidance of a trip', async () => {
    expectComponent((await sendRequest(`/trips/${trip.id}/guidance`)).body, 'Guidance');
  });

  it('serves a route between two stops', async () => {
    const [from, to] = trip.stopTimes.map(({ lat, lon }) => `${lat},${lon}`);
    expectComponent((await sendRequest(`/route?from=${from}&to=${to}`)).body, 'Directions');
  });

  it('stores a message once when its upload is repeated', async () => {
    const sentAt = new Date().toISOString();
    const data = { id: crypto.randomUUID(), shiftId: shift.id, body: 'Detour', sentAt };
    await sendRequest('/sync', { records: [{ type: 'message', data }] });
    await sendRequest('/sync', { records: [{ type: 'message', data }] });

    const { body } = await sendRequest(`/messages?shiftId=${shift.id}`);
    expect(body).toEqual([
      { ...data, direction: 'to_dispatch', state: 'sent', cursor: expect.any(Number) },
    ]);
  });

  it('reports an uploaded alert in the sync state', async () => {
    const data = createAlert();
    const { body } = await sendRequest('/sync', {
      shiftId: shift.id,
      records: [{ type: 'alert', data }],
    });

    expectComponent(body, 'SyncResponse');
    expect(body).toMatchObject({
      results: [{ id: data.id, status: 'accepted' }],
      state: {
        alerts: expect.arrayContaining([
          expect.objectContaining({ id: data.id, status: 'raised' }),
        ]),
      },
    });
  });

  it('accepts positions', async () => {
    const sentAt = new Date().toISOString();
    const position = { lat: 51.1, lon: -106.6, speedMps: 0, bearing: null, accuracyM: 5 };
    const samples = [{ id: crypto.randomUUID(), tripRunId: null, ...position, recordedAt: sentAt }];

    const { body } = await sendRequest('/positions', { shift, sentAt, samples });
    expect(body).toEqual({ shiftClosedAt: null, rejected: [] });
  });

  it('accepts a photo', async () => {
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    const response = await fetch(`${server.serverUrl}/photos/${crypto.randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${session.accessToken}`, 'Content-Type': 'image/jpeg' },
      body: new Uint8Array(jpeg),
    });
    expect(response.status).toBe(204);
  });

  it('answers a ping on the socket', async () => {
    expect(await exchangeEvent({ type: 'ping' }, 'pong')).toEqual({ type: 'pong' });
  });

  it('acknowledges an alert on the socket', async () => {
    const data = createAlert();
    expect(await exchangeEvent({ type: 'alert', data }, 'ack')).toEqual({
      type: 'ack',
      requestType: 'alert',
      data: { id: data.id, status: 'accepted', reason: null },
    });
  });

  it('closes a socket with an unknown token with code 4401', async () => {
    const [closeCode] = await once(openSocket('unknown'), 'close');
    expect(closeCode).toBe(4401);
  });
});
