import { useQuery } from '@tanstack/react-query';

import { requireData, toIdParams, type TypedClient } from '@/dev/dispatch/typedClient';

import { ActionButton } from '../parts';

export function OutOfServiceList({ api }: { api: TypedClient }) {
  const { data: vehicles = [] } = useQuery({
    queryKey: ['vehicle_status'],
    queryFn: () => requireData(api.GET('/vehicles')),
  });
  return vehicles
    .filter(({ status }) => status === 'out_of_service')
    .map(({ id, fleetNumber, defects }) => (
      <div key={id} className="row entry warning">
        <div className="fill">
          <strong>Bus {fleetNumber} is out of service</strong>
          <p>{defects.map(({ label }) => label).join(', ')}</p>
        </div>
        <ActionButton
          label="Clear"
          onPress={() => requireData(api.POST('/dispatch/vehicles/{id}/clear', toIdParams(id)))}
        />
      </div>
    ));
}
