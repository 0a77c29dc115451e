import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';

/** A masked form field with a button that reveals it. */
export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      // Devices are shared between drivers, so no password manager may store or offer a password.
      autoComplete="off"
      secureTextEntry={!isRevealed}
      action={{
        icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
        label: isRevealed ? 'Hide' : 'Show',
        onPress: () => setIsRevealed(!isRevealed),
      }}
      {...fieldProps}
    />
  );
}
