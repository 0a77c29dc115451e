import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FareType } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import { RADII, SPACING, TARGET_SIZES } from '@/constants/theme';
import { useAgency, useDriverServices, usePlatform } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getFareTotal } from '@/services/counts/countTotals';

import { CountUndoBar } from './CountUndoBar';

const FARE_ICONS: Record<string, IconName> = {
  full: 'cash',
  reduced: 'percent',
  pass: 'card-account-details-outline',
  free: 'hand-heart-outline',
};

export function FareSheet(props: { isOpen: boolean; onClose(): void }) {
  const { colors, textScale } = useAppTheme();
  const { fareTypes } = useAgency();
  const { counts } = useDriverServices();
  const fareTotal = useStore(counts.store, getFareTotal);

  return (
    <Sheet
      {...props}
      title="Fares"
      accessory={
        <AppText color="textSecondary" isNumeric>
          {fareTotal} this trip
        </AppText>
      }
    >
      <View style={styles.grid}>
        {fareTypes.map((fareType) => (
          <FareTile key={fareType.code} fareType={fareType} />
        ))}
      </View>
      {/* The undo bar's room is always kept, so that no tile moves under the driver's finger. */}
      <View
        style={[
          styles.undoSlot,
          { height: TARGET_SIZES.button * textScale, backgroundColor: colors.surface },
        ]}
      >
        <AppText color="textSecondary" align="center">
          Each tap adds one fare.
        </AppText>
        <CountUndoBar kinds={['fare']} style={StyleSheet.absoluteFill} />
      </View>
    </Sheet>
  );
}

function FareTile({ fareType: { code, label } }: { fareType: FareType }) {
  const { counts } = useDriverServices();
  const { haptics } = usePlatform();
  const { isShort } = useWindowLayout();
  const fareCount = useStore(counts.store, (state) => state.fareCounts[code] ?? 0);
  const isLastAdded = useStore(counts.store, (state) => state.undoableCount?.fareCode === code);

  function addFare() {
    haptics.playTick();
    void counts.addFare(code);
  }

  return (
    <Tile
      role="button"
      aria-checked={undefined}
      aria-label={`${label} fare, ${fareCount}`}
      isSelected={isLastAdded}
      onPress={addFare}
      style={[styles.tile, isShort ? styles.shortTile : styles.tallTile]}
    >
      <AppText
        variant={isShort ? 'subtitle' : 'title'}
        weight="bold"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.countRow}>
        {!isShort && <Icon name={FARE_ICONS[code] ?? 'ticket-outline'} size={28} color="primary" />}
        <AppText variant={isShort ? 'title' : 'headline'} isNumeric>
          {fareCount}
        </AppText>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
  },
  tallTile: {
    minHeight: 112,
    flexDirection: 'column-reverse',
    alignItems: 'stretch',
    paddingVertical: 14,
  },
  shortTile: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  undoSlot: { justifyContent: 'center', borderRadius: RADII.card },
});
