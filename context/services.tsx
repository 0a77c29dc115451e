import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DriverServices } from '@/services/driverServices';
import type { Services } from '@/services/services';

import type { Platform } from './platform';

export const ServicesContext = createContext<Services | null>(null);
export const PlatformContext = createContext<Platform | null>(null);
/** Provided by `DriverProvider`, for as long as that driver's screens are mounted. */
export const DriverServicesContext = createContext<DriverServices | null>(null);

function requireValue<Value>(value: Value | null, contextName: string): Value {
  if (value === null) throw new Error(`${contextName} has no provider above this component.`);
  return value;
}

export function useServices(): Services {
  return requireValue(use(ServicesContext), 'ServicesContext');
}

export function usePlatform(): Platform {
  return requireValue(use(PlatformContext), 'PlatformContext');
}

export function useDriverServices(): DriverServices {
  return requireValue(use(DriverServicesContext), 'DriverServicesContext');
}

/** The signed-in driver's agency: time zone, units, fare types and dispatch phone. */
export function useAgency() {
  const { session, scope } = useDriverServices();
  return useStore(session.store, scope.getAgency);
}
