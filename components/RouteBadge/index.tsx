import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { COLORS, RADII, TEXT_SCALES } from '@/constants/theme';
import { getReadableTextColor } from '@/utils/color';
import { abbreviateRouteName } from '@/utils/routeName';

const MAX_LARGE_TEXT_LENGTH = 3;

interface RouteBadgeProps {
  shortName: string;
  /** The route's color, `#RRGGBB`. */
  color: string;
  /** Gray, for a trip that is over. */
  isMuted?: boolean;
}

export function RouteBadge({ shortName, color, isMuted = false }: RouteBadgeProps) {
  const label = abbreviateRouteName(shortName);
  const backgroundColor = isMuted ? COLORS.day.textPassed : color;
  return (
    <View accessible aria-label={`Route ${shortName}`} style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant={label.length > MAX_LARGE_TEXT_LENGTH ? 'small' : 'subtitle'}
        weight="bold"
        numberOfLines={1}
        maxScale={TEXT_SCALES.large}
        style={{ color: getReadableTextColor(backgroundColor) }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    maxWidth: 84,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.input,
  },
});
