import {
  requireData,
  toIdParams,
  type TypedClient,
  type Schemas,
} from '@/dev/dispatch/typedClient';

import { ActionButton, Tag } from '../parts';

/** A parked bus reports every 30 s. */
const SILENT_AFTER_S = 60;

const SHIFT_STATUS_LABELS = {
  pre_trip: 'Pre-trip inspection',
  active: 'Between trips',
  post_trip: 'Ending the shift',
  ended: 'Shift ended',
};

function describeWork({ trip, shiftStatus }: Schemas['LiveVehicle']): string {
  if (!trip) return SHIFT_STATUS_LABELS[shiftStatus];
  return trip.tripId ? `Route ${trip.routeShortName} to ${trip.headsign}` : 'Free run';
}

function formatDeviation(deviationS: number): string {
  return `${Math.abs(Math.round(deviationS))} s ${deviationS < 0 ? 'ahead' : 'behind'}`;
}

export function LiveVehicleRow({
  api,
  vehicle,
}: {
  api: TypedClient;
  vehicle: Schemas['LiveVehicle'];
}) {
  const { shiftId, fleetNumber, driverName, position, trip } = vehicle;
  return (
    <div className="entry">
      <div className="row">
        <div className="fill">
          <strong>
            Bus {fleetNumber} · {driverName}
          </strong>
          <p className="secondary">{describeWork(vehicle)}</p>
        </div>
        <ActionButton
          label="Close shift"
          variant="danger"
          onPress={() => requireData(api.POST('/dispatch/shifts/{id}/close', toIdParams(shiftId)))}
        />
      </div>
      <div className="row tags">
        {position ? (
          <Tag
            label={`Position ${position.ageS} s old`}
            tone={position.ageS > SILENT_AFTER_S ? 'warning' : 'success'}
          />
        ) : (
          <Tag label="No position" tone="warning" />
        )}
        {trip && <Tag label={`${trip.onBoard} on board`} tone="primary" />}
        {typeof trip?.deviationS === 'number' && (
          <Tag label={formatDeviation(trip.deviationS)} tone="info" />
        )}
      </div>
    </div>
  );
}
