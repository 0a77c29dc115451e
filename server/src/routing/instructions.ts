import { MIN_U_TURN_DEGREES } from './geometricTurns.js';
import type { Lane } from './schemas.js';
import type { Turn } from './streetRoute.js';

export interface Instruction {
  instruction: string;
  spokenText: string;
}

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];
const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];
const LANE_COUNTS = ['lane', 'two lanes', 'three lanes'];

const DIRECTION_ABBREVIATIONS = new Map([
  ['N', 'North'],
  ['E', 'East'],
  ['S', 'South'],
  ['W', 'West'],
]);
const SUFFIX_ABBREVIATIONS = new Map([
  ['Av', 'Avenue'],
  ['Ave', 'Avenue'],
  ['Blvd', 'Boulevard'],
  ['Ct', 'Court'],
  ['Dr', 'Drive'],
  ['Hwy', 'Highway'],
  ['Ln', 'Lane'],
  ['Pkwy', 'Parkway'],
  ['Rd', 'Road'],
  ['St', 'Street'],
]);

const ACTIONS: Record<Turn['maneuver'], string> = {
  straight: 'continue straight',
  slight_left: 'bear left',
  left: 'turn left',
  sharp_left: 'turn sharp left',
  slight_right: 'bear right',
  right: 'turn right',
  sharp_right: 'turn sharp right',
  uturn_left: 'make a U-turn',
  uturn_right: 'make a U-turn',
  keep_left: 'keep left',
  keep_right: 'keep right',
  ramp_left: 'take the ramp on the left',
  ramp_right: 'take the ramp on the right',
  merge_left: 'merge left',
  merge_right: 'merge right',
  roundabout_counterclockwise: 'enter the roundabout',
  roundabout_clockwise: 'enter the roundabout',
  roundabout_exit: 'exit the roundabout',
  ferry: 'take the ferry',
};

export function describeDeparture(bearing: number, street: string | null): Instruction {
  const direction = COMPASS_DIRECTIONS[Math.round(bearing / 45) % COMPASS_DIRECTIONS.length];
  const instruction = street ? `Head ${direction} on ${street}` : `Head ${direction}`;
  return { instruction, spokenText: expandStreetName(instruction, street) };
}

export function describeTurn(turn: Turn, previousStreet: string | null): Instruction {
  const action = describeAction(turn, previousStreet);
  // The banner draws the lanes; a driver who only listens needs them in words.
  const lanes = turn.roundabout ? null : describeLanes(turn.lanes);
  const spokenAction = expandStreetName(action, turn.street);
  return {
    instruction: capitalizeText(action),
    spokenText: capitalizeText(lanes ? `use the ${lanes} to ${spokenAction}` : spokenAction),
  };
}

function describeAction(turn: Turn, previousStreet: string | null): string {
  const { maneuver, street, signedDestination, roundabout } = turn;
  const action = roundabout
    ? `at the roundabout, take ${describeExit(roundabout.exit)}`
    : ACTIONS[maneuver];
  if (maneuver === 'ferry') return action;
  if (!street) return signedDestination ? `${action} toward ${signedDestination}` : action;
  const turnsBack = Math.abs(roundabout?.turnDegrees ?? 0) >= MIN_U_TURN_DEGREES;
  if (turnsBack) return `${action} to turn back onto ${street}`;
  const isSameStreet = street === previousStreet && maneuver !== 'roundabout_exit';
  return `${action} ${isSameStreet ? 'to stay on' : 'onto'} ${street}`;
}

function describeExit(exit: number): string {
  const ordinal = ORDINALS[exit - 1];
  return ordinal ? `the ${ordinal} exit` : `exit ${exit}`;
}

/** "left lane" or "right two lanes"; null unless the active lanes are some of those at one side. */
function describeLanes(lanes: Lane[]): string | null {
  const activeCount = lanes.filter((lane) => lane.isActive).length;
  const countText = LANE_COUNTS[activeCount - 1];
  if (!countText || activeCount === lanes.length) return null;
  if (lanes.slice(0, activeCount).every((lane) => lane.isActive)) return `left ${countText}`;
  if (lanes.slice(-activeCount).every((lane) => lane.isActive)) return `right ${countText}`;
  return null;
}

/** Spells out "N Main St" in `text`. Position decides: "St Marys Rd" and "E Street" start as is. */
function expandStreetName(text: string, street: string | null): string {
  if (!street) return text;
  const expandedWords = street.split(' ').map((word, index, words) => {
    const abbreviation = word.replace(/\.$/, '');
    if (index === 0) return (words.length > 2 && DIRECTION_ABBREVIATIONS.get(abbreviation)) || word;
    return (index === words.length - 1 && SUFFIX_ABBREVIATIONS.get(abbreviation)) || word;
  });
  return text.endsWith(street) ? text.slice(0, -street.length) + expandedWords.join(' ') : text;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
