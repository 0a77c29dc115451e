import type { Directions, Guidance } from '../../src/routing/schemas.js';
import type { Trip } from '../../src/schedule/schemas.js';
import { createAdministeredAgency } from './adminCli.js';
import { STOP_TIMES_HEADER } from './gtfsFeed.js';
import {
  createOsmData,
  parsePath,
  toPoint,
  toPosition,
  writeMapFile,
  type TestWay,
} from './testMap.js';
import type { TestServer } from './testServer.js';

interface RouteParameters {
  /** "eastM,northM" */
  from: string;
  to: string;
  heading?: number;
  toHeading?: number;
  vehicleType?: string;
}

/** An agency whose map is `ways`, or that has no map. */
export async function createMappedAgency(
  server: TestServer,
  ways?: TestWay[],
  ...importOptions: string[]
) {
  const agency = await createAdministeredAgency(server);

  async function importMap(newWays: TestWay[], ...options: string[]) {
    return agency.run(
      'import-map',
      await writeMapFile(agency.directory, createOsmData(newWays)),
      ...options,
    );
  }

  function requestRoute({ from, to, ...parameters }: RouteParameters) {
    const [fromText, toText] = parsePath(`${from} ${to}`).map((position) =>
      toPoint(position).join(),
    );
    return server
      .request(agency.driver)
      .get('/route')
      .query({ from: fromText, to: toText, ...parameters });
  }

  /** Replaces the schedule with one trip. Its stops default to the ends of its shape. */
  async function importTrip(trip: { shape?: string; stops?: string }): Promise<Trip> {
    const shape = trip.shape ? parsePath(trip.shape) : [];
    const stops = trip.stops ? parsePath(trip.stops) : [shape[0]!, shape.at(-1)!];
    await agency.importGtfs({
      'stops.txt': [
        'stop_id,stop_name,stop_lat,stop_lon',
        ...stops.map((position, index) => `S${index},Stop,${toPoint(position)}`),
      ],
      'stop_times.txt': [
        STOP_TIMES_HEADER,
        ...stops.map((_, index) => `T1,${10 + index}:00:00,${10 + index}:00:00,S${index},${index}`),
      ],
      'trips.txt': [
        'route_id,service_id,trip_id,block_id,shape_id',
        `R4,daily,T1,12A,${trip.shape ? 'P' : ''}`,
      ],
      'shapes.txt': [
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
        ...shape.map((position, index) => `P,${toPoint(position)},${index}`),
      ],
    });
    const [block] = await agency.get<{ id: string }[]>('/blocks');
    return (await agency.get<Trip[]>(`/trips?block=${encodeURIComponent(block!.id)}`))[0]!;
  }

  if (ways) await importMap(ways, ...importOptions);
  return {
    ...agency,
    importMap,
    importTrip,
    requestRoute,
    async getRoute(parameters: RouteParameters): Promise<Directions> {
      return (await requestRoute(parameters).expect(200)).body;
    },
    async getGuidance(trip: { shape?: string; stops?: string }): Promise<Guidance> {
      return agency.get(`/trips/${(await importTrip(trip)).id}/guidance`);
    },
  };
}

export function listInstructions({ steps }: Directions): string[] {
  return steps.map((step) => step.instruction);
}

/** The position of each step, in the notation of `parsePath`. */
export function formatStepPath({ steps }: Directions): string {
  return steps.map(({ lat, lon }) => toPosition([lat, lon])).join(' ');
}
