import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING, TONES, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

const ROOMY_MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the driver can do next. */
  detail?: string;
  tone?: Tone;
  /** The large form, for the head of a screen that explains one thing. */
  isProminent?: boolean;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

/** An icon in a circle above a centered message: empty lists, load errors and blocking states. */
export function EmptyState({
  icon,
  title,
  detail,
  tone = 'primary',
  isProminent = false,
  action,
}: EmptyStateProps) {
  const { colors } = useAppTheme();
  const isRoomy = useWindowDimensions().height >= ROOMY_MIN_WINDOW_HEIGHT;
  const { foreground, background } = TONES[tone];
  const diameter = isProminent && isRoomy ? 112 : 72;
  return (
    <View style={[styles.container, !isRoomy && styles.short]}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={diameter / 2} color={foreground} />
      </View>
      <AppText
        variant={isProminent ? 'headline' : 'title'}
        role="heading"
        align="center"
        maxScale={isProminent ? 1 : undefined}
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant={isProminent ? 'bodyLarge' : 'body'} color="textSecondary" align="center">
          {detail}
        </AppText>
      )}
      {action && <Button variant="outlined" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  short: { paddingTop: SPACING.gutter, paddingBottom: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: 56,
  },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
