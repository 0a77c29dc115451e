import { useStore } from 'zustand';

import { useDriverServices, usePlatform } from '@/context/services';
import { isAlertOpen } from '@/services/emergency/emergency';

import { ClosedAlertScreen } from './ClosedAlertScreen';
import { EmergencyScreen } from './EmergencyScreen';
import { SosControl } from './SosControl';

/** The alert's screens and the SOS button. They need no navigator, so they outlive a failed one. */
export function EmergencyLayer({ hasSosButton }: { hasSosButton: boolean }) {
  const { emergency } = useDriverServices();
  const { haptics } = usePlatform();
  const { alert, isMinimized } = useStore(emergency.store);
  const isOpen = alert !== null && isAlertOpen(alert);

  if (isOpen && !isMinimized) return <EmergencyScreen alert={alert} />;
  return (
    <>
      {alert && !isMinimized && <ClosedAlertScreen alert={alert} />}
      {hasSosButton && (
        <SosControl
          haptics={haptics}
          isAlertOpen={isOpen}
          onTrigger={() => void emergency.raiseAlert()}
        />
      )}
    </>
  );
}
