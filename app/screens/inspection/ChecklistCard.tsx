import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OptionRow, type Option } from '@/components/OptionRow';
import { StatusChip } from '@/components/StatusChip';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import type { InspectionAnswer } from '@/database/documents';

import { FailureDetails, type FailureDetailsProps } from './FailureDetails';

const RESULT_OPTIONS: Option<InspectionAnswer['result']>[] = [
  { value: 'pass', label: 'Pass', icon: 'check', tone: 'success' },
  { value: 'fail', label: 'Fail', icon: 'close', tone: 'error' },
  { value: 'na', label: 'N/A', icon: 'minus', tone: 'neutral' },
];

export function ChecklistCard(props: FailureDetailsProps) {
  const { item, control } = props;
  const { field } = useController({ control, name: `answers.${item.id}.result` });
  const criticalLabel = useAppTheme().textScale > 1 ? 'Critical' : 'Safety critical';
  const hasFailed = field.value === 'fail';
  return (
    <Card borderColor={hasFailed ? 'error' : 'border'} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="subtitle" style={styles.label}>
          {item.label}
        </AppText>
        {item.critical && <StatusChip label={criticalLabel} icon="shield-alert-outline" />}
      </View>
      <OptionRow
        label={item.label}
        options={RESULT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {hasFailed && <FailureDetails {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  label: { flex: 1 },
});
