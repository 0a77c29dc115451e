import { StyleSheet, View } from 'react-native';

import type { Lane, Step } from '@/api/types';
import { AppText } from '@/components/AppText';
import { RADII, SPACING, TEXT_SCALES } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import type { ActiveRun } from '@/services/trip/tripRun';

import { LaneArrow, ManeuverArrow } from './ManeuverArrow';
import { useBannerContent } from './useBannerContent';

const MAX_LANES_DISTANCE_M = 300;
const LANE_ARROW_SIZE = 34;

interface StepPreviewProps {
  run: ActiveRun;
  /** A `row` spans the banner and names the street. A `tab` hangs from its left corner. */
  variant: 'row' | 'tab';
}

/** The lanes for the coming turn or, without any, the turn that follows closely after it. */
export function StepPreview({ run, variant }: StepPreviewProps) {
  const { colors } = useAppTheme();
  const content = useBannerContent(run);
  if (content.kind !== 'maneuver') return null;

  const { step, followingStep, distanceM } = content;
  const hasLanes = step.lanes.length > 1 && distanceM <= MAX_LANES_DISTANCE_M;
  const frameStyle = [styles.frame, styles[variant], { backgroundColor: colors.bannerSecondary }];

  if (hasLanes) {
    return (
      <View accessible role="img" aria-label={describeLanes(step.lanes)} style={frameStyle}>
        {step.lanes.map((lane, index) => (
          <LaneArrow key={index} lane={lane} maneuver={step.maneuver} size={LANE_ARROW_SIZE} />
        ))}
      </View>
    );
  }
  if (!followingStep) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Then: ${followingStep.instruction}`}
      style={frameStyle}
    >
      <FollowingStep step={followingStep} hasStreet={variant === 'row'} />
    </View>
  );
}

function FollowingStep({ step, hasStreet }: { step: Step; hasStreet: boolean }) {
  const textProps = {
    variant: hasStreet ? 'title' : 'subtitle',
    weight: 'semibold',
    color: 'onBanner',
    maxScale: TEXT_SCALES.large,
  } as const;
  return (
    <>
      <AppText {...textProps}>Then</AppText>
      <ManeuverArrow step={step} size={28} />
      {hasStreet && (
        <AppText {...textProps} numberOfLines={1} style={styles.street}>
          {step.street}
        </AppText>
      )}
    </>
  );
}

function describeLanes(lanes: Lane[]): string {
  const laneNumbers = lanes.flatMap((lane, index) => (lane.isActive ? [index + 1] : []));
  return `Use lane ${laneNumbers.join(' or ')} of ${lanes.length}, counted from the left`;
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
  },
  row: { minHeight: 48, paddingHorizontal: 20 },
  tab: { alignSelf: 'flex-start', flexWrap: 'wrap', borderBottomRightRadius: RADII.large },
  street: { flex: 1 },
});
