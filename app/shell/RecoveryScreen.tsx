import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenChromeProvider, useScreenChrome } from '@/context/screenChrome';

/** Replaces the screens after a render error. The services run outside React and are unaffected. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { hasSosButton } = useScreenChrome();
  const detail = hasSosButton
    ? 'Your shift is saved. Tracking continues, and SOS still works.'
    : 'Your work is saved on this device.';
  return (
    // The banners are left out, since they may be what failed to render.
    <ScreenChromeProvider banners={null} hasSosButton={hasSosButton}>
      <ScreenFrame
        title="Runcard"
        hasFooterBorder={false}
        footer={
          <Button label="Reload screen" icon="refresh" onPress={() => resetErrorBoundary()} />
        }
      >
        <EmptyState
          isProminent
          icon="wrench-outline"
          tone="warning"
          title="This screen stopped working"
          detail={detail}
        />
      </ScreenFrame>
    </ScreenChromeProvider>
  );
}
