import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface CardProps extends ViewProps {
  borderColor?: ColorName;
}

export function Card({ borderColor = 'border', style, ...viewProps }: CardProps) {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors[borderColor] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14, borderWidth: 1, borderRadius: RADII.card },
});
