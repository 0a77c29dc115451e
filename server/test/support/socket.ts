import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { ServerEvent } from '../../src/realtime/schemas.js';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/** Opens a socket that records its events and closes when the test ends. */
export async function openSocket(
  { url }: { url: string },
  { accessToken }: { accessToken: string },
  options: ClientOptions = {},
) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${accessToken}`, options);
  const events: ServerEvent[] = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  return {
    /** Those that `takeEvent` has not taken. */
    events,
    closeCode,
    send(event: unknown) {
      socket.send(JSON.stringify(event));
    },
    /** Waits for the next event of `type`, and removes it from `events`. */
    takeEvent<Type extends ServerEvent['type']>(type: Type) {
      function takeIfPresent() {
        const index = events.findIndex((event) => event.type === type);
        if (index < 0) throw new Error(`No "${type}" event has arrived`);
        return events.splice(index, 1)[0] as EventOfType<Type>;
      }
      return vi.waitFor(takeIfPresent, { timeout: 10_000, interval: 5 });
    },
  };
}
