import sharp from 'sharp';

import type { ApiResult } from '@/api/http';
import type { InspectionDraft } from '@/database/documents';
import type { InProcessServer } from '@/dev/stack/inProcessServer';
import type { DriverServices } from '@/services/driverServices';
import type { InspectionKind } from '@/services/inspections/inspections';
import { completeDownloads } from '@/services/serverEvents';
import type { Credentials } from '@/services/session/session';
import type { Fix } from '@/services/tracking/fix';
import { getBearingAt, getPointAt } from '@/utils/geometry';

import { createFakeDevice } from './fakeDevice';
import { createFaultyNetwork } from './faultyNetwork';

const BLOCK_ID = '12A';
const SPEED_MPS = 10;
const DEPOT_FIX = { lat: 51.1, lon: -106.6, accuracyM: 5, speedMps: SPEED_MPS, bearing: 90 };

function requireOk<Data>(result: ApiResult<Data>): Data {
  if (!result.isOk) throw new Error(`Request failed: ${JSON.stringify(result.failure)}`);
  return result.data;
}

export type TestTerminal = Awaited<ReturnType<typeof createTestTerminal>>;

/** The app's real services on a fake device, signed in to `server` as a new driver. */
export async function createTestTerminal(server: InProcessServer) {
  const network = createFaultyNetwork(server.url);
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const device = await createFakeDevice(
    network.transport,
    new Uint8Array(await image.jpeg().toBuffer()),
  );
  const [driver, vehicleId] = await Promise.all([server.createDriver(), server.createVehicle()]);
  let app = await device.startApp();

  function getServices(): DriverServices {
    const { driverServices } = app.store.getState();
    if (!driverServices) throw new Error('No driver is signed in.');
    return driverServices;
  }

  async function signIn({ employeeId, password }: Credentials) {
    const error = await app.session.signIn({ employeeId, password });
    await app.waitUntilSettled();
    return error;
  }

  await signIn(driver);
  const { api } = getServices().scope;
  const vehicle = requireOk(await api.getVehicles()).find(({ id }) => id === vehicleId);
  const block = requireOk(await api.getBlocks()).findLast(({ id }) => id === BLOCK_ID);
  if (!vehicle || !block) throw new Error(`The agency lacks the vehicle or block ${BLOCK_ID}.`);
  const items = requireOk(await api.getChecklists()).filter(
    (item) => item.vehicleTypeId === vehicle.typeId,
  );

  /** Passes every item except the one whose label contains `failedLabel`. */
  function submitInspection(kind: InspectionKind, failedLabel?: string) {
    const answers: InspectionDraft['answers'] = {};
    for (const { id, label } of items) {
      const hasFailed = failedLabel !== undefined && label.includes(failedLabel);
      answers[id] = { result: hasFailed ? 'fail' : 'pass', note: 'Worn', photos: [] };
    }
    const draft = { odometer: '184,220', energyPct: '86', answers };
    return getServices().inspections.submitInspection(kind, draft, items);
  }

  async function startShift() {
    const result = await getServices().shift.startShift(vehicle!, block!);
    await completeDownloads(getServices());
    return result;
  }

  /** Advances the device's clock by a second for each fix, and returns the fixes. */
  function createFixes(count: number, getFields: (index: number) => Partial<Fix> = () => ({})) {
    const startMs = device.getNowMs();
    device.state.clockOffsetMs += count * 1000;
    return Array.from({ length: count }, (_unused, index) => ({
      ...DEPOT_FIX,
      timestampMs: startMs + (index + 1) * 1000,
      ...getFields(index),
    }));
  }

  return {
    device,
    network,
    driver,
    vehicle,
    block,
    signIn,
    startShift,
    submitInspection,
    createFixes,
    getServices,
    getApp: () => app,
    getShiftId: () => getServices().shift.getShift()?.id,

    async restartApp() {
      app = await device.startApp();
    },

    /** Starts a shift, passes the inspection and starts the block's first trip. */
    async startFirstTrip() {
      await startShift();
      await submitInspection('pre');
      const { schedule, trip } = getServices();
      return trip.startTrip(schedule.store.getState().trips[0]?.id ?? 'missing');
    },

    /** Returns a fix a second for driving `distanceM` further along the running trip. */
    createTripFixes(distanceM: number): Fix[] {
      const { run, tracker } = getServices().trip.store.getState();
      return createFixes(Math.ceil(distanceM / SPEED_MPS), (index) => {
        if (!run?.route || !tracker) return {};
        const alongM = tracker.distanceAlongM + index * SPEED_MPS;
        const [lat, lon] = getPointAt(run.route.path, alongM);
        return { lat, lon, bearing: getBearingAt(run.route.path, alongM) };
      });
    },

    async fileReport(photoCount: number) {
      const { incidents, photos } = getServices();
      const report = incidents.createReport();
      if (!report) throw new Error('No shift is open.');
      const picked = await photos.pickPhotos(report.shiftId, 'gallery', photoCount);
      await incidents.submitReport({
        ...report,
        draft: {
          ...report.draft,
          type: 'road_hazard',
          description: 'A fallen branch blocks the curb lane.',
          photos: picked.status === 'added' ? picked.photos : [],
        },
      });
      return report.id;
    },

    setOffline() {
      network.setOutage('drop_request');
      device.reportNetwork(false);
    },

    setOnline() {
      network.setOutage('none');
      device.reportNetwork(true);
    },

    countUnsentRows: () =>
      device.disk.countRows('outbox') + device.disk.countRows('position_samples'),
  };
}
