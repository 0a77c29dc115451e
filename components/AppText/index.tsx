import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

const TIGHT_TRACKING_MIN_FONT_SIZE = 22;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
  /** Caps the text size setting, for text inside a control of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align,
  isNumeric = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, textScale } = useAppTheme();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  return (
    <Text
      // `textScale` already includes the system's font scale.
      allowFontScaling={false}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize: Math.round(fontSize * scale),
          lineHeight: Math.round(lineHeight * scale),
          textAlign: align,
        },
        fontSize >= TIGHT_TRACKING_MIN_FONT_SIZE && styles.tight,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tight: { letterSpacing: -0.4 },
  numeric: { fontVariant: ['tabular-nums'] },
});
