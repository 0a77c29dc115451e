import { and, eq, inArray, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { DriverSocket } from '@/api/socket';
import type { Message } from '@/api/types';
import { messages, outbox } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { ShiftService } from '@/services/shift/shift';
import { coalesceCalls } from '@/utils/async';
import { toInstant } from '@/utils/instant';

export const MAX_MESSAGE_LENGTH = 500;

export type ThreadMessage = typeof messages.$inferSelect;

interface MessagesState {
  /** The shift's thread, in the order in which this device learned of each message. */
  thread: ThreadMessage[];
  unreadCount: number;
  /** Typed text, kept while the driver is on another screen. */
  draftText: string;
}

const isUnread = ({ direction, state }: Pick<ThreadMessage, 'direction' | 'state'>) =>
  direction === 'from_dispatch' && state !== 'read';

export function createMessagesService(
  scope: DriverScope,
  shiftService: ShiftService,
  socket: Pick<DriverSocket, 'sendEvent'>,
) {
  const { database } = scope;
  const store = createStore<MessagesState>(() => ({ thread: [], unreadCount: 0, draftText: '' }));
  const getShiftId = () => shiftService.getShift()?.id;
  // Only a fetch advances the cursor: a socket event may follow one that was missed.
  let fetched = { shiftId: '', cursor: 0 };

  async function load() {
    const isOfShift = eq(messages.shiftId, getShiftId() ?? '');
    const thread = await database.read((queries) =>
      queries
        .select()
        .from(messages)
        .where(isOfShift)
        .orderBy(sql`rowid`),
    );
    store.setState({ thread, unreadCount: thread.filter(isUnread).length });
  }

  async function receiveMessages(received: Message[]): Promise<boolean> {
    const newMessages: Message[] = [];
    const isSaved = await database.write(async (queries) => {
      for (const message of received.filter(({ shiftId }) => shiftId === getShiftId())) {
        const { cursor, ...row } = message;
        const inserted = await queries
          .insert(messages)
          .values(row)
          .onConflictDoNothing()
          .returning();
        if (inserted.length > 0) newMessages.push(message);
        // A state only moves forward, whichever of socket and fetch is late.
        const isBehind = inArray(messages.state, ['queued', 'sent']);
        await queries
          .update(messages)
          .set({ state: row.state })
          .where(and(eq(messages.id, row.id), isBehind));
      }
    });
    if (!isSaved) return false;
    await load();
    for (const { body } of newMessages.filter(isUnread)) {
      scope.notices.publishNotice({ type: 'message', body });
    }
    return true;
  }

  const getCursor = (shiftId: string) => (fetched.shiftId === shiftId ? fetched.cursor : 0);

  const fetchMessages = coalesceCalls(async () => {
    const shiftId = getShiftId();
    if (!shiftId) return;
    const result = await scope.api.getMessages(shiftId, getCursor(shiftId));
    const newest = result.isOk ? result.data.at(-1) : undefined;
    if (result.isOk && newest && (await receiveMessages(result.data))) {
      fetched = { shiftId, cursor: newest.cursor };
    }
  });

  return {
    store,
    load,
    receiveMessages,
    setDraftText: (draftText: string) => store.setState({ draftText }),

    /** Fetches what was missed, if the server's cursor for the shift is ahead. */
    async catchUp(shiftId: string, serverCursor: number) {
      if (serverCursor > getCursor(shiftId)) await fetchMessages();
    },

    /** Resolves to whether the message was stored. */
    async sendMessage(text: string): Promise<boolean> {
      const shiftId = getShiftId();
      const body = text.trim();
      if (!shiftId || body === '' || body.length > MAX_MESSAGE_LENGTH) return false;
      const data = { id: scope.createUuid(), shiftId, body, sentAt: toInstant(scope.getNowMs()) };
      const isQueueEmpty = store.getState().thread.every(({ state }) => state !== 'queued');
      const isSaved = await scope.outbox.commit(async (queries) => {
        await queries
          .insert(messages)
          .values({ ...data, direction: 'to_dispatch', state: 'queued' });
        return [{ shiftId, itemId: data.id, record: { type: 'message', data } }];
      });
      if (!isSaved) return false;
      // On the socket, a message would overtake earlier ones that are still queued.
      if (isQueueEmpty) socket.sendEvent({ type: 'message', data });
      await load();
      return true;
    },

    /** The socket has acknowledged the message. */
    async markSent(messageId: string) {
      await database.write(async (queries) => {
        await queries
          .delete(outbox)
          .where(and(eq(outbox.itemId, messageId), eq(outbox.type, 'message')));
        await queries
          .update(messages)
          .set({ state: 'sent' })
          .where(and(eq(messages.id, messageId), eq(messages.state, 'queued')));
      });
      await load();
    },

    async markAllRead() {
      const readAt = toInstant(scope.getNowMs());
      const isUnreadRow = and(
        eq(messages.shiftId, getShiftId() ?? ''),
        eq(messages.direction, 'from_dispatch'),
        eq(messages.state, 'sent'),
      );
      await scope.outbox.commit(async (queries) => {
        const rows = await queries
          .update(messages)
          .set({ state: 'read' })
          .where(isUnreadRow)
          .returning();
        return rows.map(({ id, shiftId }) => ({
          shiftId,
          itemId: null,
          record: { type: 'message_read', data: { id, readAt } },
        }));
      });
      await load();
    },
  };
}
