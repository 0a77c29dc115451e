import { expect } from '@playwright/test';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import {
  createTypedClient,
  requireData,
  toIdParams,
  type DispatcherEvent,
} from '@/dev/dispatch/typedClient';
import { DISPATCHER } from '@/dev/stack/logins';
import { assignBlock } from '@/dev/stack/seedDemoLogins';

export type Dispatcher = Awaited<ReturnType<typeof connectDispatcher>>;

/** The agency's dispatcher, on the real API and socket. The shortcuts act on one driver. */
export async function connectDispatcher(serverUrl: string, driverId: string) {
  const api = createTypedClient(serverUrl, DISPATCHER);
  const events: DispatcherEvent[] = [];
  const socket = new WebSocket(await api.getSocketUrl());
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  await once(socket, 'open');

  /** Waits until `getItems` yields something, since the app uploads in the background. */
  async function waitForFirst<Item>(description: string, getItems: () => Promise<Item[]>) {
    let items: Item[] = [];
    await expect
      .poll(async () => (items = await getItems()).length, description)
      .toBeGreaterThan(0);
    return items[0]!;
  }

  /** Resolves to the driver's latest shift. */
  function getShift() {
    return waitForFirst('a shift reaches the server', () =>
      requireData(api.GET('/dispatch/shifts', { params: { query: { driverId } } })),
    );
  }

  /** Resolves to the latest alert of the driver's latest shift. */
  async function getAlert() {
    const { id: shiftId } = await getShift();
    return waitForFirst('an alert reaches the server', () =>
      requireData(api.GET('/dispatch/alerts', { params: { query: { shiftId } } })),
    );
  }

  return {
    /** Every route, typed: `requireData(api.GET('/dispatch/vehicles'))`. */
    api,
    /** What the socket has received so far, other tests' drivers included. */
    events,
    getShift,
    getAlert,
    assignBlock: (blockId: string) => assignBlock(api, driverId, blockId),
    async sendMessage(body: string) {
      const { id: shiftId } = await getShift();
      return requireData(api.POST('/dispatch/messages', { body: { shiftId, body } }));
    },
    acknowledgeAlert: async () =>
      requireData(api.POST('/dispatch/alerts/{id}/acknowledge', toIdParams((await getAlert()).id))),
    resolveAlert: async () =>
      requireData(api.POST('/dispatch/alerts/{id}/resolve', toIdParams((await getAlert()).id))),
    clearVehicle: async () =>
      requireData(
        api.POST('/dispatch/vehicles/{id}/clear', toIdParams((await getShift()).vehicleId)),
      ),
    closeShift: async () =>
      requireData(api.POST('/dispatch/shifts/{id}/close', toIdParams((await getShift()).id))),
    disconnect: () => socket.close(),
  };
}
