import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Tile } from '@/components/Tile';
import { SPACING } from '@/constants/theme';

import type { VehicleOption } from './vehicleOptions';

interface VehicleTileProps extends VehicleOption {
  isSelected: boolean;
  onPress(): void;
}

export function VehicleTile({ vehicle, availability, isSelected, onPress }: VehicleTileProps) {
  const isOutOfService = availability === 'out_of_service';
  const color = isOutOfService ? 'textSecondary' : 'text';
  return (
    <Tile isSelected={isSelected} disabled={isOutOfService} onPress={onPress} style={styles.tile}>
      <Icon name={isOutOfService ? 'bus-alert' : 'bus'} color={color} />
      <View style={styles.text}>
        <AppText variant="subtitle" color={color}>
          {vehicle.fleetNumber}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {vehicle.typeName}
        </AppText>
      </View>
      {availability === 'in_use' && <StatusChip label="In use" tone="warning" />}
      {isOutOfService ? (
        <StatusChip label="Out of service" tone="error" />
      ) : (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, marginTop: SPACING.md },
  text: { flex: 1 },
});
