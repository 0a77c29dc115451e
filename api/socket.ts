import { getBackoffDelayMs } from '@/utils/backoff';

import type { ClientEvent, DriverEvent } from './types';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server's close codes for an invalid token and for a disabled account. */
const CREDENTIAL_CLOSE_CODES = [4401, 4403];

interface SocketOptions {
  serverUrl: string;
  createWebSocket(url: string): WebSocket;
  getAccessToken(): string;
  /** Renews the access token, or ends the session, before the next attempt. */
  onCredentialsRefused(): Promise<unknown>;
  /** The server has answered on a new connection. */
  onConnected(): void;
  onDisconnected(): void;
  onEvent(event: DriverEvent): void;
}

export type DriverSocket = ReturnType<typeof createDriverSocket>;

/** Keeps one WebSocket open. JSON heartbeats detect a half-open connection. */
export function createDriverSocket(options: SocketOptions) {
  let socket: WebSocket | null = null;
  let status: 'stopped' | 'waiting' | 'connecting' | 'connected' = 'stopped';
  let failureCount = 0;
  // One timer suffices: the socket awaits a response, the next heartbeat or the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function discardSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleClose(code?: number) {
    const wasConnected = status === 'connected';
    discardSocket();
    status = 'waiting';
    failureCount += 1;
    setTimer(openSocket, getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS));
    if (code && CREDENTIAL_CLOSE_CODES.includes(code)) void options.onCredentialsRefused();
    if (wasConnected) options.onDisconnected();
  }

  function sendHeartbeat() {
    setTimer(handleClose, RESPONSE_TIMEOUT_MS);
    socket?.send(JSON.stringify({ type: 'ping' } satisfies ClientEvent));
  }

  function handleFrame(frame: MessageEvent<string>) {
    const event: DriverEvent = JSON.parse(frame.data);
    if (event.type !== 'pong') return options.onEvent(event);
    setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (status === 'connected') return;
    status = 'connected';
    failureCount = 0;
    options.onConnected();
  }

  function openSocket() {
    discardSocket();
    status = 'connecting';
    const token = encodeURIComponent(options.getAccessToken());
    const origin = options.serverUrl.replace(/^http/, 'ws');
    socket = options.createWebSocket(`${origin}/ws?token=${token}`);
    socket.onopen = sendHeartbeat;
    socket.onmessage = handleFrame;
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = (event) => handleClose(event.code);
    setTimer(handleClose, RESPONSE_TIMEOUT_MS);
  }

  return {
    start: openSocket,

    stop() {
      status = 'stopped';
      discardSocket();
    },

    /** Skips the wait before the next attempt, or probes a connection that may be dead. */
    checkConnection() {
      if (status === 'waiting') openSocket();
      else if (status === 'connected') sendHeartbeat();
    },

    /** Best effort: only an `ack` event confirms delivery. */
    sendEvent(event: ClientEvent) {
      if (status === 'connected') socket?.send(JSON.stringify(event));
    },
  };
}
