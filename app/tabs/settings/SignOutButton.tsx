import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { checkSignOut, type SignOutCheck } from '@/services/driverLifecycle';

const REFUSALS: Partial<Record<SignOutCheck, string>> = {
  alert_unsent: 'An emergency alert has not reached dispatch',
  inspection_unsent: 'A failed safety inspection has not reached dispatch',
};

export function SignOutButton() {
  const services = useDriverServices();
  const isOnShift = useStore(services.shift.store, ({ shift }) => shift !== null);
  const [check, setCheck] = useState<SignOutCheck | 'checking' | null>(null);
  const refusal = check && check !== 'checking' && REFUSALS[check];

  async function requestSignOut() {
    setCheck('checking');
    const result = await checkSignOut(services);
    setCheck(result);
    if (result === 'allowed') await services.session.signOut();
  }

  return (
    <View style={styles.section}>
      {refusal && <Notice title={refusal} detail="Connect to send it, then sign out." />}
      <Button
        label="Sign out"
        variant="outlined"
        icon={isOnShift ? 'lock-outline' : 'logout'}
        isDisabled={isOnShift}
        isLoading={check === 'checking'}
        onPress={() => void requestSignOut()}
      />
      {isOnShift && (
        <AppText variant="caption" color="textSecondary" align="center">
          End your shift to sign out.
        </AppText>
      )}
      <ConfirmationSheet
        isOpen={check === 'items_unsent'}
        title="Some items are not sent yet"
        message="They stay on this device and are sent the next time you sign in on it."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={services.session.signOut}
        onClose={() => setCheck(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
