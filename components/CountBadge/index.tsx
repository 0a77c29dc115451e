import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/context/theme';

const MAX_DISPLAYED_COUNT = 9;

/** Puts `count` on the corner of an icon, unless it is 0. The control's label states the count. */
export function CountBadge({ count, children }: { count: number; children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View>
      {children}
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.sos }]}>
          <AppText variant="small" weight="bold" color="onEmergency" maxScale={1}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -14,
    width: 22,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
