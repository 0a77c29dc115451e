import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Step } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING, TEXT_SCALES, type TextVariant } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ActiveRun } from '@/services/trip/tripRun';
import { formatDistance } from '@/utils/units';

import { estimateTextWidth } from '../textFit';
import { ManeuverArrow } from './ManeuverArrow';
import { useBannerContent } from './useBannerContent';

const BANNER_SIZES = {
  phone: { icon: 64, gap: 12, headlineHeight: 54, street: 'titleLarge', padding: 12 },
  tablet: { icon: 84, gap: 20, headlineHeight: 68, street: 'headline', padding: 20 },
} as const;

interface BannerFrame {
  width: number;
  /** Kept free at the end of the first line, for SOS. */
  headlineEndInset: number;
}

interface TurnBannerProps extends BannerFrame {
  run: ActiveRun;
}

/** The next maneuver or, without one, the reason. The parent draws the dark background. */
export function TurnBanner({ run, ...frame }: TurnBannerProps) {
  const content = useBannerContent(run);
  return content.kind === 'maneuver' ? (
    <ManeuverBanner step={content.step} distanceM={content.distanceM} frame={frame} />
  ) : (
    <StatusBanner {...content} frame={frame} />
  );
}

function useBannerSizes() {
  return BANNER_SIZES[useWindowLayout().isTablet ? 'tablet' : 'phone'];
}

function ManeuverBanner(props: { step: Step; distanceM: number; frame: BannerFrame }) {
  const { step, distanceM, frame } = props;
  const { textScale } = useAppTheme();
  const { isTablet } = useWindowLayout();
  const sizes = useBannerSizes();
  const { value, unit } = formatDistance(distanceM, useAgency().units);
  const street = step.street ?? step.instruction;
  const textWidth = frame.width - sizes.icon - sizes.gap - 2 * sizes.padding;
  const isShortName = estimateTextWidth(street, sizes.street, textScale) <= textWidth;

  return (
    <BannerLayout
      label={`In ${value} ${unit}: ${step.instruction}`}
      frame={frame}
      icon={<ManeuverArrow step={step} size={sizes.icon} />}
      headline={
        <AppText
          variant="display"
          color="onBanner"
          isNumeric
          numberOfLines={1}
          maxScale={TEXT_SCALES.large}
          style={isTablet && styles.tabletDistance}
        >
          {value}
          <AppText variant={sizes.street} weight="semibold" color="onBanner">
            {` ${unit}`}
          </AppText>
        </AppText>
      }
    >
      <AppText
        variant={isShortName ? sizes.street : isTablet ? 'title' : 'subtitle'}
        weight="semibold"
        color="onBanner"
        numberOfLines={2}
        maxScale={isShortName ? undefined : TEXT_SCALES.large}
        style={!isShortName && styles.smallLine}
      >
        {street}
      </AppText>
    </BannerLayout>
  );
}

interface StatusBannerProps {
  icon: IconName;
  title: string;
  detail: string;
  frame: BannerFrame;
}

function StatusBanner({ icon, title, detail, frame }: StatusBannerProps) {
  const { colors } = useAppTheme();
  const { isTablet } = useWindowLayout();
  const sizes = useBannerSizes();
  const iconFrame = { width: sizes.icon, height: sizes.icon };
  const titleWidth =
    frame.width - sizes.icon - sizes.gap - 2 * sizes.padding - frame.headlineEndInset;
  const titleVariant: TextVariant =
    estimateTextWidth(title, 'headline', 1) <= titleWidth ? 'headline' : 'title';

  return (
    <BannerLayout
      label={`${title}. ${detail}`}
      frame={frame}
      icon={
        <View style={[styles.statusIcon, iconFrame, { backgroundColor: colors.bannerSecondary }]}>
          <Icon name={icon} size={sizes.icon * 0.56} color="onBannerAccent" />
        </View>
      }
      headline={
        <AppText variant={titleVariant} color="onBanner" numberOfLines={1} maxScale={1}>
          {title}
        </AppText>
      }
    >
      <AppText
        variant={isTablet ? 'bodyLarge' : 'body'}
        color="onBannerSecondary"
        style={styles.smallLine}
        numberOfLines={2}
        maxScale={TEXT_SCALES.large}
      >
        {detail}
      </AppText>
    </BannerLayout>
  );
}

interface BannerLayoutProps {
  /** Read by screen readers in place of the contents. */
  label: string;
  frame: BannerFrame;
  icon: ReactNode;
  headline: ReactNode;
  children: ReactNode;
}

function BannerLayout({ label, frame, icon, headline, children }: BannerLayoutProps) {
  const { gap, padding, headlineHeight } = useBannerSizes();
  return (
    <View
      accessible
      role="heading"
      aria-label={label}
      testID="turn-banner"
      style={[styles.banner, { gap, paddingHorizontal: padding, paddingBottom: padding - 2 }]}
    >
      {icon}
      <View style={styles.text}>
        <View
          style={[styles.headline, { height: headlineHeight, marginRight: frame.headlineEndInset }]}
        >
          {headline}
        </View>
        <View style={styles.secondLine}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs },
  text: { flex: 1 },
  headline: { justifyContent: 'flex-end' },
  secondLine: { minHeight: 30 },
  // Smaller text has less space above it, and would touch SOS.
  smallLine: { marginTop: SPACING.xs },
  tabletDistance: { fontSize: 52, lineHeight: 60 },
  statusIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.large,
  },
});
