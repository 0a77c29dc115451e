import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { OptionRow, type Option } from '@/components/OptionRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING, type TextSize, type ThemeMode } from '@/constants/theme';
import { useServices } from '@/context/services';

const TEXT_SIZES: Option<TextSize>[] = [
  { value: 'standard', label: 'Standard', textVariant: 'body' },
  { value: 'large', label: 'Large', textVariant: 'subtitle' },
  { value: 'largest', label: 'Largest', textVariant: 'title' },
];
const THEME_MODES: Option<ThemeMode>[] = [
  { value: 'auto', label: 'Auto', icon: 'theme-light-dark' },
  { value: 'day', label: 'Day', icon: 'white-balance-sunny' },
  { value: 'night', label: 'Night', icon: 'weather-night' },
];
const VOICE_STATES: Option<boolean>[] = [
  { value: true, label: 'On', icon: 'volume-high' },
  { value: false, label: 'Off', icon: 'volume-off' },
];

export function PreferencesCard() {
  const { store, updatePreferences } = useServices().preferences;
  const preferences = useStore(store);
  return (
    <Card style={styles.card}>
      <SectionLabel>Text size</SectionLabel>
      <OptionRow
        label="Text size"
        options={TEXT_SIZES}
        value={preferences.textSize}
        onChange={(textSize) => void updatePreferences({ textSize })}
      />
      <SectionLabel>Theme</SectionLabel>
      <OptionRow
        label="Theme"
        options={THEME_MODES}
        value={preferences.themeMode}
        onChange={(themeMode) => void updatePreferences({ themeMode })}
      />
      <SectionLabel>Voice</SectionLabel>
      <OptionRow
        label="Voice"
        options={VOICE_STATES}
        value={preferences.isVoiceEnabled}
        onChange={(isVoiceEnabled) => void updatePreferences({ isVoiceEnabled })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
