import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING, type ColorName } from '@/constants/theme';

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** Text at the end of the row. */
  value?: string;
  /** Colors the whole row, on a red or dark surface. */
  color?: ColorName;
  iconColor?: ColorName;
  /** A chip or a control at the end of the row. */
  children?: ReactNode;
}

export function DetailRow({
  icon,
  label,
  detail,
  value,
  color,
  iconColor = color,
  children,
}: DetailRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText weight="semibold" color={color}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={color ?? 'textSecondary'}>
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color={color ?? 'textSecondary'} isNumeric>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
