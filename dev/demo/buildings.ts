import { findDistrict } from './districts';
import type { Way } from './mainStreets';
import {
  closeRing,
  getLength,
  movePoint,
  RIGHT_ANGLE,
  splitLine,
  type Point,
  type Pose,
} from './planarGeometry';
import type { Random } from './random';
import { getClearanceM, type WayIndex } from './wayIndex';

const RETRY_STEP_M = 4;
/** A building that does not fit is tried again at the next scale. */
const FOOTPRINT_SCALES = [1, 0.7];
const ROW_COUNT = 2;
const KERB_MARGIN_M = 0.6;

/** Lines both sides of `streets` with buildings wherever there is room, and adds them to `index`. */
export function placeBuildings(streets: Way[], index: WayIndex, random: Random): Way[] {
  const buildings: Way[] = [];

  /** Returns the length of street that the attempt has used. */
  function placeBuilding(street: Way, { point, angle }: Pose, rowIndex: number): number {
    const district = findDistrict(point);
    const setbackM = district?.rowSetbacksM[rowIndex];
    if (!district || setbackM === undefined) return RETRY_STEP_M;

    const widthM = random.getNumber(...district.buildingWidthM);
    const depthM = random.getNumber(...district.buildingDepthM);
    const offsetM = getClearanceM(street) + KERB_MARGIN_M + setbackM * random.getNumber(0.8, 1.2);
    const corner = { point: movePoint(point, angle + RIGHT_ANGLE, offsetM), angle };
    for (const scale of FOOTPRINT_SCALES) {
      const points = createFootprint(corner, widthM * scale, depthM * scale, random);
      if (!index.isVacant(points)) continue;
      const building = { tags: { building: 'yes' }, points };
      index.addWay(building);
      buildings.push(building);
      return widthM * scale + district.buildingGapM;
    }
    return RETRY_STEP_M;
  }

  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += 1) {
    for (const street of streets) {
      const lengthM = getLength(street.points);
      for (const line of [street.points, street.points.toReversed()]) {
        let distanceM = 0;
        while (distanceM < lengthM) {
          distanceM += placeBuilding(street, splitLine(line, distanceM).pose, rowIndex);
        }
      }
    }
  }
  return buildings;
}

/** Returns a rectangle to the left of `corner`, sometimes with a notch at the back. */
function createFootprint(corner: Pose, widthM: number, depthM: number, random: Random): Point[] {
  const notchX = random.getNumber(0.35, 0.65);
  const notchY = random.getNumber(0.55, 0.75);
  // prettier-ignore
  const unitOutline: Point[] = random.getBoolean(0.35)
    ? [[0, 0], [1, 0], [1, notchY], [notchX, notchY], [notchX, 1], [0, 1]]
    : [[0, 0], [1, 0], [1, 1], [0, 1]];
  return closeRing(
    unitOutline.map(([x, y]) =>
      movePoint(
        movePoint(corner.point, corner.angle, x * widthM),
        corner.angle + RIGHT_ANGLE,
        y * depthM,
      ),
    ),
  );
}
