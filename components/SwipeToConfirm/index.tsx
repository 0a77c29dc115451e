import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import SwipeButton from 'rn-swipe-button';

import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { FONT_FAMILIES, TARGET_SIZES, TEXT_SCALES, TEXT_VARIANTS } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

const THUMB_SIZE = TARGET_SIZES.button;

interface SwipeToConfirmProps {
  label: string;
  /** Must keep its identity between renders: the library drops a drag when its props change. */
  onConfirm(): void;
}

/** With a screen reader on, the library turns it into a button that a double tap activates. */
export const SwipeToConfirm = memo(function SwipeToConfirm({
  label,
  onConfirm,
}: SwipeToConfirmProps) {
  const { colors, textScale } = useAppTheme();
  return (
    <SwipeButton
      title={label}
      titleColor={colors.primary}
      titleFontSize={TEXT_VARIANTS.subtitle.fontSize * Math.min(textScale, TEXT_SCALES.large)}
      titleMaxFontScale={1}
      titleStyles={styles.title}
      height={THUMB_SIZE}
      containerStyles={styles.rail}
      railBackgroundColor={colors.primaryContainer}
      railBorderColor={colors.primaryContainer}
      railFillBackgroundColor={colors.accent}
      railFillBorderColor={colors.accent}
      railStyles={styles.fill}
      thumbIconComponent={Thumb}
      thumbIconStyles={styles.thumbFrame}
      shouldResetAfterSuccess
      onSwipeSuccess={onConfirm}
    />
  );
});

function Thumb() {
  return (
    <View style={styles.thumb}>
      <GradientFill />
      <Icon name="chevron-double-right" size={28} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { margin: 0, paddingVertical: 5, borderWidth: 0 },
  title: { fontFamily: FONT_FAMILIES.bold, paddingLeft: THUMB_SIZE / 2 },
  fill: { margin: 0, marginLeft: 5, maxWidth: '97%', borderWidth: 0 },
  thumbFrame: { borderWidth: 0, marginVertical: 0 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, alignItems: 'center', justifyContent: 'center' },
});
