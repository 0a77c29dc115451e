import { describe, expect, test } from 'vitest';

import { completeDownloads } from '@/services/serverEvents';

import { expireAccessToken } from './support/expireAccessToken';
import { useServer } from './support/useServer';

const ROUTING_UNAVAILABLE = { status: 503, code: 'routing_unavailable' };
const server = await useServer();

const countGuidedPatterns = ({ device }) =>
  device.disk.countRows('cached_patterns where guidance is not null');

describe("when one of a block's two patterns gets no guidance", () => {
  async function startShiftWithFault(fault) {
    const terminal = await server.createTerminal();
    const { scope, shift } = terminal.getServices();
    const block = (await scope.api.getBlocks()).data.findLast(({ id }) => id === '4A');
    const [firstTrip] = (await scope.api.getTrips(block)).data;
    terminal.network.state.chooseFault = ({ url }) => {
      const tripId = decodeURIComponent(url.match(/^\/trips\/(.+)\/guidance$/)?.[1] ?? '');
      const { trips } = terminal.getServices().schedule.store.getState();
      const trip = trips.find(({ id }) => id === tripId);
      return trip?.patternId === firstTrip.patternId ? fault : 'none';
    };
    await shift.startShift(terminal.vehicle, block);
    await completeDownloads(terminal.getServices());
    return terminal;
  }

  test.each([ROUTING_UNAVAILABLE, { status: 500, code: 'internal_error' }])(
    'the other is stored despite $code',
    async (fault) => {
      const terminal = await startShiftWithFault(fault);

      await completeDownloads(terminal.getServices());

      expect(countGuidedPatterns(terminal)).toBe(1);
    },
  );

  test('a retry does not download the trips again', async () => {
    const terminal = await startShiftWithFault(ROUTING_UNAVAILABLE);
    await completeDownloads(terminal.getServices());
    const requestCount = terminal.network.countRequests('/trips');

    await completeDownloads(terminal.getServices());

    expect(terminal.network.countRequests('/trips')).toBe(requestCount);
  });
});

test('a map that was requested during a failed token refresh is requested again', async () => {
  const terminal = await server.createTerminal();
  const { baseMap } = terminal.getServices();
  await baseMap.completeDownload();
  await expireAccessToken(terminal);
  terminal.network.state.chooseFault = ({ url }) =>
    url === '/auth/refresh' ? 'drop_request' : 'none';
  await baseMap.refreshMap();
  const requestCount = terminal.network.countRequests('/map');
  terminal.network.setOutage('none');

  await baseMap.completeDownload();

  expect(terminal.network.countRequests('/map')).toBeGreaterThan(requestCount);
});

test('a second shift on the same block finishes loading its trips', async () => {
  const terminal = await server.createTerminal();
  await terminal.startShift();
  await terminal.submitInspection('post');
  await terminal.getServices().shift.endShift();

  await terminal.startShift();

  await expect
    .poll(() => terminal.getServices().schedule.store.getState(), { timeout: 5_000 })
    .toMatchObject({ status: 'ready', trips: expect.arrayContaining([expect.anything()]) });
});

describe('with a full disk', () => {
  async function startShiftAndFillDisk() {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    await terminal.getServices().baseMap.refreshMap();
    terminal.device.disk.querySql("delete from settings where key like 'baseMap:%'");
    terminal.device.disk.files.clear();
    terminal.device.disk.state.isFull = true;
    return terminal;
  }

  test('a map that cannot be registered leaves no file', async () => {
    const terminal = await startShiftAndFillDisk();

    await terminal.getServices().baseMap.refreshMap();

    expect(terminal.device.disk.files.size).toBe(0);
  });

  test('the map is not downloaded at every retry', async () => {
    const terminal = await startShiftAndFillDisk();
    await terminal.getServices().baseMap.refreshMap();
    const requestCount = terminal.network.countRequests('/map');

    await completeDownloads(terminal.getServices());

    expect(terminal.network.countRequests('/map')).toBe(requestCount);
  });

  test('photos that cannot be registered leave no file', async () => {
    const terminal = await startShiftAndFillDisk();

    await terminal.getServices().photos.pickPhotos(terminal.getShiftId(), 'gallery', 2);

    expect(terminal.device.disk.files.size).toBe(0);
  });
});
