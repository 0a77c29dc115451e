import type { Vehicle } from '@/api/types';

import { getVehicleOptions } from './vehicleOptions';

function createVehicle(fleetNumber: string, changes: Partial<Vehicle> = {}): Vehicle {
  return {
    id: fleetNumber,
    fleetNumber,
    status: 'in_service',
    isInUse: false,
    ...changes,
  } as Vehicle;
}

const listFleetNumbers = (vehicles: Vehicle[], searchText: string) =>
  getVehicleOptions(vehicles, {}, searchText).map((option) => option.vehicle.fleetNumber);

test('lists available vehicles before those in use or out of service', () => {
  const vehicles = [
    createVehicle('1', { status: 'out_of_service' }),
    createVehicle('2', { isInUse: true }),
    createVehicle('3'),
  ];
  expect(listFleetNumbers(vehicles, '')).toEqual(['3', '2', '1']);
});

test('puts the exact fleet number first, whatever its case and surrounding spaces', () => {
  const vehicles = [
    createVehicle('E120'),
    createVehicle('E12', { isInUse: true }),
    createVehicle('7'),
  ];
  expect(listFleetNumbers(vehicles, ' e12 ')).toEqual(['E12', 'E120']);
});

test('treats a vehicle that failed an inspection on this device as out of service', () => {
  const [option] = getVehicleOptions([createVehicle('1204')], { 1204: [] }, '');
  expect(option?.availability).toBe('out_of_service');
});
