import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type ReactNode } from 'react';

import type { DriverServices } from '@/services/driverServices';

import { createListQueries } from './listQueries';
import { DriverServicesContext } from './services';

const STALE_TIME_MS = 15_000;

function createQueryCache(driverId: string) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: STALE_TIME_MS },
    },
  });
  const persistOptions = {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: `lists:${driverId}` }),
    maxAge: Infinity,
    // By default a failed refetch would drop the list that is needed offline.
    dehydrateOptions: {
      shouldDehydrateQuery: (query: { state: { data: unknown } }) => !!query.state.data,
    },
  };
  return { client, persistOptions };
}

/** Keeps the lists current, so that a shift can start and be inspected offline. */
function keepListsCurrent(client: QueryClient, services: DriverServices) {
  const { vehicles, checklists, assignments, blocks } = createListQueries(services);
  function fetchLists(staleTime: number) {
    void client.prefetchQuery({ ...vehicles, staleTime });
    void client.prefetchQuery({ ...checklists, staleTime });
    void client.prefetchQuery({ ...assignments, staleTime });
    void client.prefetchQuery({ ...blocks, staleTime });
  }
  const refreshLists = () => fetchLists(0);
  refreshLists();
  const unsubscribers = [
    services.assignments.store.subscribe((current) => {
      if (current.assignments) client.setQueryData(assignments.queryKey, current.assignments);
    }),
    services.scope.foregroundMonitor.subscribe(refreshLists),
    // Fresh lists are left out: beside one that keeps failing, each response would be a reconnection.
    services.sync.store.subscribe((current, previous) => {
      if (current.isOnline && !previous.isOnline) fetchLists(STALE_TIME_MS);
    }),
    services.shift.store.subscribe((current, previous) => {
      if (current.shift?.id !== previous.shift?.id) refreshLists();
    }),
    services.inspections.store.subscribe((current, previous) => {
      const getLockedIds = (state: typeof current) => Object.keys(state.vehicleLocks).join();
      if (getLockedIds(current) !== getLockedIds(previous)) refreshLists();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

interface DriverProviderProps {
  services: DriverServices;
  children: ReactNode;
}

/** Provides one driver's services, and a list cache that no other driver of the device sees. */
export function DriverProvider({ services, children }: DriverProviderProps) {
  const driverId = services.scope.driver.id;
  const { client, persistOptions } = useMemo(() => createQueryCache(driverId), [driverId]);
  useEffect(() => keepListsCurrent(client, services), [client, services]);

  return (
    <DriverServicesContext value={services}>
      <PersistQueryClientProvider key={driverId} client={client} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </DriverServicesContext>
  );
}
