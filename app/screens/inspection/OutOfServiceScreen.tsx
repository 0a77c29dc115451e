import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { RootScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { ButtonGroup } from '@/components/ButtonGroup';
import { CallDispatchButton } from '@/components/CallDispatchButton';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAgency, useDriverServices } from '@/context/services';
import { useOpenShift } from '@/hooks/useOpenShift';

export function OutOfServiceScreen({ navigation }: RootScreenProps<'OutOfService'>) {
  const { inspections } = useDriverServices();
  const { dispatchPhone } = useAgency();
  const { vehicle, status } = useOpenShift();
  const defects = useStore(inspections.store, (state) => state.vehicleLocks[vehicle.id]);
  const isCleared = !defects;
  const isInspected = status === 'post_trip';

  useEffect(() => {
    if (!isCleared) return;
    const leaveScreen = () => navigation.popTo('Tabs', { screen: 'Trips' });
    // A driver who is writing to dispatch finishes first.
    return navigation.isFocused() ? leaveScreen() : navigation.addListener('focus', leaveScreen);
  }, [isCleared, navigation]);

  function endShift() {
    if (isInspected) navigation.replace('EndShift');
    else navigation.replace('Inspection', { kind: 'post' });
  }

  const footer = (
    <ButtonGroup>
      {dispatchPhone && <CallDispatchButton phoneNumber={dispatchPhone} />}
      <Button
        label="Message dispatch"
        variant={dispatchPhone ? 'outlined' : 'gradient'}
        onPress={() => navigation.navigate('DispatchThread')}
      />
      <Button
        label={isInspected ? 'Continue to end shift' : 'End shift and change vehicle'}
        variant="text"
        onPress={endShift}
      />
    </ButtonGroup>
  );

  return (
    <ScreenFrame title={`Bus ${vehicle.fleetNumber}`} onBack={navigation.goBack} footer={footer}>
      <EmptyState
        isProminent
        tone="error"
        icon="bus-alert"
        title="Out of service"
        detail="Call dispatch. Trips stay locked until they clear this vehicle."
      />
      {defects?.map(({ itemId, label, note }) => (
        <Card key={itemId}>
          <DetailRow
            icon="close-circle"
            iconColor="error"
            label={label}
            detail={note ?? undefined}
          />
        </Card>
      ))}
    </ScreenFrame>
  );
}
