import type { SendRequest } from './http';
import type { paths } from './schema.generated';
import type {
  Agency,
  Assignment,
  Block,
  ChecklistItem,
  Directions,
  Guidance,
  Message,
  SyncResponse,
  Trip,
  Vehicle,
} from './types';

type RequestBody<Path extends '/sync' | '/positions'> = NonNullable<
  paths[Path]['post']['requestBody']
>['content']['application/json'];
type PositionsResponse =
  paths['/positions']['post']['responses'][200]['content']['application/json'];
type RouteQuery = paths['/route']['get']['parameters']['query'];

const LARGE_TRANSFER_TIMEOUT_MS = 120_000;

export type DriverApi = ReturnType<typeof createDriverApi>;

/** The routes that a signed-in driver calls. `send` adds the access token. */
export function createDriverApi(send: SendRequest) {
  return {
    getAgency: () => send<Agency>({ url: '/agency' }),
    getVehicles: () => send<Vehicle[]>({ url: '/vehicles' }),
    getChecklists: () => send<ChecklistItem[]>({ url: '/checklists' }),
    getAssignments: () => send<Assignment[]>({ url: '/assignments' }),
    getBlocks: () => send<Block[]>({ url: '/blocks' }),
    /** Only the first trip of each pattern carries its shape. */
    getTrips: (block: Block) =>
      send<Trip[]>({
        url: '/trips',
        params: { block: block.id, date: block.serviceDate, shapes: 'first' },
        timeout: LARGE_TRANSFER_TIMEOUT_MS,
      }),
    getGuidance: (tripId: string) =>
      send<Guidance>({ url: `/trips/${encodeURIComponent(tripId)}/guidance` }),
    getDirections: (query: RouteQuery) => send<Directions>({ url: '/route', params: query }),
    /** Resolves to the GeoJSON text, which is empty when `etag` is still current. */
    getBaseMap: (etag: string | null) =>
      send<string>({
        url: '/map',
        headers: etag ? { 'If-None-Match': etag } : {},
        responseType: 'text',
        timeout: LARGE_TRANSFER_TIMEOUT_MS,
        validateStatus: (status) => status === 200 || status === 304,
        // Only a problem document is parsed: the map goes to a file as it is.
        transformResponse: (text: string, _headers, status = 200) =>
          status >= 400 ? JSON.parse(text) : text,
      }),
    getMessages: (shiftId: string, afterCursor: number) =>
      send<Message[]>({ url: '/messages', params: { shiftId, afterCursor } }),
    postRecords: (data: RequestBody<'/sync'>) =>
      send<SyncResponse>({ method: 'post', url: '/sync', data }),
    postPositions: (data: RequestBody<'/positions'>) =>
      send<PositionsResponse>({ method: 'post', url: '/positions', data }),
    putPhoto: (photoId: string, jpeg: Uint8Array) =>
      send<void>({
        method: 'put',
        url: `/photos/${photoId}`,
        headers: { 'Content-Type': 'image/jpeg' },
        // axios sends a view's whole underlying buffer, so the bytes get a buffer of their own.
        data: new Uint8Array(jpeg).buffer,
        timeout: LARGE_TRANSFER_TIMEOUT_MS,
      }),
  };
}
