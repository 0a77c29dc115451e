import { describe, expect, test } from 'vitest';
import { createMappedAgency, listInstructions } from '../support/mappedAgency.js';
import { createStreet, toPosition } from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';

const COUNTERCLOCKWISE_CIRCLE = '0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0 -14,-14 0,-20';

const server = await useTestServer();

function createRoundabout(circle: string) {
  return [
    { ...createStreet('', circle), tags: { highway: 'tertiary', junction: 'roundabout' } },
    createStreet('South Road', '0,-300 0,-20'),
    createStreet('East Road', '20,0 300,0'),
    createStreet('North Road', '0,20 0,300'),
    createStreet('West Road', '-20,0 -300,0'),
  ];
}

test('a roundabout step has the exit, its street and its direction', async () => {
  const agency = await createMappedAgency(server, createRoundabout(COUNTERCLOCKWISE_CIRCLE));

  const { steps } = await agency.getGuidance({
    shape: '0,-200 0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0 -200,0',
  });

  expect(steps.slice(1, -1)).toMatchObject([
    {
      instruction: 'At the roundabout, take the third exit onto West Road',
      maneuver: 'roundabout_counterclockwise',
      roundaboutExit: 3,
      roundaboutTurnDegrees: -90,
    },
    { instruction: 'Exit the roundabout onto West Road', maneuver: 'roundabout_exit' },
  ]);
});

test('with left-hand traffic a roundabout runs clockwise', async () => {
  const circle = COUNTERCLOCKWISE_CIRCLE.split(' ').reverse().join(' ');
  const agency = await createMappedAgency(server, createRoundabout(circle), '--left-hand-traffic');

  const { steps } = await agency.getRoute({ from: '0,-200', to: '200,0' });

  expect(steps[1]).toMatchObject({
    maneuver: 'roundabout_clockwise',
    roundaboutExit: 3,
    roundaboutTurnDegrees: 90,
  });
});

describe('on a road with turn lanes and speed limits', async () => {
  const primary = { highway: 'primary', oneway: 'yes' };
  const agency = await createMappedAgency(server, [
    createStreet('Main Street', '0,0 0,200', { ...primary, maxspeed: '50' }),
    createStreet('Main Street', '0,200 0,400', {
      ...primary,
      maxspeed: '25 mph',
      lanes: '3',
      'turn:lanes': 'left|through|through;right',
    }),
    createStreet('Harbor Road', '0,400 0,700', primary),
    createStreet('N Mill St', '-300,400 0,400 300,400'),
  ]);
  const leftTurn = await agency.getGuidance({ shape: '0,50 0,400 -200,400' });

  test('a turn has the lanes of its approach, with the usable ones active', () => {
    expect(leftTurn.steps[1]?.lanes).toEqual([
      { directions: ['left'], isActive: true },
      { directions: ['straight'], isActive: false },
      { directions: ['straight', 'right'], isActive: false },
    ]);
  });

  test("speech names the lane and spells out the street's abbreviations", () => {
    expect(leftTurn.steps[1]).toMatchObject({
      instruction: 'Turn left onto N Mill St',
      spokenText: 'Use the left lane to turn left onto North Mill Street',
    });
  });

  test('the speed limit changes at the vertex where the map changes it', () => {
    const { speedLimits, geometry } = leftTurn;

    expect(
      speedLimits.map((limit) => [
        toPosition(geometry[limit.geometryIndex]!)[1],
        limit.speedLimitKph,
      ]),
    ).toEqual([
      [50, 50],
      [200, 40],
      [400, null],
    ]);
  });

  test("a change of the street's name is not a step", async () => {
    const guidance = await agency.getGuidance({ shape: '0,50 0,650' });

    expect(listInstructions(guidance)).toEqual([
      'Head north on Main Street',
      'Arrive at the end of the route',
    ]);
  });
});
