import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { UNREACHABLE } from '@/api/http';

import { DriverProvider } from './DriverProvider';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const EMPTY_LIST = { isOk: true, data: [], etag: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderProvider({ blocksResult = EMPTY_LIST } = {}) {
  const sync = { store: createStore(() => ({ isOnline: true })) };
  const createRequest = (result, delayMs) =>
    jest.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      sync.store.setState({ isOnline: result.isOk });
      return result;
    });
  const services = {
    sync,
    scope: {
      driver: { id: 'driver' },
      foregroundMonitor: { subscribe: () => () => {} },
      api: {
        getBlocks: createRequest(blocksResult, 100),
        getVehicles: createRequest(EMPTY_LIST, 200),
        getChecklists: createRequest(EMPTY_LIST, 300),
      },
    },
    assignments: {
      store: createStore(() => ({ assignments: null })),
      fetchAssignments: createRequest(EMPTY_LIST, 400),
    },
    shift: { store: createStore(() => ({ shift: null })) },
    inspections: { store: createStore(() => ({ vehicleLocks: {} })) },
  };
  const wrapper = ({ children }) => <DriverProvider services={services}>{children}</DriverProvider>;
  const { result } = renderHook(() => useQueryClient(), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  return { services, client: result.current };
}

test('a list that keeps failing is not requested in a loop', async () => {
  const { services } = await renderProvider({ blocksResult: UNREACHABLE });

  expect(services.scope.api.getBlocks.mock.calls.length).toBeLessThanOrEqual(3);
});

test('an assignment that arrives before the shift reaches the list', async () => {
  const { services, client } = await renderProvider();

  act(() => services.assignments.store.setState({ assignments: [{ id: 'assignment' }] }));

  expect(client.getQueryData(['assignments'])).toEqual([{ id: 'assignment' }]);
});
