import { useState } from 'react';

import type { RootScreenProps } from '@/app/routes';
import { useDriverServices } from '@/context/services';

import { IncidentForm } from './IncidentForm';
import { SubmittedReport } from './SubmittedReport';

export function IncidentReportScreen({ navigation, route }: RootScreenProps<'IncidentReport'>) {
  const { incidents } = useDriverServices();
  const [stored] = useState(() =>
    incidents.store.getState().reports.find(({ id }) => id === route.params?.reportId),
  );
  const [report] = useState(() => stored ?? incidents.createReport());
  if (!report) return null;
  if (report.isSubmitted) return <SubmittedReport report={report} onBack={navigation.goBack} />;
  return <IncidentForm report={report} onClose={navigation.goBack} />;
}
