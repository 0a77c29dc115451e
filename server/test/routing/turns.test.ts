import { describe, expect, test } from 'vitest';
import { formatDirections } from '../../src/routing/directions.js';
import { findGeometricTurns } from '../../src/routing/geometricTurns.js';
import { createLine } from '../../src/geometry/line.js';
import type { Turn } from '../../src/routing/streetRoute.js';
import { parsePath, toPoint } from '../support/testMap.js';

function createTestLine(pathText: string) {
  return createLine(parsePath(pathText).map(toPoint));
}

describe('turns from geometry', () => {
  test.each([
    { name: 'a right angle', path: '0,0 0,200 200,200', expected: ['right'] },
    { name: 'a 45 degree bend', path: '0,0 0,200 -150,350', expected: ['slight_left'] },
    { name: 'a 140 degree corner', path: '0,0 0,200 128,47', expected: ['sharp_right'] },
    {
      name: 'a corner rounded by many vertices',
      path: '0,0 0,185 1,191 4,196 9,199 15,200 200,200',
      expected: ['right'],
    },
    { name: 'a turn across a median', path: '0,0 0,200 -15,200 -15,0', expected: ['uturn_left'] },
    { name: 'a wide curve', path: '0,0 0,100 17,198 52,292 102,379 166,455', expected: [] },
    { name: 'jitter', path: '0,0 3,20 -2,40 3,60 -3,80 2,100 0,120', expected: [] },
    { name: 'a staggered crossing', path: '0,0 0,200 50,200 50,400', expected: ['right', 'left'] },
  ])('$name gives $expected', ({ path, expected }) => {
    expect(findGeometricTurns(createTestLine(path)).map((turn) => turn.maneuver)).toEqual(expected);
  });
});

describe('spoken turns', () => {
  /** The route starts on Main Street, and `turns` are at its second and following vertices. */
  function listSpokenTurns(pathText: string, turns: (Pick<Turn, 'maneuver'> & Partial<Turn>)[]) {
    const line = createTestLine(pathText);
    const { steps } = formatDirections(
      {
        line,
        spans: [{ distanceAlongM: 0, street: 'Main Street', speedLimitKph: null }],
        turns: turns.map((turn, index) => ({
          distanceAlongM: line.distancesM[index + 1]!,
          street: null,
          lanes: [],
          ...turn,
        })),
      },
      'Arrive',
    );
    return steps.slice(1, -1).map((step) => step.spokenText);
  }

  test('a slip road and the turn at its end are one turn', () => {
    const turns = listSpokenTurns('0,0 0,200 25,225 300,225', [
      { maneuver: 'slight_right' },
      { maneuver: 'slight_right', street: 'Elm Street' },
    ]);

    expect(turns).toEqual(['Turn right onto Elm Street']);
  });

  test('a crossover into a parallel busway is one step', () => {
    const turns = listSpokenTurns('0,0 0,200 -8,200 -8,400', [
      { maneuver: 'left' },
      { maneuver: 'right', street: 'Busway' },
    ]);

    expect(turns).toEqual(['Keep left onto Busway']);
  });

  test('a street that jogs by 10 m at a crossing continues straight', () => {
    const turns = listSpokenTurns('0,0 0,200 10,200 10,400', [
      { maneuver: 'right', street: 'Elm Street' },
      { maneuver: 'left', street: 'Main Street' },
    ]);

    expect(turns).toEqual(['Continue straight to stay on Main Street']);
  });

  test('two turns 40 m apart stay two turns', () => {
    const turns = listSpokenTurns('0,0 0,200 40,200 40,400', [
      { maneuver: 'right', street: 'Elm Street' },
      { maneuver: 'left', street: 'Oak Street' },
    ]);

    expect(turns).toEqual(['Turn right onto Elm Street', 'Turn left onto Oak Street']);
  });

  test('a shallow merge with no other street to take is silent', () => {
    expect(
      listSpokenTurns('0,0 0,200 50,400', [{ maneuver: 'slight_right', isForced: true }]),
    ).toEqual([]);
  });

  test('the same bend at a fork is spoken', () => {
    expect(listSpokenTurns('0,0 0,200 50,400', [{ maneuver: 'slight_right' }])).toEqual([
      'Bear right',
    ]);
  });

  test('a full circle of a roundabout is described as turning back', () => {
    const turns = listSpokenTurns('0,0 0,200 0,0', [
      {
        maneuver: 'roundabout_counterclockwise',
        street: 'Main Street',
        roundabout: { exit: 4, turnDegrees: -180 },
      },
    ]);

    expect(turns).toEqual([
      'At the roundabout, take the fourth exit to turn back onto Main Street',
    ]);
  });

  test('an unnamed ramp is described by its sign', () => {
    const turns = listSpokenTurns('0,0 0,200 50,400', [
      { maneuver: 'ramp_right', signedDestination: 'Airport' },
    ]);

    expect(turns).toEqual(['Take the ramp on the right toward Airport']);
  });

  test.each([
    ['St Marys Rd', 'St Marys Road'],
    ['E Street', 'E Street'],
    ['W. 5th Ave.', 'West 5th Avenue'],
  ])('%s is spoken as %s', (street, expected) => {
    expect(listSpokenTurns('0,0 0,200 200,200', [{ maneuver: 'right', street }])).toEqual([
      `Turn right onto ${expected}`,
    ]);
  });
});
