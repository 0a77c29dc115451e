import { InputError } from '../../imports/inputError.js';
import type { Point } from '../../geometry/line.js';
import type { FeatureProperties } from '../schemas.js';
import { assemblePolygons } from './assemblePolygons.js';
import { classifyTags, isArea } from './classifyTags.js';
import {
  createFeatureCollector,
  type BaseMapContent,
  type FeatureCollector,
} from './featureCollector.js';
import { createNodeIndex, type NodeIndex } from './nodeIndex.js';
import { readOsmFile, type OsmElement, type OsmRelation } from './readOsmFile.js';

export interface BaseMapOptions {
  filePath: string;
  /** Over `maxBytes`, the map keeps what is near these, or near the extract's center if none. */
  stops: Point[];
  maxBytes: number;
  reportProgress(fraction: number): void;
}

interface Multipolygon {
  properties: FeatureProperties;
  members: OsmRelation['members'];
}

/** Reads the file twice, because relations come last and name the ways to keep for them. */
export async function buildBaseMap({
  filePath,
  stops,
  maxBytes,
  reportProgress,
}: BaseMapOptions): Promise<BaseMapContent> {
  const { nodeCount, multipolygons } = await surveyFile(filePath, (fraction) =>
    reportProgress(fraction / 2),
  );
  const memberWayIds = new Set(
    multipolygons.flatMap(({ members }) => members.map(({ ref }) => ref)),
  );
  const memberWays = new Map<number, number[]>();
  const nodes = createNodeIndex(nodeCount);
  let collector: FeatureCollector | undefined;
  let hasStreets = false;

  function visitElement(element: OsmElement): void {
    if (element.type === 'node') nodes.addNode(element.id, element.lat, element.lon);
    if (element.type !== 'way') return;
    if (memberWayIds.has(element.id)) memberWays.set(element.id, element.refs);
    const properties = classifyTags(element.tags);
    if (!properties) return;

    // Nodes precede ways, so the extract's center is known by now.
    collector ??= createFeatureCollector(
      stops.length > 0 ? stops : [nodes.getMedianPoint()],
      maxBytes,
    );
    const geometries = isArea(properties)
      ? assemblePolygons([element.refs], [], nodes)
      : splitAtMissingNodes(element.refs, nodes).map((line) => [line]);
    for (const parts of geometries) collector.addFeature(properties, parts);
    hasStreets ||= properties.kind === 'road' && geometries.length > 0;
  }

  await readOsmFile(filePath, visitElement, (fraction) => reportProgress((1 + fraction) / 2));
  if (!collector || !hasStreets) throw new InputError('The map file contains no streets.');

  for (const { properties, members } of multipolygons) {
    const outerMembers = members.filter((member) => member.role !== 'inner');
    const innerMembers = members.filter((member) => member.role === 'inner');
    const [outerWays = [], innerWays = []] = [outerMembers, innerMembers].map((group) =>
      group.map(({ ref }) => memberWays.get(ref) ?? []),
    );
    for (const rings of assemblePolygons(outerWays, innerWays, nodes))
      collector.addFeature(properties, rings);
  }
  return collector.getContent();
}

async function surveyFile(filePath: string, reportProgress: (fraction: number) => void) {
  let nodeCount = 0;
  const multipolygons: Multipolygon[] = [];

  function visitElement(element: OsmElement): void {
    if (element.type === 'node') nodeCount++;
    if (element.type !== 'relation' || element.tags?.type !== 'multipolygon') return;
    const properties = classifyTags(element.tags);
    const members = element.members.filter((member) => member.type === 'way');
    if (properties && isArea(properties)) multipolygons.push({ properties, members });
  }

  await readOsmFile(filePath, visitElement, reportProgress);
  return { nodeCount, multipolygons };
}

/** An extract can omit the nodes of a way that lie outside its boundary. */
function splitAtMissingNodes(nodeIds: number[], nodes: NodeIndex): Point[][] {
  const lines: Point[][] = [[]];
  for (const nodeId of nodeIds) {
    const point = nodes.findPoint(nodeId);
    if (point) lines.at(-1)!.push(point);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}
