import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Tile } from '@/components/Tile';
import { INCIDENT_TYPES } from '@/constants/incidentTypes';
import { SPACING, TEXT_SCALES } from '@/constants/theme';
import type { IncidentDraft } from '@/database/documents';

export function IncidentTypeChoice({ control }: { control: Control<IncidentDraft> }) {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <>
      <SectionLabel>What happened?</SectionLabel>
      <View role="radiogroup" aria-label="What happened?" style={styles.grid}>
        {Object.entries(INCIDENT_TYPES).map(([type, { label, icon }]) => (
          <Tile
            key={type}
            aria-label={label}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
            style={styles.tile}
          >
            <Icon name={icon} size={28} color={type === field.value ? 'primary' : 'text'} />
            <AppText variant="label" align="center" maxScale={TEXT_SCALES.large}>
              {label}
            </AppText>
          </Tile>
        ))}
      </View>
      {fieldState.error && (
        <AppText variant="caption" color="error" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '30%', flexGrow: 1, minHeight: 88, paddingHorizontal: 2 },
});
