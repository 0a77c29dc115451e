import { useStore } from 'zustand';

import type { PreviewDevice } from './DeviceFrame';
import { ActionButton, ActionSelect, PanelCard, SegmentedControl, Tag } from './parts';

const LOCATION_LABELS = {
  always: 'Always',
  foreground: 'In use',
  approximate: 'Coarse',
  denied: 'Denied',
  services_off: 'Off',
};
const PUSH_TYPES = ['message', 'assignment'] as const;

export function DeviceCard({ device: { controls, store } }: { device: PreviewDevice }) {
  const state = useStore(store);
  return (
    <PanelCard
      title="Device"
      icon="cellphone"
      accessory={
        state.isLocationUpdating ? (
          <Tag label="Collecting location" tone="primary" />
        ) : (
          <Tag label="Location idle" />
        )
      }
    >
      <SegmentedControl
        label="Network"
        options={{ online: 'Online', slow: 'Slow', offline: 'Offline' }}
        value={state.networkMode}
        onChange={controls.setNetworkMode}
      />
      <SegmentedControl
        label="GPS"
        options={{ good: 'Good', weak: 'Weak', none: 'No signal' }}
        value={state.gpsSignal}
        onChange={controls.setGpsSignal}
      />
      <SegmentedControl
        label="Location"
        options={LOCATION_LABELS}
        value={state.locationAccess}
        onChange={controls.setLocationAccess}
      />
      <SegmentedControl
        label="Camera"
        options={{ allowed: 'Allowed', refused: 'Refused' }}
        value={state.isCameraAllowed ? 'allowed' : 'refused'}
        onChange={(access) => controls.setCameraAllowed(access === 'allowed')}
      />
      <div className="row buttons">
        <ActionButton label="Restart" onPress={controls.restartApp} />
        {state.isAppClosed ? (
          <ActionButton label="Open app" variant="primary" onPress={controls.openApp} />
        ) : (
          <ActionButton label="Kill app" onPress={controls.killApp} />
        )}
        <ActionButton label="Reinstall" onPress={controls.reinstallApp} />
        <ActionSelect
          label="Push"
          optionLabels={PUSH_TYPES.map((type) => `New ${type}`)}
          onSelect={(index) => controls.emitPushNotification({ type: PUSH_TYPES[index]! })}
        />
      </div>
    </PanelCard>
  );
}
