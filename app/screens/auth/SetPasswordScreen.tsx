import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ComponentProps } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { SetPasswordError } from '@/services/session/session';

import { PasswordField } from './PasswordField';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = z
  .object({
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
      .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword === values.repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'The passwords don’t match',
  });

const NOTICES: Record<SetPasswordError, ComponentProps<typeof Notice>> = {
  password_refused: {
    title: 'Choose a different password',
    detail: 'It can’t be your temporary password.',
  },
  offline: { title: 'Connect to save your password', tone: 'warning', icon: 'cloud-off-outline' },
};

export function SetPasswordScreen() {
  const { session } = useServices();
  const [saveError, setSaveError] = useState<SetPasswordError | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { newPassword: '', repeatedPassword: '' },
  });
  const { newPassword = '', repeatedPassword } = useWatch({ control });

  const submitForm = handleSubmit(async (values) => {
    setSaveError(await session.setPassword(values.newPassword));
  });
  const returnToSignIn = () => void session.signOut();
  useBackHandler(returnToSignIn);

  const intro = (
    <View style={styles.group}>
      <AppText variant="headline" role="heading" maxScale={1}>
        Choose your password
      </AppText>
      <AppText color="textSecondary">It replaces your temporary password.</AppText>
    </View>
  );
  return (
    <ScreenFrame
      title="Set password"
      onBack={returnToSignIn}
      intro={intro}
      contentStyle={styles.content}
    >
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label="Repeat password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.group}>
        <PasswordRule
          label={`At least ${MIN_PASSWORD_LENGTH} characters`}
          isMet={newPassword.length >= MIN_PASSWORD_LENGTH}
        />
        <PasswordRule
          label="Both entries match"
          isMet={newPassword !== '' && newPassword === repeatedPassword}
        />
      </View>
      {saveError && !formState.isSubmitting && <Notice {...NOTICES[saveError]} />}
      <Button
        label="Save password"
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
    </ScreenFrame>
  );
}

function PasswordRule({ label, isMet }: { label: string; isMet: boolean }) {
  const color = isMet ? 'success' : 'textSecondary';
  return (
    <View accessible aria-label={`${label}: ${isMet ? 'done' : 'not yet'}`} style={styles.rule}>
      <Icon name={isMet ? 'check-circle' : 'circle-outline'} size={20} color={color} />
      <AppText color={color}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_FORM_WIDTH, gap: SPACING.gutter },
  group: { gap: SPACING.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
