import { useQuery } from '@tanstack/react-query';

import {
  requireData,
  toIdParams,
  type TypedClient,
  type Schemas,
} from '@/dev/dispatch/typedClient';

import { ActionButton, MessageForm, PanelCard } from '../parts';

interface MessagesCardProps {
  api: TypedClient;
  vehicle: Schemas['LiveVehicle'] | undefined;
}

export function MessagesCard({ api, vehicle }: MessagesCardProps) {
  return (
    <PanelCard title="Messages" icon="message-text-outline">
      {vehicle ? (
        <Thread api={api} {...vehicle} />
      ) : (
        <p className="secondary">A thread opens when a shift starts.</p>
      )}
    </PanelCard>
  );
}

function Thread({ api, shiftId, fleetNumber }: { api: TypedClient } & Schemas['LiveVehicle']) {
  const { data: messages = [] } = useQuery({
    queryKey: ['message', shiftId],
    queryFn: () => requireData(api.GET('/dispatch/messages', { params: { query: { shiftId } } })),
  });
  return (
    <>
      <ol className="thread">
        {messages.map(({ id, direction, body, state }) => (
          <li key={id} className={`row ${direction}`}>
            <p className="bubble">{body}</p>
            {direction === 'to_dispatch' && state === 'sent' ? (
              <ActionButton
                label="Mark read"
                onPress={() =>
                  requireData(api.POST('/dispatch/messages/{id}/read', toIdParams(id)))
                }
              />
            ) : (
              <span className="secondary">{state}</span>
            )}
          </li>
        ))}
      </ol>
      <MessageForm
        label={`Message bus ${fleetNumber}`}
        onSend={(body) => requireData(api.POST('/dispatch/messages', { body: { shiftId, body } }))}
      />
    </>
  );
}
