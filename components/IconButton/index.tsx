import { StyleSheet } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget, type PressTargetProps } from '@/components/PressTarget';
import { FLOATING_SHADOW, RADII, TARGET_SIZES, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface IconButtonProps extends Omit<PressTargetProps, 'children' | 'disabled'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `floating` is for a control over the map. */
  variant?: 'plain' | 'outlined' | 'gradient' | 'floating';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'gradient' ? 'onPrimary' : 'text',
  size = TARGET_SIZES.minimum,
  isDisabled = false,
  style,
  ...pressProps
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <PressTarget
      aria-label={label}
      disabled={isDisabled}
      {...pressProps}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'outlined' && [styles.outlined, { borderColor: colors.primary }],
        variant === 'gradient' && [styles.clipped, { backgroundColor: colors.surface }],
        variant === 'floating' && [styles.floating, { backgroundColor: colors.card }],
        style,
      ]}
    >
      {variant === 'gradient' && !isDisabled && <GradientFill />}
      <Icon name={icon} color={isDisabled ? 'textPassed' : color} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  outlined: { borderWidth: 1.5 },
  clipped: { overflow: 'hidden' },
  floating: { boxShadow: FLOATING_SHADOW },
});
