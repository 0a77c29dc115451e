import { DetailRow } from '@/components/DetailRow';
import type { ColorName } from '@/constants/theme';
import { useAgency } from '@/context/services';
import type { EmergencyAlert } from '@/services/emergency/emergency';

import { getAlertDetails } from './alertPresentation';

export function AlertDetailRows({ alert, color }: { alert: EmergencyAlert; color?: ColorName }) {
  const { timezone, units } = useAgency();
  return getAlertDetails(alert, timezone, units).map((detail) => (
    <DetailRow key={detail.icon} {...detail} color={color} />
  ));
}
