import { useQuery } from '@tanstack/react-query';

import { requireData, toIdParams, type TypedClient } from '@/dev/dispatch/typedClient';
import { formatTime } from '@/utils/time';

import { PanelCard, Tag } from '../parts';

const VISIBLE_INCIDENT_COUNT = 5;
const PHOTO_RETRY_DELAY_MS = 2000;

export function IncidentsCard({ api, timezone }: { api: TypedClient; timezone: string }) {
  const { data: incidents = [] } = useQuery({
    queryKey: ['incident'],
    queryFn: () =>
      requireData(
        api.GET('/dispatch/incidents', { params: { query: { limit: VISIBLE_INCIDENT_COUNT } } }),
      ),
  });
  return (
    <PanelCard title="Incidents" icon="clipboard-alert-outline">
      {incidents.length === 0 && <p className="secondary">No report has been filed.</p>}
      {incidents.map(({ id, type, fleetNumber, occurredAt, description, photoIds }) => (
        <div key={id} className="entry">
          <div className="row">
            <strong className="fill">
              Bus {fleetNumber} · {formatTime(occurredAt, timezone)}
            </strong>
            <Tag label={type.replace('_', ' ')} tone="warning" />
          </div>
          <p>{description}</p>
          <div className="row tags">
            {photoIds.map((photoId) => (
              <IncidentPhoto key={photoId} api={api} photoId={photoId} />
            ))}
          </div>
        </div>
      ))}
    </PanelCard>
  );
}

/** A photo is uploaded apart from its report, so it may not have arrived yet. */
function IncidentPhoto({ api, photoId }: { api: TypedClient; photoId: string }) {
  const { data: photoUrl } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () =>
      URL.createObjectURL(
        await requireData(
          api.GET('/dispatch/photos/{id}', { ...toIdParams(photoId), parseAs: 'blob' }),
        ),
      ),
    staleTime: 'static',
    retry: true,
    retryDelay: PHOTO_RETRY_DELAY_MS,
  });
  if (!photoUrl) return <Tag label="Photo uploading" />;
  return (
    <a href={photoUrl} target="_blank" rel="noreferrer">
      <img src={photoUrl} alt="Incident" />
    </a>
  );
}
