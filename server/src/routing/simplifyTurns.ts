import { classifyTurn, measureTurnDegrees, MIN_TURN_DEGREES } from './geometricTurns.js';
import { getSpanAt, isUTurn, type StreetRoute, type Turn } from './streetRoute.js';

/** Turns this close together are within one junction, and a bus takes them in one movement. */
const MAX_JUNCTION_WIDTH_M = 20;
/** A slip road or crossover of this length is one movement too. */
const MAX_CONNECTOR_LENGTH_M = 60;
/** A roundabout is left before its exit could be announced. */
const MAX_SMALL_ROUNDABOUT_LENGTH_M = 25;
/** A turn this close to the end comes from snapping the last point to a cross street. */
const MIN_FINAL_STEP_LENGTH_M = 10;

/** Reduces a route's turns to those that a driver would name. */
export function simplifyTurns(route: StreetRoute): Turn[] {
  const turns: Turn[] = [];
  for (const turn of route.turns) {
    const previous = turns.at(-1);
    if (previous && isOneMovement(previous, turn))
      turns[turns.length - 1] = mergeTurns(route, previous, turn);
    else turns.push(turn);
  }
  return turns.filter(
    (turn, index) =>
      !isMereMerge(route, turn) &&
      !isSmallRoundaboutExit(turn, turns[index - 1]) &&
      route.line.lengthM - turn.distanceAlongM >= MIN_FINAL_STEP_LENGTH_M,
  );
}

function getSide(turn: Turn): 'left' | 'right' | undefined {
  return (['left', 'right'] as const).find((side) => turn.maneuver.endsWith(side));
}

function isGentle({ maneuver }: Turn): boolean {
  return maneuver === 'straight' || maneuver.startsWith('slight') || maneuver.startsWith('keep');
}

/** Joining a street that runs the same way, with no other to choose, needs no instruction. */
function isMereMerge({ line }: StreetRoute, turn: Turn): boolean {
  if (!turn.isForced || !isGentle(turn)) return false;
  const connectorStartM = Math.max(1, turn.distanceAlongM - MAX_CONNECTOR_LENGTH_M);
  return (
    Math.abs(measureTurnDegrees(line, connectorStartM, turn.distanceAlongM)) < MIN_TURN_DEGREES
  );
}

function isSmallRoundaboutExit(turn: Turn, previous: Turn | undefined): boolean {
  if (turn.maneuver !== 'roundabout_exit' || !previous?.roundabout) return false;
  return turn.distanceAlongM - previous.distanceAlongM <= MAX_SMALL_ROUNDABOUT_LENGTH_M;
}

function isOneMovement(first: Turn, second: Turn): boolean {
  if (!getSide(first) || !getSide(second) || isUTurn(first) || isUTurn(second)) return false;
  const distanceM = second.distanceAlongM - first.distanceAlongM;
  if (distanceM <= MAX_JUNCTION_WIDTH_M) return true;

  const startsConnector = isGentle(first) || first.maneuver.startsWith('ramp');
  const endsConnector =
    first.street === null
      ? isGentle(second) || second.isForced
      : isGentle(second) && second.isForced;
  return distanceM <= MAX_CONNECTOR_LENGTH_M && startsConnector && endsConnector === true;
}

/** One turn at `first`, in the net direction of both, onto the street of `second`. */
function mergeTurns(route: StreetRoute, first: Turn, second: Turn): Turn {
  const side = getSide(first) ?? 'left';
  const degrees = measureTurnDegrees(route.line, first.distanceAlongM, second.distanceAlongM);
  const merged = { ...first, street: second.street, isForced: first.isForced && second.isForced };

  if (Math.abs(degrees) >= MIN_TURN_DEGREES) {
    // Near 180 degrees the sign is arbitrary, so two turns to one side keep that side.
    const netSide = side === getSide(second) ? side : degrees < 0 ? 'left' : 'right';
    return { ...merged, maneuver: classifyTurn(Math.abs(degrees), netSide) };
  }
  const previousStreet = getSpanAt(route, first.distanceAlongM - 1).street;
  const isStaggeredCrossing = !isGentle(first) && second.street === previousStreet;
  return { ...merged, maneuver: isStaggeredCrossing ? 'straight' : `keep_${side}` };
}
