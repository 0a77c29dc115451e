import type { Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'left' | 'right' | 'mode' | 'style' | 'ref'
> {
  label: string;
  /** Shows `label` as a placeholder instead of floating it above the text. */
  isLabelInline?: boolean;
  /** Shown under the field, which turns red. */
  errorText?: string;
  /** Turns the field red when the message is shown elsewhere. */
  isInvalid?: boolean;
  /** Shown under the field at the right, such as a character count. */
  hintText?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** A unit, such as "km". */
  suffix?: string;
  /** A button at the end of the field. */
  action?: { icon: IconName; label: string; onPress(): void };
  /** Set inside a `Card`, so that the floating label has the card's background. */
  isOnCard?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isLabelInline = false,
  errorText,
  isInvalid = false,
  hintText,
  leadingIcon,
  trailingIcon,
  suffix,
  action,
  isOnCard = false,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const { name, colors, textScale } = useAppTheme();
  const backgroundColor = isOnCard ? colors.card : colors.background;
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        label={isLabelInline ? undefined : label}
        placeholder={isLabelInline ? label : undefined}
        error={isInvalid || Boolean(errorText)}
        allowFontScaling={false}
        maxFontSizeMultiplier={1}
        // In landscape, Android would otherwise edit in a full-screen view that covers SOS.
        disableFullscreenUI
        keyboardAppearance={name === 'night' ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[
          { backgroundColor, fontSize: Math.round(TEXT_VARIANTS.bodyLarge.fontSize * textScale) },
          inputStyle,
        ]}
        left={leadingIcon && renderIcon(leadingIcon)}
        right={renderTrailingAdornment({ action, trailingIcon, suffix })}
        {...inputProps}
      />
      {Boolean(errorText || hintText) && (
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color="error"
            role={errorText ? 'alert' : undefined}
            style={styles.error}
          >
            {errorText}
          </AppText>
          <AppText variant="caption" color="textSecondary" isNumeric>
            {hintText}
          </AppText>
        </View>
      )}
    </View>
  );
}

// Paper recognizes an adornment by its element type, so these cannot be components.
function renderIcon(name: IconName, action?: TextFieldProps['action']) {
  return (
    <TextInput.Icon
      icon={() => <Icon name={name} color="textSecondary" />}
      accessibilityLabel={action?.label}
      aria-hidden={!action}
      disabled={!action}
      forceTextInputFocus={false}
      onPress={action?.onPress}
    />
  );
}

function renderTrailingAdornment({ action, trailingIcon, suffix }: Partial<TextFieldProps>) {
  if (action) return renderIcon(action.icon, action);
  if (trailingIcon) return renderIcon(trailingIcon);
  return suffix && <TextInput.Affix text={suffix} />;
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.input },
  footer: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  error: { flex: 1 },
});
