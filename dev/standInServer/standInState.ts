import type { AlertState, Message, SyncRecord, SyncResult, SyncState } from '@/api/types';

export type StandInMode =
  'normal' | 'slow' | 'unreachable' | 'unauthorized' | 'forbidden' | 'failing';

export interface StandInStatus {
  mode: StandInMode;
  /** How many distinct records of each type have arrived. */
  recordCounts: Record<string, number>;
}

export type StandInState = ReturnType<typeof createStandInState>;

/** Remembers what was uploaded, and accepts all of it. */
export function createStandInState() {
  const idsByType = new Map<string, Set<string>>();
  const alerts = new Map<string, AlertState & { shiftId: string }>();
  const messages = new Map<string, Message>();
  let latestShiftId = '';

  function countRecord(type: string, id: string): void {
    idsByType.set(type, (idsByType.get(type) ?? new Set<string>()).add(id));
  }

  function storeMessage(message: Omit<Message, 'state' | 'cursor'>): Message {
    const stored = messages.get(message.id) ?? {
      ...message,
      state: 'sent',
      cursor: messages.size + 1,
    };
    messages.set(message.id, stored);
    return stored;
  }

  function storeRecord({ type, data }: SyncRecord): SyncResult {
    const { id } = data;
    countRecord(type, id);
    if (type === 'shift') latestShiftId = id;
    if (type === 'message') storeMessage({ ...data, direction: 'to_dispatch' });
    if (type === 'alert') {
      alerts.set(id, {
        id,
        shiftId: data.shift.id,
        status: data.cancelledAt ? 'cancelled' : 'raised',
        receivedAt: new Date().toISOString(),
        acknowledgedAt: null,
        resolvedAt: null,
      });
    }
    return { id, status: 'accepted', reason: null };
  }

  function listMessages(shiftId: unknown): Message[] {
    return [...messages.values()].filter((message) => message.shiftId === shiftId);
  }

  return {
    mode: 'normal' as StandInMode,
    countRecord,
    storeRecord,
    listMessages,

    storeDispatchMessage: (body: string) =>
      storeMessage({
        id: crypto.randomUUID(),
        shiftId: latestShiftId,
        direction: 'from_dispatch',
        body,
        sentAt: new Date().toISOString(),
      }),

    getSyncState: (shiftId: unknown): SyncState => ({
      outOfServiceVehicleIds: [],
      shiftClosedAt: null,
      alerts: [...alerts.values()].flatMap(({ shiftId: alertShiftId, ...alert }) =>
        alertShiftId === shiftId ? [alert] : [],
      ),
      messageCursor: listMessages(shiftId).at(-1)?.cursor ?? 0,
    }),

    getRecordCounts: () =>
      Object.fromEntries([...idsByType].map(([type, ids]) => [type, ids.size])),
  };
}
