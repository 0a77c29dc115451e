import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING, TARGET_SIZES } from '@/constants/theme';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <SectionLabel>{title}</SectionLabel>
      {action && <Button variant="text" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZES.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { marginRight: -SPACING.md },
});
