import type {
  Agency,
  Block,
  ChecklistItem,
  Guidance,
  Step,
  Trip,
  User,
  Vehicle,
} from '@/api/types';
import { createPath, getPointAt, offsetPoint, type LatLon } from '@/utils/geometry';
import { MINUTE_MS } from '@/utils/time';

import { ASSIGNED_DRIVER } from '../stack/logins';

const TRIP_COUNT = 24;
const HEADWAY_MS = 10 * MINUTE_MS;
const STOP_NAMES = ['Depot Gate', 'Elm Street', 'Town Hall', 'Harbour View', 'Pier Head'];

const createId = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const AGENCY: Agency = {
  id: createId(1),
  code: 'stand-in',
  name: 'Stand-in Transit',
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  units: 'metric',
  dispatchPhone: null,
  fareTypes: ['Full', 'Reduced', 'Pass', 'Free'].map((label) => ({
    code: label.toLowerCase(),
    label,
  })),
};

export const DRIVER: User = {
  id: createId(2),
  agencyId: AGENCY.id,
  employeeId: ASSIGNED_DRIVER.employeeId,
  displayName: ASSIGNED_DRIVER.name,
  role: 'driver',
};

export const VEHICLE: Vehicle = {
  id: createId(3),
  agencyId: AGENCY.id,
  fleetNumber: '1204',
  typeId: createId(4),
  typeName: '12 m electric',
  energyKind: 'electric',
  status: 'in_service',
  isInUse: false,
  lastOdometer: null,
  defects: [],
};

export const CHECKLIST: ChecklistItem[] = ['Brakes', 'Lights', 'Interior'].map((label, order) => ({
  id: createId(10 + order),
  vehicleTypeId: VEHICLE.typeId,
  label,
  critical: label !== 'Interior',
  order,
}));

const ORIGIN: LatLon = [51.1, -106.6];

/** North, east, then north again. */
const PATH = createPath([
  ORIGIN,
  offsetPoint(ORIGIN, 0, 600),
  offsetPoint(ORIGIN, 700, 600),
  offsetPoint(ORIGIN, 700, 1100),
]);

const MANEUVERS: Pick<Step, 'maneuver' | 'street' | 'instruction'>[] = [
  { maneuver: 'depart', street: 'Elm Street', instruction: 'Head north on Elm Street' },
  { maneuver: 'right', street: 'High Street', instruction: 'Turn right onto High Street' },
  { maneuver: 'left', street: 'Pier Road', instruction: 'Turn left onto Pier Road' },
  { maneuver: 'arrive', street: null, instruction: 'Arrive at the stop' },
];

/** The answer to every guidance and routing request. */
export const FIXED_ROUTE: Guidance = {
  geometry: [...PATH.points],
  speedLimits: [{ geometryIndex: 0, speedLimitKph: 50 }],
  unmatchedLengthM: 0,
  steps: MANEUVERS.map((maneuver, geometryIndex) => ({
    ...maneuver,
    spokenText: maneuver.instruction,
    distanceM: PATH.segments[geometryIndex]?.lengthM ?? 0,
    lat: PATH.points[geometryIndex]![0],
    lon: PATH.points[geometryIndex]![1],
    geometryIndex,
    roundaboutExit: null,
    roundaboutTurnDegrees: null,
    lanes: [],
    speedLimitKph: 50,
  })),
};

/** One block of trips along the fixed route, the first of them within the next headway. */
export function createTimetable(nowMs: number): { block: Block; trips: Trip[] } {
  const firstDepartureMs = Math.ceil(nowMs / HEADWAY_MS) * HEADWAY_MS;
  // This locale writes dates as YYYY-MM-DD.
  const serviceDate = new Date(nowMs).toLocaleDateString('sv-SE');
  const trips = Array.from({ length: TRIP_COUNT }, (_, tripIndex): Trip => ({
    id: `trip-${tripIndex}`,
    routeId: '1',
    route: { id: '1', shortName: '1', longName: 'Harbour Line', color: '#1F4FD0' },
    headsign: 'Pier Head',
    serviceDate,
    blockId: '1A',
    patternId: 'fixed',
    shape: FIXED_ROUTE.geometry,
    stopTimes: STOP_NAMES.map((name, seq) => {
      const [lat, lon] = getPointAt(PATH, (PATH.lengthM * seq) / (STOP_NAMES.length - 1));
      const time = new Date(
        firstDepartureMs + tripIndex * HEADWAY_MS + seq * MINUTE_MS,
      ).toISOString();
      return {
        stopId: name,
        seq,
        name,
        lat,
        lon,
        arrival: time,
        departure: time,
        isTimepoint: seq === 0,
      };
    }),
  }));
  const block: Block = {
    id: '1A',
    name: 'Block 1A',
    serviceDate,
    kind: 'vehicle',
    startsAt: trips[0]!.stopTimes[0]!.departure,
    endsAt: trips.at(-1)!.stopTimes.at(-1)!.arrival,
    tripCount: TRIP_COUNT,
  };
  return { block, trips };
}
