import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { TypedClient, DispatcherEvent } from '@/dev/dispatch/typedClient';

const RECONNECT_DELAY_MS = 2000;
const PING_INTERVAL_MS = 20_000;

/**
 * Keeps the dispatcher's socket open and returns whether it is. Each event refetches the queries
 * whose key starts with the event's type.
 */
export function useDispatchSocket(api: TypedClient): boolean {
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    let socket: WebSocket | undefined;
    let isMounted = true;

    function reconnectLater() {
      setIsConnected(false);
      api.discardAccessToken();
      if (isMounted) setTimeout(connectSocket, RECONNECT_DELAY_MS);
    }

    async function connectSocket() {
      const url = await api.getSocketUrl().catch(() => null);
      if (!url || !isMounted) return reconnectLater();
      socket = new WebSocket(url);
      socket.onopen = () => setIsConnected(true);
      socket.onclose = reconnectLater;
      socket.onmessage = (frame: MessageEvent<string>) => {
        const { type } = JSON.parse(frame.data) as DispatcherEvent;
        void queryClient.invalidateQueries(
          { queryKey: [type] },
          { cancelRefetch: type !== 'position' },
        );
      };
    }

    void connectSocket();
    const pingTimer = setInterval(() => {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ type: 'ping' }));
    }, PING_INTERVAL_MS);
    return () => {
      isMounted = false;
      clearInterval(pingTimer);
      socket?.close();
    };
  }, [api, queryClient]);

  return isConnected;
}
