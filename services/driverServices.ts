import { createDriverApi } from '@/api/driverApi';
import type { SendRequest } from '@/api/http';
import { createDriverSocket } from '@/api/socket';
import type { Session } from '@/api/types';
import type { Database } from '@/database/database';

import { createCountsService } from './counts/counts';
import type { ServiceDependencies } from './dependencies';
import type { DriverScope } from './driverScope';
import { createEmergencyService } from './emergency/emergency';
import { createIncidentsService } from './incidents/incidents';
import { createInspectionsService } from './inspections/inspections';
import { createLocationService } from './location/location';
import { createBaseMapService } from './map/baseMap';
import { createMessagesService } from './messages/messages';
import { createNotices } from './notices';
import { createPhotosService } from './photos/photos';
import type { PreferencesService } from './preferences/preferences';
import { createAssignmentsService } from './schedule/assignments';
import { createScheduleService } from './schedule/schedule';
import { applyServerState, closeShift, handleConnected, handleDriverEvent } from './serverEvents';
import { createAuthorizedSender } from './session/authorizedSender';
import type { SessionService } from './session/session';
import { createShiftService } from './shift/shift';
import { createOutbox } from './sync/outbox';
import { createSyncService } from './sync/sync';
import { createTripService } from './trip/trip';
import { createTripGuidance } from './trip/tripGuidance';

/** The services that outlive a sign-in. */
interface DeviceServices {
  send: SendRequest;
  database: Database;
  session: SessionService;
  preferences: PreferencesService;
}

export interface DriverServices {
  scope: DriverScope;
  session: SessionService;
  preferences: PreferencesService;
  socket: ReturnType<typeof createDriverSocket>;
  sync: ReturnType<typeof createSyncService>;
  shift: ReturnType<typeof createShiftService>;
  inspections: ReturnType<typeof createInspectionsService>;
  schedule: ReturnType<typeof createScheduleService>;
  assignments: ReturnType<typeof createAssignmentsService>;
  baseMap: ReturnType<typeof createBaseMapService>;
  trip: ReturnType<typeof createTripService>;
  guidance: ReturnType<typeof createTripGuidance>;
  counts: ReturnType<typeof createCountsService>;
  location: ReturnType<typeof createLocationService>;
  messages: ReturnType<typeof createMessagesService>;
  photos: ReturnType<typeof createPhotosService>;
  incidents: ReturnType<typeof createIncidentsService>;
  emergency: ReturnType<typeof createEmergencyService>;
}

/** Builds the services of one signed-in driver. `startDriverServices` sets them running. */
export function createDriverServices(
  dependencies: ServiceDependencies,
  { send, database, session, preferences }: DeviceServices,
  initialSession: Session,
): DriverServices {
  const driver = initialSession.user;
  const getSession = () => session.getSession() ?? initialSession;
  const { sendAuthorized, refreshTokens } = createAuthorizedSender(send, session, driver.id);

  const scope: DriverScope = {
    ...dependencies,
    driver,
    database,
    getAgency: () => getSession().agency,
    notices: createNotices(),
    api: createDriverApi(async <Data>(request: Parameters<SendRequest>[0]) => {
      const result = await sendAuthorized<Data>(request);
      sync.setOnline(result.isOk || result.failure.kind === 'refused');
      return result;
    }),
    outbox: createOutbox({
      database,
      driverId: driver.id,
      onEnqueued: () => sync.handleQueueChange(),
    }),
  };

  const socket = createDriverSocket({
    serverUrl: dependencies.serverUrl,
    createWebSocket: dependencies.createWebSocket,
    getAccessToken: () => getSession().accessToken,
    onCredentialsRefused: refreshTokens,
    onConnected: () => void handleConnected(services),
    onDisconnected: () => void sync.uploadNow(),
    onEvent: (event) => void handleDriverEvent(services, event),
  });
  const sync = createSyncService(scope, {
    getShiftId: () => shift.getShift()?.id ?? null,
    applyServerState: (state, shiftId) => applyServerState(services, state, shiftId),
    onShiftClosed: (shiftId) => void closeShift(services, shiftId),
  });
  const shift = createShiftService(scope, (): Promise<boolean> => trip.endTrip());
  const inspections = createInspectionsService(scope, shift);
  const schedule = createScheduleService(scope, shift);
  const trip = createTripService(scope, { shift, inspections, schedule });
  const location = createLocationService(scope, shift, trip);
  const onOutboxChanged = () => void sync.refreshSummary();

  const services: DriverServices = {
    scope,
    session,
    preferences,
    socket,
    sync,
    shift,
    inspections,
    schedule,
    trip,
    location,
    assignments: createAssignmentsService(scope, shift, schedule),
    baseMap: createBaseMapService(scope),
    guidance: createTripGuidance(scope, { shift, trip, preferences }),
    counts: createCountsService(scope, trip),
    messages: createMessagesService(scope, shift, socket),
    photos: createPhotosService(scope),
    incidents: createIncidentsService(scope, { shift, trip, location }),
    emergency: createEmergencyService(scope, { shift, trip, location, socket, onOutboxChanged }),
  };
  return services;
}
