import { createRoundaboutShape } from './arrowShapes';

/** The direction of the arrowhead on screen, after mirroring. */
function getExitDegrees(turnDegrees: number, isClockwise: boolean): number {
  const { head, isMirrored } = createRoundaboutShape(turnDegrees, isClockwise);
  return isMirrored ? -head.degrees : head.degrees;
}

test.each([
  [90, false],
  [-90, false],
  [90, true],
  [-90, true],
])('a roundabout exit at %d° points that way (clockwise: %s)', (turnDegrees, isClockwise) => {
  expect(getExitDegrees(turnDegrees, isClockwise)).toBe(turnDegrees);
});

test.each([180, -180])('a U-turn of %d° goes all the way round', (turnDegrees) => {
  expect(getExitDegrees(turnDegrees, false)).toBeLessThan(-90);
  expect(getExitDegrees(turnDegrees, true)).toBeGreaterThan(90);
});
