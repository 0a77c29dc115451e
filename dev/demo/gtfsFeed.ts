import { DEMO_AGENCY, ROUTES, type RouteDescription } from './agencyDescription';
import { convertToCoordinates } from './coordinates';
import { createMainStreets } from './mainStreets';
import { createTripPattern, type TripPattern } from './tripPatterns';

const SECONDS_PER_DAY = 86_400;
const SERVICE_ID = 'daily';
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

type Shape = TripPattern & { id: string; directionId: number };

/** Returns the rows of each file of the demo agency's GTFS feed. */
export function createGtfsTables(timezone = DEMO_AGENCY.timezone) {
  const mainStreets = createMainStreets();
  const routes = ROUTES.map((route) => ({
    route,
    shapes: route.patterns.map((pattern, directionId) => ({
      ...createTripPattern(pattern, mainStreets),
      id: `${route.shortName}-${directionId}`,
      directionId,
    })),
  }));
  const allShapes = routes.flatMap(({ shapes }) => shapes);
  const stopsById = new Map(allShapes.flatMap(({ stops }) => stops).map((stop) => [stop.id, stop]));
  const trips = routes.flatMap(({ route, shapes }) => scheduleTrips(route, shapes));

  return {
    'agency.txt': [
      {
        agency_name: DEMO_AGENCY.name,
        agency_url: 'https://riverton.example',
        agency_timezone: timezone,
      },
    ],
    'calendar.txt': [
      {
        service_id: SERVICE_ID,
        ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
        start_date: '20200101',
        end_date: '20991231',
      },
    ],
    'routes.txt': ROUTES.map((route) => ({
      route_id: route.shortName,
      route_short_name: route.shortName,
      route_long_name: route.longName,
      route_type: 3,
      route_color: route.color,
      route_text_color: 'FFFFFF',
    })),
    'stops.txt': [...stopsById.values()].map((stop) => {
      const { lat, lon } = convertToCoordinates(stop.point);
      return { stop_id: stop.id, stop_name: stop.name, stop_lat: lat, stop_lon: lon };
    }),
    'shapes.txt': allShapes.flatMap(({ id, shape }) =>
      shape.map(convertToCoordinates).map(({ lat, lon }, index) => ({
        shape_id: id,
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: index + 1,
      })),
    ),
    'trips.txt': trips.map((trip) => ({
      route_id: trip.routeId,
      service_id: SERVICE_ID,
      trip_id: trip.id,
      trip_headsign: trip.shape.headsign,
      direction_id: trip.shape.directionId,
      block_id: trip.blockId,
      shape_id: trip.shape.id,
    })),
    'stop_times.txt': trips.flatMap((trip) =>
      trip.shape.stops.map((stop, index) => ({
        trip_id: trip.id,
        arrival_time: formatTime(trip.startS + stop.arrivalOffsetS),
        departure_time: formatTime(trip.startS + stop.departureOffsetS),
        stop_id: stop.id,
        stop_sequence: index + 1,
        timepoint: Number(stop.isTimepoint),
      })),
    ),
  };
}

/** Every trip ends before midnight, so a block is never listed for two service dates at once. */
function scheduleTrips(route: RouteDescription, shapes: Shape[]) {
  const intervalS = route.tripIntervalMin * 60;
  return route.blocks.flatMap((block) =>
    Array.from({ length: SECONDS_PER_DAY / intervalS }, (_, index) => ({
      id: `${block.id}-${index + 1}`,
      routeId: route.shortName,
      blockId: block.id,
      shape: shapes[index % shapes.length]!,
      startS: block.firstDepartureMin * 60 + index * intervalS,
    })).filter(
      ({ startS, shape }) => startS + shape.stops.at(-1)!.departureOffsetS < SECONDS_PER_DAY,
    ),
  );
}

function formatTime(secondsAfterMidnight: number): string {
  return new Date(secondsAfterMidnight * 1000).toISOString().slice(11, 19);
}
