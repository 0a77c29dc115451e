import { useStore } from 'zustand';

import { formatTimeWithSeconds, MINUTE_MS } from '@/utils/time';

import { getBusPose, getLeg, isOnExcursion, type Bus } from '../bus/busMotion';
import type { Line } from '../bus/busSimulator';
import { isOffRoute } from '../bus/excursions';
import type { PreviewDevice } from './DeviceFrame';
import { ActionButton, ActionSelect, PanelCard, SegmentedControl, Tag } from './parts';

const SPEED_LABELS = { '1': '1×', '2': '2×', '5': '5×', '20': '20×' };
const KPH_PER_MPS = 3.6;

function describePosition(bus: Bus, line: Line | null): string {
  if (!line) return 'Loading the timetable…';
  const { route, stopNames } = line;
  if (isOffRoute(route, getBusPose(route, bus).point)) return 'Off the route';
  if (bus.distanceFromStopM === 0) return `At ${stopNames[bus.lastStopIndex]}`;
  return `To ${stopNames[getLeg(route, bus).toStopIndex]}`;
}

export function BusCard({ device, timezone }: { device: PreviewDevice; timezone: string }) {
  const { controls } = device;
  const { bus, playback, speedFactor, tunnelExitAtMs, lineId } = useStore(device.store);
  const currentLine = device.getLine();
  // The bus moves onto a new line with its next fix.
  const line = currentLine?.id === lineId ? currentLine : null;
  const stopNames = line?.stopNames ?? [];
  const nowMs = controls.getNowMs();
  const isPlaying = playback === 'playing';

  function startDriving() {
    // Nobody wants to watch a layover: the bus leaves its first stop on time.
    if (bus.lastStopIndex === 0 && bus.distanceFromStopM === 0) controls.skipToDeparture();
    controls.play();
  }

  return (
    <PanelCard
      title="Bus"
      icon="bus"
      accessory={<Tag label={formatTimeWithSeconds(nowMs, timezone)} />}
    >
      <div className="readout">
        <div className="row">
          <strong className="fill">{describePosition(bus, line)}</strong>
          {nowMs < tunnelExitAtMs && <Tag label="In a tunnel" tone="warning" />}
          {bus.excursion && !isOnExcursion(bus) && <Tag label="Wrong way ahead" tone="warning" />}
          <span>{isPlaying ? Math.round(bus.speedMps * KPH_PER_MPS) : 0} km/h</span>
        </div>
        <progress
          aria-label="Stops served"
          value={bus.lastStopIndex}
          max={Math.max(1, stopNames.length - 1)}
        />
      </div>
      <div className="grid">
        <ActionButton
          variant="primary"
          label={isPlaying ? 'Pause' : 'Drive'}
          icon={isPlaying ? 'pause' : 'play'}
          onPress={isPlaying ? controls.pause : startDriving}
        />
        <div className="double">
          <SegmentedControl
            label="Speed"
            isLabelHidden
            options={SPEED_LABELS}
            value={String(speedFactor) as keyof typeof SPEED_LABELS}
            onChange={(factor) => controls.setSpeedFactor(Number(factor))}
          />
        </div>
        <ActionButton
          label="Next stop"
          icon="skip-next"
          onPress={() =>
            controls.driveToStop(Math.min(bus.lastStopIndex + 1, stopNames.length - 1))
          }
        />
        <ActionSelect
          label="Jump to"
          optionLabels={stopNames.map((name, index) => `${index + 1}. ${name}`)}
          onSelect={controls.jumpToStop}
        />
        <ActionButton
          label="Wait 5 min"
          icon="clock-fast"
          onPress={() => controls.advanceClock(5 * MINUTE_MS)}
        />
        <ActionButton
          label="Miss a turn"
          icon="sign-direction-remove"
          onPress={controls.missTurn}
        />
        <ActionButton label="Detour" icon="map-marker-path" onPress={controls.takeDetour} />
        <ActionButton label="Tunnel" icon="tunnel-outline" onPress={controls.enterTunnel} />
      </div>
    </PanelCard>
  );
}
