import { usePlatform } from '@/context/services';
import type { LocationAccess } from '@/services/location/locationSource';

/** Returns a function that opens the page of the system's settings where `access` is changed. */
export function useOpenLocationSettings() {
  const { systemLinks } = usePlatform();
  return (access: LocationAccess) =>
    access === 'services_off' ? systemLinks.openLocationSettings() : systemLinks.openAppSettings();
}
