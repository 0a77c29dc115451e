import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TONES, type Tone } from '@/constants/theme';
import { useScreenChrome } from '@/context/screenChrome';
import { useAppTheme } from '@/context/theme';
import { useOverlayTop } from '@/hooks/useOverlayTop';

const TOAST_DURATION_MS = 6000;

interface ToastContent {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Called when the toast is tapped. A tap always dismisses it. */
  onPress?: () => void;
}

/** Shows a toast at the top of the screen, replacing the current one. */
export function presentToast(content: ToastContent): void {
  Toast.show({ type: 'default', props: content, visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility([content.title, content.detail].join(' '));
}

/** Tells the driver that an action failed because it could not be stored. `title` names the result. */
export function presentSaveFailure(title: string): void {
  const detail = 'Free up storage on this device, then try again.';
  presentToast({ icon: 'database-alert-outline', tone: 'error', title, detail });
}

const TOAST_CONFIG = { default: ({ props }: { props: ToastContent }) => <ToastCard {...props} /> };

/** Draws toasts under the top bar or the turn banner. Mounted once, by the shell. */
export function ToastLayer() {
  const overlayTop = useOverlayTop();
  const { sidebarWidth } = useScreenChrome();
  const insets = useSafeAreaInsets();
  return (
    // The library sets a very high z-index; this view confines it, so that SOS stays on top.
    <View
      collapsable={false}
      style={[styles.host, sidebarWidth > 0 && { left: insets.left, right: sidebarWidth }]}
    >
      <ToastManager
        useModal={false}
        showProgressBar={false}
        config={TOAST_CONFIG}
        topOffset={overlayTop}
      />
    </View>
  );
}

function ToastCard({ icon, title, detail, tone = 'primary', onPress }: ToastContent) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Animated.View entering={FadeInUp.duration(180)} style={styles.frame}>
      <PressTarget
        onPress={handlePress}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <View style={[styles.circle, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
        <View style={styles.text}>
          <AppText weight="bold">{title}</AppText>
          {detail !== undefined && <AppText numberOfLines={3}>{detail}</AppText>}
        </View>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </PressTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.large,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.24)',
  },
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  text: { flex: 1 },
});
