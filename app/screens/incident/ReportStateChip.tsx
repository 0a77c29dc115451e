import { useStore } from 'zustand';

import { StatusChip } from '@/components/StatusChip';
import { useDriverServices } from '@/context/services';
import { getReportState, type IncidentReport } from '@/services/incidents/incidents';

const CHIPS = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
  queued: { label: 'Queued', tone: 'warning', icon: 'clock-outline' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'alert-circle-outline' },
  uploaded: { label: 'Uploaded', tone: 'success', icon: 'check' },
} as const;

export function ReportStateChip({ report }: { report: IncidentReport }) {
  const { sync } = useDriverServices();
  const state = useStore(sync.store, (queue) => getReportState(report, queue));
  return <StatusChip {...CHIPS[state]} />;
}
