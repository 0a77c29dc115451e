import type { IconName } from '@/components/Icon';
import type { AlertPhase, EmergencyAlert } from '@/services/emergency/emergency';
import { formatTimeWithSeconds } from '@/utils/time';
import { METERS_PER_FOOT, type Units } from '@/utils/units';

export const ALERT_PRESENTATIONS: Record<
  AlertPhase,
  { icon: IconName; title: string; detail: string }
> = {
  sending: {
    icon: 'access-point',
    title: 'Sending alert…',
    detail: 'Dispatch does not have it yet.',
  },
  not_delivered: {
    icon: 'radio-handheld',
    title: 'Not delivered — call dispatch by radio',
    detail: 'The app keeps trying.',
  },
  delivered: {
    icon: 'alarm-light',
    title: 'Alert sent to dispatch',
    detail: 'Your position keeps updating.',
  },
  cancelling: {
    icon: 'cloud-sync-outline',
    title: 'Cancelling alert…',
    detail: 'Dispatch does not know yet. The app keeps trying; tell them by radio if you can.',
  },
  cancelled: {
    icon: 'alarm-light-off-outline',
    title: 'Alert cancelled',
    detail: 'Dispatch knows that you cancelled it.',
  },
  resolved: {
    icon: 'check-circle-outline',
    title: 'Alert resolved',
    detail: 'Dispatch closed it. Use SOS again if you still need help.',
  },
};

export interface AlertDetail {
  icon: IconName;
  label: string;
  value?: string;
}

function getPositionDetail({ record, nearStopName }: EmergencyAlert, units: Units): AlertDetail {
  if (record.accuracyM === null) return { icon: 'map-marker-off', label: 'No GPS position' };
  const label = nearStopName ? `Near ${nearStopName}` : 'Position attached';
  const accuracy =
    units === 'metric'
      ? `${Math.round(record.accuracyM)} m`
      : `${Math.round(record.accuracyM / METERS_PER_FOOT)} ft`;
  return { icon: 'map-marker', label, value: `±${accuracy}` };
}

/** Lists what has happened to the alert so far, oldest first. */
export function getAlertDetails(
  alert: EmergencyAlert,
  timeZone: string,
  units: Units,
): AlertDetail[] {
  const { record, serverState, isSaved, attemptCount } = alert;
  const details: AlertDetail[] = [];
  function addEvent(icon: IconName, label: string, instant: string | null | undefined) {
    if (instant) details.push({ icon, label, value: formatTimeWithSeconds(instant, timeZone) });
  }

  if (serverState) addEvent('check-circle', 'Delivered', serverState.receivedAt);
  else if (isSaved) addEvent('content-save-check', 'Saved on this device', record.raisedAt);
  else addEvent('content-save-alert', 'Not saved — keep the app open', record.raisedAt);
  addEvent('account-check', 'Seen by dispatch', serverState?.acknowledgedAt);
  addEvent('close-circle', 'Cancelled by you', record.cancelledAt);
  addEvent('check-all', 'Resolved', serverState?.resolvedAt);
  if (alert.isUnsent && attemptCount > 1) {
    details.push({ icon: 'sync', label: 'Sending again', value: `attempt ${attemptCount}` });
  }
  return [...details, getPositionDetail(alert, units)];
}
