import { useStore } from 'zustand';

import { formatTimeWithSeconds } from '@/utils/time';

import type { PreviewDevice } from './DeviceFrame';
import { PanelCard, SegmentedControl } from './parts';

const VISIBLE_OUTPUT_COUNT = 30;
const PREFIXES = { speech: '', haptic: 'Vibration: ', link: 'Opens: ' };

/** What the app said, vibrated or opened, newest first. */
export function OutputsCard({ device, timezone }: { device: PreviewDevice; timezone: string }) {
  const outputs = useStore(device.store, (state) => state.outputs);
  const isSpeakerOn = useStore(device.store, (state) => state.isSpeakerOn);
  const speakerSwitch = (
    <SegmentedControl
      label="Speaker"
      isLabelHidden
      options={{ off: 'Silent', on: 'Aloud' }}
      value={isSpeakerOn ? 'on' : 'off'}
      onChange={(setting) => device.controls.setSpeakerOn(setting === 'on')}
    />
  );
  return (
    <PanelCard title="Voice" icon="volume-high" accessory={speakerSwitch}>
      {outputs.length === 0 && (
        <p className="secondary">Spoken guidance appears here during a trip.</p>
      )}
      <ol className="log">
        {outputs
          .slice(-VISIBLE_OUTPUT_COUNT)
          .reverse()
          .map(({ kind, text, timestampMs }, index) => (
            <li
              key={outputs.length - index}
              className={kind === 'speech' ? undefined : 'secondary'}
            >
              <time className="secondary">{formatTimeWithSeconds(timestampMs, timezone)}</time>
              {PREFIXES[kind] + text}
            </li>
          ))}
      </ol>
    </PanelCard>
  );
}
