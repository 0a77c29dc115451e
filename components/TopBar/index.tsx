import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SPACING, TARGET_SIZES, TEXT_SCALES } from '@/constants/theme';
import { useScreenChrome } from '@/context/screenChrome';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const BUTTON_SLOT_WIDTH = TARGET_SIZES.minimum + SPACING.sm;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Shows the back arrow. */
  onBack?: () => void;
  /** An icon button at the right, on screens without SOS. */
  action?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, action }: TopBarProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { hasSosButton } = useScreenChrome();
  const { sosFrame, topBarHeight, isTablet } = useWindowLayout();
  const sideWidth = hasSosButton ? sosFrame.width + sosFrame.right + SPACING.xs : BUTTON_SLOT_WIDTH;
  return (
    <View
      style={[
        styles.bar,
        {
          height: topBarHeight,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          borderColor: colors.border,
        },
      ]}
    >
      {/* Matches the right side to center the title, and shrinks when the title needs the room. */}
      <View style={[styles.leading, { width: sideWidth }, onBack && styles.buttonSlot]}>
        {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        <AppText
          variant="subtitle"
          role="heading"
          align="center"
          numberOfLines={1}
          maxScale={TEXT_SCALES.large}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxScale={isTablet ? TEXT_SCALES.large : 1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.trailing, { width: sideWidth }]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  leading: { flexShrink: 100_000, minWidth: SPACING.gutter, paddingLeft: SPACING.sm },
  buttonSlot: { minWidth: BUTTON_SLOT_WIDTH },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', paddingRight: SPACING.sm },
});
