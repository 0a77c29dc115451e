import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { RADII, SPACING, TARGET_SIZES, TONES, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message, announced by screen readers when it appears unless it is neutral. */
export function Notice({
  title,
  detail,
  tone = 'error',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'neutral' ? null : title);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText weight="semibold" color={foreground}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={foreground}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <PressTarget onPress={action.onPress} style={styles.action}>
          <AppText weight="bold" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2, paddingVertical: 14 },
  action: {
    minHeight: TARGET_SIZES.minimum,
    minWidth: TARGET_SIZES.minimum,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
