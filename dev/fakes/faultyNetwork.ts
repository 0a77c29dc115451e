import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { WebSocket as NodeWebSocket } from 'ws';

import type { Transport } from './fakeDevice';

type HttpFault =
  | 'none'
  /** The request never reaches the server. */
  | 'drop_request'
  /** The server handles the request, and the app never learns of it. */
  | 'drop_response'
  | 'duplicate'
  /** The request hangs for as long as the test runs. */
  | 'stall'
  | { status: number; code: string };

/** Real HTTP and WebSocket connections to `serverUrl`, with faults that a test chooses. */
export function createFaultyNetwork(serverUrl: string) {
  const sendHttp = getAdapter('http');
  const sockets = new Set<NodeWebSocket>();
  const requests: InternalAxiosRequestConfig[] = [];
  const state = {
    chooseFault: (_request: InternalAxiosRequestConfig): HttpFault => 'none',
    areSocketsRefused: false,
  };

  const httpAdapter: AxiosAdapter = async (request) => {
    requests.push(request);
    const fault = state.chooseFault(request);
    if (fault === 'none') return sendHttp(request);
    if (fault === 'stall') return new Promise(() => {});
    if (typeof fault === 'object') {
      const response = { ...fault, data: fault, statusText: '', headers: {}, config: request };
      throw new AxiosError(`Status ${fault.status}`, undefined, request, undefined, response);
    }
    if (fault !== 'drop_request') await sendHttp(request).catch(() => {});
    if (fault === 'duplicate') return sendHttp(request);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };

  function createWebSocket(url: string): WebSocket {
    const socket = new NodeWebSocket(url);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (state.areSocketsRefused) socket.terminate();
    return socket as unknown as WebSocket;
  }

  const dropSockets = () => sockets.forEach((socket) => socket.terminate());
  const transport: Transport = { serverUrl, httpAdapter, createWebSocket };

  return {
    state,
    transport,
    dropSockets,
    countRequests: (url: string) => requests.filter((request) => request.url === url).length,
    hasOpenSocket: () => [...sockets].some((socket) => socket.readyState === socket.OPEN),

    /** Leaves the open sockets open, but lets nothing through in either direction. */
    silenceSockets() {
      for (const socket of sockets) {
        socket.pause();
        socket.send = () => {};
      }
    },

    /** Fails every request with `fault` and refuses sockets, until it is called with `none`. */
    setOutage(fault: HttpFault) {
      state.chooseFault = () => fault;
      state.areSocketsRefused = fault !== 'none';
      if (state.areSocketsRefused) dropSockets();
    },
  };
}
