import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACING } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';

import { PreferencesCard } from './PreferencesCard';
import { QueueCard } from './QueueCard';
import { SignOutButton } from './SignOutButton';

function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).map(([firstLetter]) => firstLetter ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function SettingsScreen() {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Settings';
  const { driver } = useDriverServices().scope;
  const agency = useAgency();
  return (
    <ScreenFrame title="Settings" onBack={isTab ? undefined : navigation.goBack}>
      <View style={styles.profile}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
          <AppText variant="subtitle" weight="bold" color="primary" maxScale={1}>
            {getInitials(driver.displayName)}
          </AppText>
        </View>
        <View style={styles.identity}>
          <AppText variant="title">{driver.displayName}</AppText>
          <AppText color="textSecondary">{`${driver.employeeId} · ${agency.name}`}</AppText>
        </View>
      </View>
      <PreferencesCard />
      <QueueCard />
      <SignOutButton />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
  },
  identity: { flex: 1 },
});
