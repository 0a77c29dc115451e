import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactNode, type RefObject } from 'react';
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
import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ScreenFrameProps extends Partial<TopBarProps> {
  /** Drawn edge to edge directly under the top bar, such as a progress bar. */
  subheader?: ReactNode;
  /** Precedes `children`, or takes the left half of a phone in landscape. */
  intro?: ReactNode;
  /**
   * False when `children` is a list that scrolls itself. The content then has no padding, and an
   * `intro` always takes the left half.
   */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. A phone in landscape has room for only one of them. */
  footer?: ReactNode;
  hasFooterBorder?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A screen's safe areas, top bar (when `title` is given), banners, content and footer. */
export function ScreenFrame({
  title,
  subheader,
  intro,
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
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const isKeyboardVisible = useIsKeyboardVisible();
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = scrollRef ?? ownScrollRef;
  useFocusedFieldScroll(() => contentRef.current);

  const isFooterShown = Boolean(footer) && !(isShort && isKeyboardVisible);
  const isSplit = Boolean(intro) && (isShort || !isScrollable);
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const mainPadding = isSplit ? { paddingRight: insets.right } : sidePadding;

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so its window no longer resizes for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {title !== undefined && <TopBar title={title} {...topBarProps} />}
      {subheader}
      <StatusBanners />
      <View style={[styles.fill, styles.panes]}>
        {isSplit && (
          <View
            style={[
              styles.introPane,
              { paddingLeft: insets.left, paddingBottom: bottomInset, borderColor: colors.border },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.scrollContent]}
            >
              {intro}
            </ScrollView>
          </View>
        )}
        <View style={[styles.fill, { paddingBottom: bottomInset }]}>
          <View style={[styles.fill, mainPadding]}>
            {isScrollable ? (
              <ScrollView
                ref={contentRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
              >
                {!isSplit && intro}
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
            )}
          </View>
          {isFooterShown && (
            <View
              style={[
                mainPadding,
                hasFooterBorder && styles.footerBorder,
                { borderColor: colors.border },
              ]}
            >
              <View style={[styles.column, styles.footer, isShort && styles.shortFooter]}>
                {footer}
              </View>
            </View>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  introPane: { width: '48%', borderRightWidth: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
  footerBorder: { borderTopWidth: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  shortFooter: { paddingVertical: SPACING.sm },
});
