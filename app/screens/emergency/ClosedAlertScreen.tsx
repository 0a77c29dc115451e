import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getAlertPhase, type EmergencyAlert } from '@/services/emergency/emergency';

import { AlertDetailRows } from './AlertDetailRows';
import { ALERT_PRESENTATIONS } from './alertPresentation';
import { useLeaveAlert } from './useLeaveAlert';

/** The outcome of an alert that was cancelled or resolved. */
export function ClosedAlertScreen({ alert }: { alert: EmergencyAlert }) {
  const leaveButtonProps = useLeaveAlert();
  const isNight = useAppTheme().name === 'night';
  const phase = getAlertPhase(alert);
  useAnnouncement(ALERT_PRESENTATIONS[phase].title);
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Overrides the trip screen's style, which is still mounted underneath. */}
      <StatusBar style={isNight ? 'light' : 'dark'} />
      <ScreenFrame
        title="Emergency"
        intro={
          <EmptyState
            isProminent
            tone={phase === 'cancelling' ? 'warning' : 'success'}
            {...ALERT_PRESENTATIONS[phase]}
          />
        }
        footer={<Button {...leaveButtonProps} />}
      >
        <Card>
          <AlertDetailRows alert={alert} />
        </Card>
      </ScreenFrame>
    </View>
  );
}
