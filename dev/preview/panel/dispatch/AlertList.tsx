import { useQuery } from '@tanstack/react-query';

import { requireData, toIdParams, type TypedClient } from '@/dev/dispatch/typedClient';
import { formatTimeWithSeconds } from '@/utils/time';

import { ActionButton } from '../parts';

export function AlertList({ api, timezone }: { api: TypedClient; timezone: string }) {
  const { data: alerts = [] } = useQuery({
    queryKey: ['alert'],
    queryFn: () =>
      requireData(api.GET('/dispatch/alerts', { params: { query: { state: 'open' } } })),
  });
  return alerts.map(({ id, status, fleetNumber, driverName, lat, lon, receivedAt }) => (
    <div key={id} className="readout emergency" role="alert">
      <strong>
        SOS from bus {fleetNumber} · {driverName}
      </strong>
      <span>
        {formatTimeWithSeconds(receivedAt, timezone)} ·{' '}
        {lat === null ? 'No position' : `${lat.toFixed(5)}, ${lon?.toFixed(5)}`} · {status}
      </span>
      <div className="row buttons">
        {status === 'raised' && (
          <ActionButton
            label="Acknowledge"
            onPress={() =>
              requireData(api.POST('/dispatch/alerts/{id}/acknowledge', toIdParams(id)))
            }
          />
        )}
        <ActionButton
          label="Resolve"
          onPress={() => requireData(api.POST('/dispatch/alerts/{id}/resolve', toIdParams(id)))}
        />
      </div>
    </div>
  ));
}
