import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Message } from '../../src/messages/schemas.js';
import { buildMessage, buildReadReceipt } from '../support/records.js';
import { createRunningScenario, type Scenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

function sendToDriver({ postAsDispatcher, shift }: Scenario, fields = {}): Promise<Message> {
  return postAsDispatcher('/dispatch/messages', { shiftId: shift.id, body: 'Hold', ...fields });
}

test("a driver's socket message reaches dispatch", async () => {
  const { driver, dispatcher, shift } = await createRunningScenario(server);
  const dispatcherSocket = await openSocket(server, dispatcher);

  (await openSocket(server, driver)).send(buildMessage(shift.id, { body: 'Running late' }));

  expect((await dispatcherSocket.takeEvent('message')).data).toMatchObject({
    body: 'Running late',
    direction: 'to_dispatch',
    driverId: driver.id,
  });
});

test('the largest message fits in a notification', async () => {
  const scenario = await createRunningScenario(server);
  const socket = await openSocket(server, scenario.driver);
  const body = '\u0001'.repeat(500);

  await sendToDriver(scenario, { body });

  expect((await socket.takeEvent('message')).data.body).toBe(body);
});

test('a message over 500 characters is rejected on the socket', async () => {
  const { driver, shift } = await createRunningScenario(server);
  const socket = await openSocket(server, driver);

  socket.send(buildMessage(shift.id, { body: 'a'.repeat(501) }));

  expect((await socket.takeEvent('ack')).data.status).toBe('rejected');
});

test('a driver who was offline learns of new messages by sync and fetches only those', async () => {
  const scenario = await createRunningScenario(server);
  const receivedMessage = await sendToDriver(scenario);
  const missed = await sendToDriver(scenario);

  const { state } = await scenario.sync([]);
  const messages = await scenario.getAsDriver(`/messages?afterCursor=${receivedMessage.cursor}`);

  expect(state.messageCursor).toBe(missed.cursor);
  expect(messages).toMatchObject([{ id: missed.id, direction: 'from_dispatch', state: 'sent' }]);
});

test('a message that dispatch has read comes back under a new cursor', async () => {
  const { sync, shift, postAsDispatcher, getAsDriver } = await createRunningScenario(server);
  const message = buildMessage(shift.id);
  const { state } = await sync([message]);

  await postAsDispatcher(`/dispatch/messages/${message.data.id}/read`);

  expect(await getAsDriver(`/messages?afterCursor=${state.messageCursor}`)).toMatchObject([
    { id: message.data.id, state: 'read' },
  ]);
});

test("a driver's read receipt reaches dispatch", async () => {
  const scenario = await createRunningScenario(server);
  const { id } = await sendToDriver(scenario);
  await sendToDriver(scenario);

  await scenario.sync([buildReadReceipt(id)]);

  expect(await scenario.getAsDispatcher('/dispatch/messages?state=read')).toMatchObject([{ id }]);
});

test('a driver cannot mark their own message as read', async () => {
  const { sync, shift } = await createRunningScenario(server);
  const message = buildMessage(shift.id);

  const { statuses } = await sync([message, buildReadReceipt(message.data.id)]);

  expect(statuses).toEqual(['accepted', 'rejected']);
});

test('concurrent messages get consecutive cursors', async () => {
  const scenario = await createRunningScenario(server);

  await Promise.all(Array.from({ length: 8 }, () => sendToDriver(scenario)));

  const messages: Message[] = await scenario.getAsDriver('/messages');
  expect(messages.map(({ cursor }) => cursor)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a send that is retried with its ID is stored once', async () => {
  const scenario = await createRunningScenario(server);
  const id = randomUUID();

  await sendToDriver(scenario, { id });
  await sendToDriver(scenario, { id });

  expect(await scenario.getAsDriver('/messages')).toHaveLength(1);
});
