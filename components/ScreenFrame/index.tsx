import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBanners } from '@/components/StatusBanners';
import { TopBar, type TopBarProps } from '@/components/TopBar';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ScreenFrameProps extends Partial<TopBarProps> {
  /** Drawn edge to edge directly under the top bar, such as a progress bar. */
  subheader?: ReactNode;
  /** False when `children` is a list that scrolls itself; the content then has no padding. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasFooterBorder?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's safe areas, top bar (when `title` is given), banners, content and footer. */
export function ScreenFrame({
  title,
  subheader,
  isScrollable = true,
  footer,
  hasFooterBorder = true,
  contentStyle,
  scrollRef,
  children,
  ...topBarProps
}: ScreenFrameProps) {
  const { colors } = useAppTheme();
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so its window no longer resizes for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        {title !== undefined && <TopBar title={title} {...topBarProps} />}
        {subheader}
        <StatusBanners />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={hasFooterBorder && [styles.footerBorder, { borderColor: colors.border }]}>
            <View style={[styles.column, styles.footer, isShort && styles.shortFooter]}>
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
  footerBorder: { borderTopWidth: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  shortFooter: { paddingVertical: SPACING.sm },
});
