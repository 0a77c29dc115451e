import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SectionLabel } from '@/components/SectionLabel';
import { INCIDENT_TYPES } from '@/constants/incidentTypes';
import type { IncidentReport } from '@/services/incidents/incidents';

import { OccurrenceCard } from './OccurrenceCard';
import { PhotoGrid } from './PhotoGrid';
import { ReportStateChip } from './ReportStateChip';

interface SubmittedReportProps {
  report: IncidentReport;
  onBack(): void;
}

export function SubmittedReport({ report, onBack }: SubmittedReportProps) {
  const { type, description, photos } = report.draft;
  return (
    <ScreenFrame title="Incident report" onBack={onBack}>
      <Card>
        <DetailRow {...INCIDENT_TYPES[type ?? 'other']}>
          <ReportStateChip report={report} />
        </DetailRow>
        <AppText variant="bodyLarge">{description}</AppText>
      </Card>
      <OccurrenceCard draft={report.draft} />
      {photos.length > 0 && <SectionLabel>Photos</SectionLabel>}
      <PhotoGrid photos={photos} />
    </ScreenFrame>
  );
}
