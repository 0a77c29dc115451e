import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget, type PressTargetProps } from '@/components/PressTarget';
import { RADII, SPACING, TARGET_SIZES, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  gradient: { content: 'onPrimary' },
  outlined: { content: 'text', border: 'primary' },
  text: { content: 'primary' },
  danger: { content: 'onEmergency', fill: 'sos' },
  emergencyFilled: { content: 'emergency', fill: 'onEmergency' },
  emergencyOutlined: { content: 'onEmergency', border: 'onEmergency' },
  emergencyTonal: { content: 'onEmergency', fill: 'emergencyContainer' },
} satisfies Record<string, ButtonColors>;

function getButtonColors(variant: keyof typeof VARIANTS, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANTS[variant];
  return { content: 'textSecondary', fill: variant === 'text' ? undefined : 'surface' };
}

interface ButtonProps extends Omit<PressTargetProps, 'children' | 'disabled'> {
  label: string;
  /** The `emergency` variants are for the red screen. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 dp high with a smaller label, for an action inside a row or a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'gradient',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressProps
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { content, fill, border } = getButtonColors(variant, isDisabled);
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...pressProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && [styles.bordered, { borderColor: colors[border] }],
        style,
      ]}
    >
      {variant === 'gradient' && !isDisabled && <GradientFill />}
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={content} size={isCompact ? 20 : 24} />}
      <AppText
        variant={isCompact ? 'body' : 'subtitle'}
        weight={isCompact ? 'semibold' : 'bold'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  compact: { minHeight: TARGET_SIZES.minimum },
  bordered: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
