import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { ServiceDependencies } from '@/services/dependencies';

import type { DeviceStore } from '../device/deviceStore';

const SLOW_LATENCY_MS = 4000;

type Network = Pick<ServiceDependencies, 'httpAdapter' | 'createWebSocket' | 'networkMonitor'>;

/** The app's traffic, subject to the network switch. The panel's own requests are unaffected. */
export function createSimulatedNetwork(store: DeviceStore): Network {
  const sendRequest = getAdapter('xhr');
  const isOffline = () => store.getState().networkMode === 'offline';
  const isSlow = () => store.getState().networkMode === 'slow';

  const httpAdapter: AxiosAdapter = async (config) => {
    function assertConnected(): void {
      if (isOffline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (isSlow()) await new Promise((resolve) => setTimeout(resolve, SLOW_LATENCY_MS));
    assertConnected();
    const response = await sendRequest(config);
    // The connection can drop after the server has committed the request.
    assertConnected();
    return response;
  };

  class SimulatedWebSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      const closeIfOffline = () => {
        if (isOffline()) this.close();
      };
      this.addEventListener('close', store.subscribe(closeIfOffline));
      closeIfOffline();
    }

    override send(frame: string): void {
      if (isSlow()) setTimeout(() => super.send(frame), SLOW_LATENCY_MS);
      else super.send(frame);
    }
  }

  return {
    httpAdapter,
    createWebSocket: (url) => new SimulatedWebSocket(url),
    networkMonitor: {
      subscribe(listener) {
        listener(!isOffline());
        return store.subscribe((state, previousState) => {
          if (state.networkMode !== previousState.networkMode) listener(!isOffline());
        });
      },
    },
  };
}
