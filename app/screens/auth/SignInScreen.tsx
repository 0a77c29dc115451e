import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { SignInError, SignOutReason } from '@/services/session/session';

import { PasswordField } from './PasswordField';

const signInSchema = z.object({
  employeeId: z.string().trim().min(1, 'Enter your employee ID'),
  password: z.string().min(1, 'Enter your password'),
  agencyCode: z.string().trim(),
});

const NOTICES: Record<SignInError | SignOutReason, ComponentProps<typeof Notice>> = {
  wrong_credentials: { title: 'Wrong credentials' },
  account_disabled: {
    title: 'Account disabled',
    detail: 'Ask your agency to enable it. Unsent work stays on this device.',
    icon: 'account-cancel-outline',
  },
  offline: { title: 'Connect to sign in', tone: 'warning', icon: 'cloud-off-outline' },
  too_many_attempts: {
    title: 'Too many attempts',
    detail: 'Wait a few minutes, then try again.',
    tone: 'warning',
    icon: 'timer-sand',
  },
  agency_code_required: {
    title: 'Enter your agency code',
    detail: 'More than one agency uses this ID. Your supervisor has the code.',
    tone: 'info',
    icon: 'office-building-outline',
  },
  not_a_driver: {
    title: 'This app is for drivers',
    detail: 'Use the dispatch console with this account.',
  },
  session_expired: {
    title: 'Sign in again to continue',
    detail: 'Unsent work stays on this device.',
    tone: 'info',
    icon: 'information-outline',
  },
};

export function SignInScreen() {
  const { session, preferences } = useServices();
  const { isShort } = useWindowLayout();
  const signOutReason = useStore(session.store, (state) =>
    state.status === 'signed_out' ? state.reason : null,
  );
  const savedAgencyCode = useStore(preferences.store, (state) => state.agencyCode);
  const [hasAgencyCodeField, setHasAgencyCodeField] = useState(savedAgencyCode !== null);
  const [signInError, setSignInError] = useState<SignInError | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { employeeId: '', password: '', agencyCode: savedAgencyCode ?? '' },
  });

  const submitForm = handleSubmit(async ({ agencyCode, ...credentials }) => {
    const error = await session.signIn({ ...credentials, agencyCode: agencyCode || undefined });
    setSignInError(error);
    if (error === 'agency_code_required') setHasAgencyCodeField(true);
    if (error === null) await preferences.updatePreferences({ agencyCode: agencyCode || null });
  });

  const noticeKind = formState.isSubmitting ? null : (signInError ?? signOutReason);
  return (
    <ScreenFrame contentStyle={styles.content}>
      <View style={[styles.brand, isShort && styles.shortBrand]}>
        <Logo size={isShort ? 56 : 88} />
        <View style={styles.brandText}>
          <AppText variant="hero" role="heading" align={isShort ? 'left' : 'center'}>
            Runcard
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" align="center">
            Sign in to start your shift
          </AppText>
        </View>
      </View>
      <FormTextField
        control={control}
        name="employeeId"
        label="Employee ID"
        trailingIcon="card-account-details-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isInvalid={noticeKind === 'wrong_credentials'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {hasAgencyCodeField && (
        <FormTextField
          control={control}
          name="agencyCode"
          label="Agency code"
          trailingIcon="office-building-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={savedAgencyCode === null}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      {noticeKind && <Notice {...NOTICES[noticeKind]} />}
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={() => submitForm()} />
      <View style={styles.footnote}>
        <AppText color="textSecondary" align="center">
          Accounts are issued by your agency.
        </AppText>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_FORM_WIDTH, gap: SPACING.gutter, paddingHorizontal: SPACING.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  shortBrand: { flexDirection: 'row', justifyContent: 'center', paddingBottom: 0 },
  brandText: { gap: SPACING.xs },
  footnote: { flexGrow: 3, justifyContent: 'flex-end' },
});
