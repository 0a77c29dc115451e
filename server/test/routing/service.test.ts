import { describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createRoutingService } from '../../src/routing/service.js';
import { loadRoutingEngine, type RoutingEngine } from '../../src/routing/valhalla/engine.js';
import type { RoadGraph } from '../../src/routing/valhalla/roadGraph.js';
import { createMappedAgency } from '../support/mappedAgency.js';
import { createStreet, parsePath, toPoint } from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';

const vehicle = { heightM: 3.3, widthM: 2.5, lengthM: 12, weightT: 18 };
const reroute = { from: { point: toPoint([0, 100]) }, to: { point: toPoint([0, 300]) }, vehicle };

const server = await useTestServer();
const { agency } = await createMappedAgency(server, [createStreet('Main Street', '0,0 0,400')]);

function createPattern(shape: string) {
  return { shape: parsePath(shape).map(toPoint), stops: [] };
}

function createService(loadEngine: () => Promise<RoutingEngine>) {
  return createRoutingService({
    dataDirectory: server.config.dataDirectory,
    logger: createLogger('silent'),
    loadEngine,
  });
}

/** A service on the real engine, with some of the graph's methods replaced. */
async function createServiceWith(overrides: Partial<RoadGraph>) {
  const engine = await loadRoutingEngine();
  return createService(async () => ({
    openGraph: (directory) => ({ ...engine.openGraph(directory), ...overrides }),
  }));
}

function neverSettle(): Promise<never> {
  return new Promise(() => {});
}

describe('without the Valhalla package', async () => {
  const service = await createService(() => Promise.reject(new Error('Unsupported platform')));

  test('a reroute is refused as unavailable', async () => {
    await expect(service.getDirections(agency.id, reroute)).rejects.toMatchObject({
      status: 503,
      code: 'routing_unavailable',
    });
  });

  test('guidance follows the shape', async () => {
    const guidance = await service.getGuidance(agency.id, createPattern('0,0 0,400'), vehicle);

    expect(guidance.unmatchedLengthM).toBe(400);
  });
});

test('another process serves stored guidance without matching again', async () => {
  const pattern = createPattern('0,50 0,350');
  const expected = await server.routing.getGuidance(agency.id, pattern, vehicle);
  const service = await createServiceWith({
    matchPoints: () => Promise.reject(new Error('Matched twice')),
  });

  expect(await service.getGuidance(agency.id, pattern, vehicle)).toEqual(expected);
});

test('a reroute does not wait for a match in progress', async () => {
  const matchPoints = vi.fn(neverSettle);
  const service = await createServiceWith({ matchPoints });
  void service.getGuidance(agency.id, createPattern('0,60 0,360'), vehicle);
  await vi.waitFor(() => expect(matchPoints).toHaveBeenCalled());

  expect((await service.getDirections(agency.id, reroute)).steps).toHaveLength(2);
});

test('reroutes run one at a time, and one beyond the queue limit is refused', async () => {
  const findRoute = vi.fn(neverSettle);
  const service = await createServiceWith({ findRoute });

  const requests = Array.from({ length: 502 }, () => service.getDirections(agency.id, reroute));

  await expect(Promise.race(requests)).rejects.toMatchObject({
    status: 503,
    message: 'The routing engine is busy.',
  });
  expect(findRoute).toHaveBeenCalledTimes(1);
});
