import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ReportStateChip } from '@/app/screens/incident/ReportStateChip';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Tile } from '@/components/Tile';
import { INCIDENT_TYPES } from '@/constants/incidentTypes';
import { SPACING } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import type { IncidentReport } from '@/services/incidents/incidents';
import { formatCount } from '@/utils/text';
import { formatDay, formatTime } from '@/utils/time';

const UNTYPED_REPORT = { label: 'Incident', icon: 'alert-outline' } as const;

export function ReportsScreen() {
  const navigation = useNavigation();
  const reports = useStore(useDriverServices().incidents.store, (state) => state.reports);
  const footer = (
    <Button label="New report" icon="plus" onPress={() => navigation.navigate('IncidentReport')} />
  );
  return (
    <ScreenFrame title="Reports" footer={footer} hasFooterBorder={false}>
      {reports.length === 0 && (
        <View style={styles.empty}>
          <EmptyState
            icon="clipboard-alert-outline"
            title="No reports this shift"
            detail="Report a collision, an injury, a dispute or a hazard. It works offline too."
          />
        </View>
      )}
      {reports.map((report) => (
        <ReportTile
          key={report.id}
          report={report}
          onPress={() => navigation.navigate('IncidentReport', { reportId: report.id })}
        />
      ))}
    </ScreenFrame>
  );
}

function ReportTile({ report, onPress }: { report: IncidentReport; onPress(): void }) {
  const { scope } = useDriverServices();
  const { timezone } = useAgency();
  const { type, occurredAt, description, photos } = report.draft;
  const facts = [
    `${formatDay(occurredAt, scope.getNowMs(), timezone)}, ${formatTime(occurredAt, timezone)}`,
    ...(photos.length > 0 ? [formatCount(photos.length, 'photo')] : []),
  ];
  return (
    <Tile onPress={onPress} style={styles.tile}>
      <DetailRow {...(type ? INCIDENT_TYPES[type] : UNTYPED_REPORT)} detail={facts.join(' · ')}>
        <ReportStateChip report={report} />
      </DetailRow>
      {description !== '' && <AppText numberOfLines={2}>{description}</AppText>}
    </Tile>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  tile: { alignItems: 'stretch', gap: SPACING.sm, padding: 14 },
});
