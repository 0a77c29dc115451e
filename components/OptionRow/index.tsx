import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Tile } from '@/components/Tile';
import { SPACING, TEXT_SCALES, TONES, type TextVariant, type Tone } from '@/constants/theme';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown while the option is selected, so that color is not the only signal. */
  icon?: IconName;
  tone?: Tone;
  textVariant?: TextVariant;
}

interface OptionRowProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few tiles of equal width. */
export function OptionRow<Value>({ label, options, value, onChange }: OptionRowProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ tone = 'primary', icon, textVariant, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? TONES[tone].foreground : 'text';
        return (
          <Tile
            key={option.label}
            aria-label={option.label}
            isSelected={isSelected}
            tone={tone}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {isSelected && icon && <Icon name={icon} size={20} color={color} />}
            <AppText
              variant={textVariant}
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxScale={textVariant ? 1 : TEXT_SCALES.large}
            >
              {option.label}
            </AppText>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.xs },
});
