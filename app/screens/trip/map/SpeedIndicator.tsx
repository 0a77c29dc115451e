import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { COLORS, FLOATING_SHADOW } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { convertSpeedLimit, formatSpeed } from '@/utils/units';

import { useGpsSignal, useGuidance } from '../useTripRun';

const KPH_PER_MPS = 3.6;
/** GPS speed jitters by about this much, which would make the warning flicker at the limit. */
const SPEEDING_TOLERANCE_KPH = 3;
const SIGN_SIZE = 48;

export function SpeedIndicator() {
  const { colors } = useAppTheme();
  const { units } = useAgency();
  const speedMps = useStore(useDriverServices().location.store, ({ fix }) => fix?.speedMps ?? null);
  const gpsSignal = useGpsSignal();
  const guidance = useGuidance();
  if (speedMps === null || gpsSignal === 'lost') return null;

  const speedLimitKph = 'step' in guidance ? guidance.speedLimitKph : null;
  const speed = formatSpeed(speedMps, units);
  const speedLimit = speedLimitKph === null ? null : convertSpeedLimit(speedLimitKph, units);
  const isSpeeding =
    speedLimitKph !== null && speedMps * KPH_PER_MPS > speedLimitKph + SPEEDING_TOLERANCE_KPH;
  const limitLabel = speedLimit === null ? '' : `, ${isSpeeding ? 'over ' : ''}limit ${speedLimit}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Speed ${speed.value} ${speed.unit}${limitLabel}`}
      style={[
        styles.pill,
        units === 'imperial' && styles.squarePill,
        {
          backgroundColor: isSpeeding ? colors.errorContainer : colors.card,
          borderColor: isSpeeding ? colors.error : colors.border,
        },
      ]}
    >
      {speedLimit !== null && (
        <View style={[styles.sign, units === 'imperial' ? styles.squareSign : styles.roundSign]}>
          <AppText variant="subtitle" weight="bold" maxScale={1} style={styles.signText}>
            {speedLimit}
          </AppText>
        </View>
      )}
      <View style={styles.speed}>
        <AppText variant="title" color={isSpeeding ? 'error' : 'text'} isNumeric maxScale={1}>
          {speed.value}
        </AppText>
        <AppText
          variant="small"
          color={isSpeeding ? 'error' : 'textSecondary'}
          maxScale={1}
          style={styles.unit}
        >
          {isSpeeding ? 'Over' : speed.unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderRadius: SIGN_SIZE,
    boxShadow: FLOATING_SHADOW,
  },
  squarePill: { borderRadius: 12 },
  sign: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.day.background,
  },
  roundSign: { borderRadius: SIGN_SIZE / 2, borderWidth: 5, borderColor: COLORS.day.sos },
  squareSign: { width: 42, borderRadius: 8, borderWidth: 2.5, borderColor: COLORS.day.text },
  signText: { color: COLORS.day.text },
  speed: { width: SIGN_SIZE, height: SIGN_SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -5 },
});
