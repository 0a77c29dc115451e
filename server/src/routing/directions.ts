import { describeDeparture, describeTurn, type Instruction } from './instructions.js';
import { findNearestVertexIndex, getChordBearing, roundPoint } from '../geometry/line.js';
import type { Directions, Maneuver, SpeedLimit, Step } from './schemas.js';
import { simplifyTurns } from './simplifyTurns.js';
import { getSpanAt, type StreetRoute, type Turn } from './streetRoute.js';

const DEPARTURE_BEARING_DISTANCE_M = 20;
/** How far from a maneuver the street before or after it is looked up. */
const SPAN_LOOKUP_OFFSET_M = 1;

export function formatDirections(route: StreetRoute, arrivalText: string): Directions {
  const { line } = route;
  const geometry = line.points.map((point) => roundPoint(point));

  function createStep(maneuver: Maneuver, distanceAlongM: number, text: Instruction, turn?: Turn) {
    const geometryIndex = findNearestVertexIndex(line, distanceAlongM);
    const [lat, lon] = geometry[geometryIndex]!;
    const span = getSpanAt(route, distanceAlongM + SPAN_LOOKUP_OFFSET_M);
    return {
      ...text,
      lat,
      lon,
      geometryIndex,
      maneuver,
      street: turn ? turn.street : span.street,
      roundaboutExit: turn?.roundabout?.exit ?? null,
      roundaboutTurnDegrees: turn?.roundabout?.turnDegrees ?? null,
      lanes: turn?.lanes ?? [],
      speedLimitKph: span.speedLimitKph,
    };
  }

  const departure = describeDeparture(
    getChordBearing(line, 0, DEPARTURE_BEARING_DISTANCE_M),
    getSpanAt(route, SPAN_LOOKUP_OFFSET_M).street,
  );
  const steps = [
    createStep('depart', 0, departure),
    ...simplifyTurns(route).map((turn) => {
      const previousStreet = getSpanAt(route, turn.distanceAlongM - SPAN_LOOKUP_OFFSET_M).street;
      return createStep(
        turn.maneuver,
        turn.distanceAlongM,
        describeTurn(turn, previousStreet),
        turn,
      );
    }),
    createStep('arrive', line.lengthM, { instruction: arrivalText, spokenText: arrivalText }),
  ].map((step, index, allSteps): Step => {
    const endIndex = (allSteps[index + 1] ?? step).geometryIndex;
    const distanceM = line.distancesM[endIndex]! - line.distancesM[step.geometryIndex]!;
    return { ...step, distanceM: Math.round(distanceM * 10) / 10 };
  });

  return { steps, geometry, speedLimits: formatSpeedLimits(route) };
}

function formatSpeedLimits({ line, spans }: StreetRoute): SpeedLimit[] {
  // Of several spans that start at one vertex, the last applies.
  const limitsByIndex = new Map(
    spans.map((span) => [findNearestVertexIndex(line, span.distanceAlongM), span.speedLimitKph]),
  );
  return [...limitsByIndex]
    .map(([geometryIndex, speedLimitKph]) => ({ geometryIndex, speedLimitKph }))
    .filter((limit, index, limits) => limit.speedLimitKph !== limits[index - 1]?.speedLimitKph);
}
