import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { METERS_PER_DEGREE, type Point } from '../../src/geometry/line.js';
import { writeOsmPbf, type OsmData, type OsmNode, type OsmTags } from './writeOsmPbf.js';

/** Meters east and north of the map's origin. */
export type Position = [eastM: number, northM: number];

export interface TestWay {
  /** Ways that share a position are connected there. */
  positions: Position[];
  tags: OsmTags;
}

const ORIGIN = { lat: 34.1, lon: -118.1 };
const METERS_PER_LONGITUDE_DEGREE = METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function toPoint([eastM, northM]: Position): Point {
  return [
    ORIGIN.lat + northM / METERS_PER_DEGREE,
    ORIGIN.lon + eastM / METERS_PER_LONGITUDE_DEGREE,
  ];
}

/** Rounded to whole meters. */
export function toPosition([lat, lon]: Point): Position {
  // Adding 0 turns -0 into 0.
  return [
    Math.round((lon - ORIGIN.lon) * METERS_PER_LONGITUDE_DEGREE) + 0,
    Math.round((lat - ORIGIN.lat) * METERS_PER_DEGREE) + 0,
  ];
}

/** Reads "0,0 200,0 200,400", which keeps a path on one line. */
export function parsePath(text: string): Position[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Position);
}

export function createStreet(name: string, pathText: string, tags: OsmTags = {}): TestWay {
  return { positions: parsePath(pathText), tags: { highway: 'residential', name, ...tags } };
}

/** Way IDs count from 1, in the order of `ways`. */
export function createOsmData(ways: TestWay[]): OsmData {
  const nodesByPosition = new Map<string, OsmNode>();

  function getNodeId(position: Position): number {
    const [lat, lon] = toPoint(position);
    const node = nodesByPosition.get(String(position)) ?? {
      id: nodesByPosition.size + 1,
      lat,
      lon,
    };
    nodesByPosition.set(String(position), node);
    return node.id;
  }

  const osmWays = ways.map(({ positions, tags }, index) => ({
    id: index + 1,
    nodeIds: positions.map(getNodeId),
    tags,
  }));
  return { nodes: [...nodesByPosition.values()], ways: osmWays };
}

/** Returns the path of the new file. */
export async function writeMapFile(
  outputDirectory: string,
  content: OsmData | Buffer,
): Promise<string> {
  const filePath = path.join(outputDirectory, `${randomUUID()}.osm.pbf`);
  await writeFile(filePath, Buffer.isBuffer(content) ? content : writeOsmPbf(content));
  return filePath;
}

/** A square grid from the origin: "1st Avenue" and so on run north, "1st Street" and so on east. */
export function createGrid(streetCount: number, blockLengthM: number): TestWay[] {
  const offsetsM = Array.from({ length: streetCount }, (_, index) => index * blockLengthM);
  return offsetsM.flatMap((offsetM, index) => {
    const ordinal = ['1st', '2nd', '3rd'][index] ?? `${index + 1}th`;
    return [
      createStreet(`${ordinal} Avenue`, offsetsM.map((northM) => `${offsetM},${northM}`).join(' ')),
      createStreet(`${ordinal} Street`, offsetsM.map((eastM) => `${eastM},${offsetM}`).join(' ')),
    ];
  });
}
