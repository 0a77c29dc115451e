import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TARGET_SIZES, TEXT_SCALES } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Trips', icon: 'routes' },
  { name: 'Messages', icon: 'message-text-outline' },
  { name: 'Reports', icon: 'clipboard-alert-outline' },
  { name: 'Settings', icon: 'cog-outline' },
];

type TabBarProps = BottomTabBarProps & { unreadMessageCount: number };

export function TabBar({ state, navigation, insets, unreadMessageCount }: TabBarProps) {
  const { colors } = useAppTheme();
  const { isShort } = useWindowLayout();
  const focusedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[styles.tabs, isShort && styles.shortTabs]}>
        {TABS.map(({ name, icon }) => {
          const isFocused = name === focusedName;
          const color = isFocused ? 'primary' : 'textSecondary';
          const badgeCount = name === 'Messages' ? unreadMessageCount : 0;
          return (
            <PressTarget
              key={name}
              role="tab"
              aria-selected={isFocused}
              aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                isShort && styles.shortTab,
                isFocused && {
                  backgroundColor: colors.primaryContainer,
                  borderColor: colors.primary,
                },
              ]}
            >
              <CountBadge count={badgeCount}>
                <Icon name={icon} color={color} />
              </CountBadge>
              <AppText variant="small" color={color} numberOfLines={1} maxScale={TEXT_SCALES.large}>
                {name}
              </AppText>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  shortTabs: { paddingVertical: SPACING.xs },
  tab: {
    flex: 1,
    minHeight: TARGET_SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  shortTab: { minHeight: TARGET_SIZES.minimum, flexDirection: 'row', gap: SPACING.gutter },
});
