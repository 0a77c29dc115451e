import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createTypedClient, requireData } from '@/dev/dispatch/typedClient';

import type { PreviewConfig } from '../../previewConfig';
import { PanelCard, Tag } from '../parts';
import { AlertList } from './AlertList';
import { AssignmentCard } from './AssignmentCard';
import { IncidentsCard } from './IncidentsCard';
import { LiveVehicleRow } from './LiveVehicleRow';
import { MessagesCard } from './MessagesCard';
import { OutOfServiceList } from './OutOfServiceList';
import { useDispatchSocket } from './useDispatchSocket';

/** A position's age grows without any event. */
const VEHICLES_POLL_INTERVAL_MS = 3000;

/** Plays dispatch through the public dispatch API and socket alone, as an agency's console would. */
export function DispatchColumn({ config }: { config: PreviewConfig }) {
  const [api] = useState(() => createTypedClient(config.serverUrl, config.dispatcherLogin));
  const isConnected = useDispatchSocket(api);
  const { timezone } = config.agency;
  const { data: vehicles = [] } = useQuery({
    queryKey: ['position'],
    queryFn: () => requireData(api.GET('/dispatch/vehicles')),
    refetchInterval: VEHICLES_POLL_INTERVAL_MS,
  });
  const [latestVehicle] = vehicles.toSorted((a, b) =>
    b.shiftStartedAt.localeCompare(a.shiftStartedAt),
  );

  return (
    <div className="column">
      <PanelCard
        title="Dispatch"
        icon="headset"
        accessory={
          isConnected ? (
            <Tag label="Live" tone="success" />
          ) : (
            <Tag label="Connecting" tone="warning" />
          )
        }
      >
        <AlertList api={api} timezone={timezone} />
        <OutOfServiceList api={api} />
        {vehicles.length === 0 && <p className="secondary">No vehicle is on a shift.</p>}
        {vehicles.map((vehicle) => (
          <LiveVehicleRow key={vehicle.shiftId} api={api} vehicle={vehicle} />
        ))}
      </PanelCard>
      <MessagesCard api={api} vehicle={latestVehicle} />
      <AssignmentCard api={api} timezone={timezone} />
      <IncidentsCard api={api} timezone={timezone} />
    </div>
  );
}
