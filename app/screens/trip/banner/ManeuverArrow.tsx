import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { Lane, LaneDirection, Maneuver, Step } from '@/api/types';
import { FONT_FAMILIES } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

import {
  ARROW_VIEW_SIZE,
  createRoundaboutShape,
  LANE_SHAPES,
  MANEUVER_SHAPES,
  ROUNDABOUT_CENTER,
  type ArrowShape,
} from './arrowShapes';

const VIEW_BOX = `0 0 ${ARROW_VIEW_SIZE} ${ARROW_VIEW_SIZE}`;
const LINE_WIDTH = 8.5;
const THIN_LINE_WIDTH = 6.5;
const FAINT_OPACITY = 0.38;

const SYMBOL_PATHS = {
  arrive:
    'M32 4A20 20 0 0 0 12 24C12 38 32 60 32 60S52 38 52 24A20 20 0 0 0 32 4Z' +
    'M32 16A8 8 0 1 1 32 32A8 8 0 1 1 32 16Z',
  ferry:
    'M26 6H38V13H47V28L56 32L50 48H14L8 32L17 28V13H26ZM23 19V26L32 22L41 26V19Z' +
    'M6 53Q13 57 19 53T32 53T45 53T58 53V58Q51 54 45 58T32 58T19 58T6 58Z',
};

interface ManeuverArrowProps {
  step: Pick<Step, 'maneuver' | 'roundaboutExit' | 'roundaboutTurnDegrees'>;
  size: number;
}

/** Hidden from screen readers: the banner around it reads the instruction. */
export const ManeuverArrow = memo(function ManeuverArrow({ step, size }: ManeuverArrowProps) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <ManeuverDrawing step={step} color={colors.onBanner} />
    </Svg>
  );
});

function ManeuverDrawing({ step, color }: { step: ManeuverArrowProps['step']; color: string }) {
  const { maneuver, roundaboutExit, roundaboutTurnDegrees } = step;
  switch (maneuver) {
    case 'arrive':
    case 'ferry':
      return <Path d={SYMBOL_PATHS[maneuver]} fill={color} fillRule="evenodd" />;
    case 'roundabout_clockwise':
    case 'roundabout_counterclockwise': {
      const isClockwise = maneuver === 'roundabout_clockwise';
      const shape = createRoundaboutShape(roundaboutTurnDegrees ?? 0, isClockwise);
      return (
        <>
          <Arrow shape={shape} color={color} lineWidth={THIN_LINE_WIDTH} />
          <Text
            x={ROUNDABOUT_CENTER}
            y={ROUNDABOUT_CENTER + 5}
            fill={color}
            fontFamily={FONT_FAMILIES.bold}
            fontSize={14}
            textAnchor="middle"
          >
            {roundaboutExit}
          </Text>
        </>
      );
    }
    default:
      return <Arrow shape={MANEUVER_SHAPES[maneuver]} color={color} lineWidth={LINE_WIDTH} />;
  }
}

interface LaneArrowProps {
  lane: Lane;
  /** The upcoming maneuver, which decides the highlighted branch of a forked arrow. */
  maneuver: Maneuver;
  size: number;
}

export function LaneArrow({ lane, maneuver, size }: LaneArrowProps) {
  const { colors } = useAppTheme();
  const directions: LaneDirection[] = lane.directions.length > 0 ? lane.directions : ['straight'];
  const activeDirections = lane.isActive ? selectActiveDirections(directions, maneuver) : [];
  const isForked = directions.length > 1;

  function renderArrow(direction: LaneDirection) {
    const singleShape = MANEUVER_SHAPES[direction === 'uturn' ? 'uturn_left' : direction];
    return (
      <Arrow
        key={direction}
        shape={isForked ? LANE_SHAPES[direction] : singleShape}
        color={colors.onBanner}
        lineWidth={isForked ? THIN_LINE_WIDTH : LINE_WIDTH}
      />
    );
  }

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <G opacity={FAINT_OPACITY}>{directions.map(renderArrow)}</G>
      {activeDirections.map(renderArrow)}
    </Svg>
  );
}

function getSide(direction: Maneuver | LaneDirection): string | undefined {
  return ['left', 'right'].find((side) => direction.endsWith(side));
}

function selectActiveDirections(directions: LaneDirection[], maneuver: Maneuver): LaneDirection[] {
  const matches = directions.filter((direction) => getSide(direction) === getSide(maneuver));
  const isRoundabout = maneuver.startsWith('roundabout');
  return matches.length > 0 && !isRoundabout ? matches : directions;
}

interface ArrowProps {
  shape: ArrowShape;
  color: string;
  lineWidth: number;
}

function Arrow({ shape: { line, head, otherRoads, isMirrored }, color, lineWidth }: ArrowProps) {
  const stroke = {
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeWidth: lineWidth,
    fill: 'none',
  } as const;
  const headHalfWidth = lineWidth * 1.5;
  const headLength = lineWidth * 1.75;

  return (
    <G transform={isMirrored ? `translate(${ARROW_VIEW_SIZE} 0) scale(-1 1)` : undefined}>
      {otherRoads && <Path {...stroke} d={otherRoads} opacity={FAINT_OPACITY} />}
      <Path {...stroke} d={line} />
      <Path
        {...stroke}
        d={`M${-headHalfWidth} 0H${headHalfWidth}L0 ${-headLength}Z`}
        transform={`translate(${head.x} ${head.y}) rotate(${head.degrees})`}
        strokeWidth={2}
        fill={color}
      />
    </G>
  );
}
