import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBanners } from '@/components/StatusBanners';
import { RADII, SPACING } from '@/constants/theme';
import { usePlatform } from '@/context/services';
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
import { PANEL_HANDLE_HEIGHT, StopPanel } from './stops/StopPanel';
import { SUMMARY_ROW_HEIGHT } from './stops/StopRow';
import { CURRENT_ROW_HEIGHTS } from './stops/StopSummary';

/** In a shorter window the panel shows only the current stop, and expands over the whole map. */
const MIN_TALL_WINDOW_HEIGHT = 720;
/** The strip of map that stays visible above the expanded panel. */
const MAP_STRIP_HEIGHT = 68;
const TOTALS_PANEL_HEIGHT = 88;

interface PortraitLayoutProps {
  run: ActiveRun;
  controls: ReactNode;
  undoBars: ReactNode;
}

/** The turn banner, the map under its stop panel, and the controls, from top to bottom. */
export function PortraitLayout({ run, controls, undoBars }: PortraitLayoutProps) {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const { sosFrame } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasMap = usePlatform().MapCanvas !== null;
  const [isListExpanded, setIsListExpanded] = useState(!hasMap);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [mapHeight, setMapHeight] = useState(0);
  const [cornerHeight, setCornerHeight] = useState(0);
  useReserveTop(bannerHeight);

  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const summaryHeight = isTall
    ? CURRENT_ROW_HEIGHTS.short + 2 * SUMMARY_ROW_HEIGHT
    : CURRENT_ROW_HEIGHTS.tall;
  const panelHeight = run.trip ? PANEL_HANDLE_HEIGHT + summaryHeight : TOTALS_PANEL_HEIGHT;

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View
        style={{ backgroundColor: colors.banner }}
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
      >
        <View style={{ height: insets.top }} />
        <TurnBanner run={run} width={width} headlineEndInset={sosFrame.width + SPACING.xs} />
      </View>
      <StatusBanners />
      <View
        style={styles.mapArea}
        onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
      >
        <TripMap run={run} insetBottom={panelHeight} />
        <View
          style={styles.mapCorner}
          onLayout={({ nativeEvent }) => setCornerHeight(nativeEvent.layout.height)}
        >
          <StepPreview run={run} variant="tab" />
          <View style={styles.notices}>
            <TripNotices />
          </View>
        </View>
        {run.trip ? (
          <StopPanel
            run={run}
            width={width}
            collapsedHeight={panelHeight}
            expandedHeight={Math.max(
              panelHeight,
              mapHeight - (isTall ? MAP_STRIP_HEIGHT : SPACING.sm),
            )}
            isExpanded={isListExpanded}
            onExpandedChange={setIsListExpanded}
          />
        ) : (
          <View style={[styles.totalsPanel, { backgroundColor: colors.background }]}>
            <RunTotals />
          </View>
        )}
        {/* It floats, so no control moves. On the map it is at the top, clear of the bus and speed. */}
        <View
          style={[
            styles.undoFrame,
            isListExpanded && run.trip
              ? styles.undoOverList
              : { top: cornerHeight, right: MAP_CONTROLS_WIDTH },
          ]}
        >
          {undoBars}
        </View>
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapArea: { flex: 1, overflow: 'hidden' },
  mapCorner: { marginRight: MAP_CONTROLS_WIDTH, pointerEvents: 'none' },
  undoFrame: { position: 'absolute', left: SPACING.md, pointerEvents: 'box-none' },
  undoOverList: { right: SPACING.md, bottom: 0, alignItems: 'center' },
  totalsPanel: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: TOTALS_PANEL_HEIGHT,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  notices: { marginLeft: SPACING.md },
});
