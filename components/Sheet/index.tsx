import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useScreenChrome } from '@/context/screenChrome';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export interface SheetProps {
  isOpen: boolean;
  /** Called after a drag, a tap on the backdrop or the close button, or Android's back button. */
  onClose(): void;
  title: string;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is drawn above the navigator and below SOS. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  // Otherwise the sheet would also cover a screen that a toast opens above its own.
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  );
}

function OpenSheet({ onClose, title, accessory, children }: Omit<SheetProps, 'isOpen'>) {
  const { colors } = useAppTheme();
  const { reservedTop, sidebarWidth } = useScreenChrome();
  const { topBarHeight } = useWindowLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  function closeSheet() {
    sheetRef.current?.close();
  }
  useBackHandler(closeSheet);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  const isInSidebar = sidebarWidth > 0;
  const frame = isInSidebar ? { top: 0, left: width - sidebarWidth } : { top: reservedTop };
  const sideMargin = isInSidebar ? 0 : Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);
  // A sheet that reaches the right edge stops under the top bar, so that SOS does not cover it.
  const minTop = insets.top + (sideMargin > topBarHeight ? SPACING.sm : topBarHeight);
  return (
    <View style={[styles.container, frame]}>
      <BottomSheet
        ref={sheetRef}
        onClose={onClose}
        enablePanDownToClose
        accessible={false}
        topInset={Math.max(0, minTop - frame.top)}
        backdropComponent={Backdrop}
        style={{ marginHorizontal: sideMargin }}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.gutter },
              isInSidebar && { marginRight: insets.right },
            ]}
          >
            <View style={styles.titleRow}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              {accessory}
              <IconButton icon="close" label="Close" onPress={closeSheet} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  handle: { width: 44, height: 5 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});
