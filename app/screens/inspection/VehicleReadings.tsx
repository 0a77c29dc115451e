import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Defect, Vehicle } from '@/api/types';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { TypingLockNotice } from '@/components/TypingLockNotice';
import { SPACING } from '@/constants/theme';
import type { InspectionDraft } from '@/database/documents';
import { formatCount } from '@/utils/text';

interface VehicleReadingsProps {
  control: Control<InspectionDraft>;
  energyKind: Vehicle['energyKind'];
  odometerUnit: string;
  /** The failed items of the vehicle's last inspection. */
  defects: Pick<Defect, 'label' | 'note'>[];
  isTypingLocked: boolean;
}

export function VehicleReadings(props: VehicleReadingsProps) {
  const { control, energyKind, odometerUnit, defects, isTypingLocked } = props;
  const fieldProps = {
    control,
    editable: !isTypingLocked,
    inputMode: 'numeric',
    // The number pad of iOS has no key that closes it unless one is asked for.
    returnKeyType: 'done',
  } as const;
  return (
    <View style={styles.section}>
      {defects.length > 0 && (
        <Notice
          tone="warning"
          icon="wrench-outline"
          title={`${formatCount(defects.length, 'defect')} at the last inspection`}
          detail={defects.map(({ label, note }) => (note ? `${label}: ${note}` : label)).join('\n')}
        />
      )}
      {isTypingLocked && <TypingLockNotice />}
      <View style={styles.row}>
        <FormTextField
          {...fieldProps}
          name="odometer"
          label="Odometer"
          suffix={odometerUnit}
          maxLength={9}
          style={styles.wideField}
        />
        <FormTextField
          {...fieldProps}
          name="energyPct"
          label={energyKind === 'electric' ? 'Charge' : 'Fuel'}
          suffix="%"
          maxLength={3}
          style={styles.field}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 3 },
  wideField: { flex: 4 },
});
