import type { Vehicle } from '@/api/types';
import type { VehicleLocks } from '@/services/inspections/vehicleLocks';

const AVAILABILITY_ORDER = ['available', 'in_use', 'out_of_service'] as const;

export interface VehicleOption {
  vehicle: Vehicle;
  availability: (typeof AVAILABILITY_ORDER)[number];
}

function getAvailability(vehicle: Vehicle, locks: VehicleLocks): VehicleOption['availability'] {
  if (vehicle.status === 'out_of_service' || vehicle.id in locks) return 'out_of_service';
  return vehicle.isInUse ? 'in_use' : 'available';
}

export function hasFleetNumber({ vehicle }: VehicleOption, searchText: string): boolean {
  return vehicle.fleetNumber.toLowerCase() === searchText.trim().toLowerCase();
}

/** Lists the vehicles whose number contains `searchText`: an exact match, then by availability. */
export function getVehicleOptions(
  vehicles: Vehicle[],
  locks: VehicleLocks,
  searchText: string,
): VehicleOption[] {
  const query = searchText.trim().toLowerCase();
  const getRank = (option: VehicleOption) =>
    hasFleetNumber(option, query) ? -1 : AVAILABILITY_ORDER.indexOf(option.availability);
  return vehicles
    .filter((vehicle) => vehicle.fleetNumber.toLowerCase().includes(query))
    .map((vehicle) => ({ vehicle, availability: getAvailability(vehicle, locks) }))
    .sort((left, right) => getRank(left) - getRank(right));
}
