import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/api/types';
import type { RootScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { presentSaveFailure } from '@/components/ToastLayer';
import { SPACING } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { BlockChoice } from './BlockChoice';
import { Greeting } from './Greeting';
import { useBlockChoice } from './useBlockChoice';
import { useVehicleChoice } from './useVehicleChoice';
import { VehicleListPlaceholder } from './VehicleListPlaceholder';
import { VehicleTile } from './VehicleTile';

export function StartShiftScreen({ navigation, route }: RootScreenProps<'StartShift'>) {
  const { shift } = useDriverServices();
  const { isShort } = useWindowLayout();
  const vehicleChoice = useVehicleChoice();
  const blockChoice = useBlockChoice(route.params?.chosenBlock);
  const [isStarting, setIsStarting] = useState(false);
  const [vehicleInUse, setVehicleInUse] = useState<Vehicle | null>(null);
  const { selectedOption } = vehicleChoice;

  async function startShift(vehicle: Vehicle) {
    setVehicleInUse(null);
    setIsStarting(true);
    const result = await shift
      .startShift(vehicle, blockChoice.selectedBlock)
      .finally(() => setIsStarting(false));
    if (result === 'not_saved') presentSaveFailure('The shift did not start');
    else if (result !== 'started') navigation.navigate('LocationAccess', { access: result });
  }

  function handleStartPress() {
    if (selectedOption?.availability === 'in_use') setVehicleInUse(selectedOption.vehicle);
    else if (selectedOption) void startShift(selectedOption.vehicle);
  }

  const expandAction = {
    label: vehicleChoice.isExpanded ? 'Show fewer' : `Show all ${vehicleChoice.optionCount}`,
    onPress: vehicleChoice.toggleExpanded,
  };
  const listHeader = (
    <>
      {!isShort && <Greeting />}
      <SectionHeading
        title="Vehicle"
        action={vehicleChoice.isCollapsible ? expandAction : undefined}
      />
      <TextField
        label="Fleet number"
        isLabelInline
        leadingIcon="magnify"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={vehicleChoice.searchText}
        onChangeText={vehicleChoice.changeSearchText}
      />
      {vehicleChoice.optionCount === 0 && <VehicleListPlaceholder {...vehicleChoice} />}
    </>
  );
  const blockSection = (
    <>
      <SectionHeading
        title="Block (optional)"
        action={{ label: 'All blocks', onPress: () => navigation.navigate('BlockList') }}
      />
      {blockChoice.isPending ? (
        <Skeleton label="Loading your assignments" heights={[67]} />
      ) : (
        <BlockChoice {...blockChoice} />
      )}
      <AppText variant="caption" color="textSecondary" align="center" style={styles.disclosure}>
        During a shift Runcard sends your location to your agency, even when the app is closed.
      </AppText>
    </>
  );

  return (
    <ScreenFrame
      title="Start shift"
      action={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('OffShiftSettings')}
        />
      }
      isScrollable={false}
      intro={
        isShort && (
          <View>
            <Greeting />
            {blockSection}
          </View>
        )
      }
      footer={
        <Button
          label={selectedOption ? 'Start shift' : 'Choose a vehicle'}
          isDisabled={!selectedOption}
          isLoading={isStarting}
          onPress={handleStartPress}
        />
      }
    >
      <FlashList
        data={vehicleChoice.visibleOptions}
        keyExtractor={(option) => option.vehicle.id}
        renderItem={({ item }) => (
          <VehicleTile
            {...item}
            isSelected={item === selectedOption}
            onPress={() => vehicleChoice.selectVehicle(item.vehicle.id)}
          />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isShort ? null : blockSection}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={isShort ? styles.shortList : styles.list}
      />
      {vehicleInUse && (
        <ConfirmationSheet
          isOpen
          title={`Bus ${vehicleInUse.fleetNumber} is in use`}
          message="Another driver has an open shift on this bus. Take it only if you are relieving them or dispatch told you to."
          confirmLabel="Take this bus"
          cancelLabel="Choose another"
          onConfirm={() => startShift(vehicleInUse)}
          onClose={() => setVehicleInUse(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter },
  shortList: { padding: SPACING.gutter, paddingTop: 0 },
  disclosure: { marginTop: SPACING.gutter },
});
