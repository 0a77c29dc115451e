import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';

export function StartupFailureScreen() {
  return (
    <ScreenFrame title="Runcard">
      <EmptyState
        isProminent
        icon="database-alert-outline"
        tone="error"
        title="Can’t open this device’s storage"
        detail="The app keeps trying. Free some space or restart the device, and use the radio to reach dispatch."
      />
    </ScreenFrame>
  );
}
