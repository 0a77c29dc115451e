import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBanners } from '@/components/StatusBanners';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useReserveTop } from '@/hooks/useReserveTop';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ActiveRun } from '@/services/trip/tripRun';

import { StepPreview } from './banner/StepPreview';
import { TripNotices } from './banner/TripNotices';
import { TurnBanner } from './banner/TurnBanner';
import { RunTotals } from './counts/RunTotals';
import { MAP_CONTROLS_WIDTH } from './map/MapControls';
import { TripMap } from './map/TripMap';
import { StopList } from './stops/StopList';
import { TripHeading } from './stops/TripHeading';

const SIDEBAR_WIDTHS = { phone: 350, tablet: 440 };
const MAX_BANNER_WIDTH = 460;

interface LandscapeLayoutProps {
  run: ActiveRun;
  controls: ReactNode;
  undoBars: ReactNode;
}

/** The map with a floating turn banner, beside the stop list and the controls. */
export function LandscapeLayout({ run, controls, undoBars }: LandscapeLayoutProps) {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const { isTablet, sosFrame, topBarHeight } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);

  const sidebarWidth = SIDEBAR_WIDTHS[isTablet ? 'tablet' : 'phone'];
  const bannerTop = insets.top + SPACING.md;
  const bannerLeft = insets.left + SPACING.md;
  const mapWidth = width - sidebarWidth - insets.right;
  const bannerWidth = Math.min(MAX_BANNER_WIDTH, mapWidth - bannerLeft - MAP_CONTROLS_WIDTH);
  useReserveTop(bannerTop + bannerHeight, sidebarWidth + insets.right);

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <TripMap
          run={run}
          insetTop={insets.top}
          insetLeft={insets.left}
          insetBottom={insets.bottom}
          bannerBottom={bannerTop + bannerHeight}
        />
        <View style={[styles.corner, { top: bannerTop, left: bannerLeft, width: bannerWidth }]}>
          <View
            style={[styles.banner, { backgroundColor: colors.banner }]}
            onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          >
            <TurnBanner run={run} width={bannerWidth} headlineEndInset={0} />
            <StepPreview run={run} variant="row" />
            <StatusBanners />
          </View>
          <TripNotices />
          {undoBars}
        </View>
      </View>
      <View
        style={[
          styles.sidebar,
          {
            width: sidebarWidth + insets.right,
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: Math.max(insets.bottom, SPACING.md),
            borderColor: colors.border,
          },
        ]}
      >
        <View
          style={[
            styles.heading,
            { height: topBarHeight, marginRight: sosFrame.width + sosFrame.right + SPACING.sm },
          ]}
        >
          <TripHeading run={run} />
        </View>
        {run.trip ? (
          <StopList run={run} width={sidebarWidth} passedRowCount={isTablet ? 2 : 0} />
        ) : (
          <RunTotals />
        )}
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  mapArea: { flex: 1 },
  corner: { position: 'absolute', pointerEvents: 'box-none' },
  banner: { borderRadius: RADII.large, boxShadow: FLOATING_SHADOW, overflow: 'hidden' },
  sidebar: { borderLeftWidth: StyleSheet.hairlineWidth },
  heading: { flexDirection: 'row', paddingLeft: SPACING.gutter },
});
