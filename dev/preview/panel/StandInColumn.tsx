import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

import type { StandInMode, StandInStatus } from '@/dev/standInServer/standInState';

import { MessageForm, PanelCard, SegmentedControl, useAction } from './parts';

const POLL_INTERVAL_MS = 1000;

/** The switches of the stand-in server, which has no dispatch API. */
export function StandInColumn({ serverUrl }: { serverUrl: string }) {
  const controlUrl = `${serverUrl}/stand-in`;
  const { mutate } = useAction();
  const { data: status } = useQuery({
    queryKey: ['standIn'],
    queryFn: async () => (await axios.get<StandInStatus>(controlUrl)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const setMode = (mode: StandInMode) => mutate(() => axios.put(controlUrl, { mode }));

  return (
    <div className="column">
      <PanelCard title="Stand-in server" icon="server">
        <SegmentedControl<StandInMode>
          label="Responds"
          options={{ normal: 'Normally', slow: 'Slowly', unreachable: 'Never' }}
          value={status?.mode}
          onChange={setMode}
        />
        <SegmentedControl<StandInMode>
          label="Refuses"
          options={{ unauthorized: '401', forbidden: '403', failing: '500' }}
          value={status?.mode}
          onChange={setMode}
        />
        <MessageForm
          label="Message from dispatch"
          onSend={(body) => axios.post(`${controlUrl}/messages`, { body })}
        />
      </PanelCard>
      <PanelCard title="Received" icon="tray-arrow-down">
        {Object.keys(status?.recordCounts ?? {}).length === 0 && (
          <p className="secondary">Nothing uploaded yet.</p>
        )}
        {Object.entries(status?.recordCounts ?? {}).map(([type, count]) => (
          <div key={type} className="row">
            <span className="fill">{type}</span>
            <strong>{count}</strong>
          </div>
        ))}
      </PanelCard>
    </div>
  );
}
