import { STOPS, type PatternDescription } from './agencyDescription';
import { getLinkLine, getRoundaboutArc, type MainStreets } from './mainStreets';
import {
  getLength,
  getPairs,
  movePoint,
  RIGHT_ANGLE,
  splitLine,
  type Point,
} from './planarGeometry';
import type { JunctionId } from './townDescription';

const KERB_OFFSET_M = 6;
const RUNNING_SPEED_MPS = 30 / 3.6;
const DWELL_S = 15;

interface PatternStop {
  id: string;
  name: string;
  point: Point;
  isTimepoint: boolean;
  /** Seconds after the trip's first departure. */
  arrivalOffsetS: number;
  departureOffsetS: number;
}

export interface TripPattern {
  headsign: string;
  shape: Point[];
  stops: PatternStop[];
}

export function createTripPattern(
  { headsign, junctions }: PatternDescription,
  mainStreets: MainStreets,
): TripPattern {
  const line: Point[] = [];
  const visits: (ReturnType<typeof findStops>[number] & { distanceM: number })[] = [];
  for (const [from, to] of getPairs(junctions)) {
    const linkLine = getLinkLine(mainStreets, from, to);
    const roundabout = mainStreets.roundabouts.get(from);
    if (roundabout) line.push(...getRoundaboutArc(roundabout, line.at(-1)!, linkLine[0]!));
    if (line.at(-1) !== linkLine[0]) line.push(linkLine[0]!);

    for (const stop of findStops(from, to)) {
      visits.push({ ...stop, distanceM: getLength(line) + stop.fraction * getLength(linkLine) });
    }
    line.push(...linkLine.slice(1));
  }

  const startM = visits[0]!.distanceM;
  const endM = visits.at(-1)!.distanceM;
  const stops = visits.map(({ id, name, isTimepoint, distanceM }, index) => {
    const { point, angle } = splitLine(line, distanceM).pose;
    const departureOffsetS = Math.round((distanceM - startM) / RUNNING_SPEED_MPS) + index * DWELL_S;
    return {
      id,
      name,
      point: movePoint(point, angle - RIGHT_ANGLE, KERB_OFFSET_M),
      isTimepoint,
      arrivalOffsetS: Math.max(0, departureOffsetS - DWELL_S),
      departureOffsetS,
    };
  });
  return { headsign, stops, shape: splitLine(splitLine(line, endM).head, startM).tail };
}

/** Returns the stops on the right-hand side between two adjacent junctions, in driving order. */
function findStops(from: JunctionId, to: JunctionId) {
  return STOPS.flatMap((stop, index) => {
    const isForward = stop.from === from && stop.to === to;
    if (!isForward && !(stop.from === to && stop.to === from)) return [];
    return {
      id: String(1000 + 2 * index + (isForward ? 0 : 1)),
      name: isForward ? stop.name : (stop.oppositeName ?? stop.name),
      isTimepoint: stop.isTimepoint ?? false,
      fraction: isForward ? stop.fraction : 1 - stop.fraction,
    };
  }).sort((a, b) => a.fraction - b.fraction);
}
