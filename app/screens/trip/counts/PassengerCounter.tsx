import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { RADII, SPACING, TEXT_SCALES } from '@/constants/theme';
import { useDriverServices, usePlatform } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { getOnBoardCount } from '@/services/counts/countTotals';

/** Fixed, so that the buttons stay where they are as the count grows. */
const COUNT_WIDTH = 84;

export function PassengerCounter({ height }: { height: number }) {
  const { counts } = useDriverServices();
  const onBoardCount = useStore(counts.store, getOnBoardCount);

  return (
    <View style={[styles.row, { height }]}>
      <CountButton label="Alight +1" icon="account-minus" onPress={counts.addAlighting} />
      <View accessible role="status" aria-label={`${onBoardCount} on board`} style={styles.count}>
        <AppText variant="display" isNumeric maxScale={1}>
          {onBoardCount}
        </AppText>
        <AppText variant="label" color="textSecondary" maxScale={TEXT_SCALES.large}>
          On board
        </AppText>
      </View>
      <CountButton label="Board +1" icon="account-plus" isPrimary onPress={counts.addBoarding} />
    </View>
  );
}

interface CountButtonProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  onPress(): Promise<void>;
}

function CountButton({ label, icon, isPrimary = false, onPress }: CountButtonProps) {
  const { colors } = useAppTheme();
  const { haptics } = usePlatform();
  const color = isPrimary ? 'onPrimary' : 'text';

  function handlePress() {
    haptics.playTick();
    void onPress();
  }

  return (
    <PressTarget aria-label={label} onPress={handlePress} style={styles.button}>
      {isPrimary ? (
        <GradientFill />
      ) : (
        <View style={[styles.outline, { borderColor: colors.primary }]} />
      )}
      <Icon name={icon} size={28} color={color} />
      <AppText variant="subtitle" weight="bold" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  count: { width: COUNT_WIDTH, alignItems: 'center', justifyContent: 'center' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.large,
    overflow: 'hidden',
  },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1.5, borderRadius: RADII.large },
});
