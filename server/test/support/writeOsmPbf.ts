import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; id: number; role: string }[];
  tags: OsmTags;
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations?: OsmRelation[];
}

const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPE_CODES = { node: 0, way: 1, relation: 2 };

/**
 * Encodes `data` as an .osm.pbf file, sorted by type and ID as Valhalla requires. The field numbers
 * are those of the format's fileformat.proto and osmformat.proto.
 */
export function writeOsmPbf(data: OsmData): Buffer {
  const header = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    encodeFileBlock('OSMData', encodePrimitiveBlock(data)),
  ]);
}

function encodePrimitiveBlock({ nodes, ways, relations = [] }: OsmData): Uint8Array {
  const stringIndexes = new Map([['', 0]]);

  function getStringIndex(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  function writeTags(pbf: Pbf, tags: OsmTags = {}): void {
    pbf.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(tags).map(getStringIndex));
  }

  const groups = [
    encodeGroup(1, nodes, (pbf, node) => {
      pbf.writeSVarintField(1, node.id);
      writeTags(pbf, node.tags);
      pbf.writeSVarintField(8, Math.round(node.lat * COORDINATE_UNITS_PER_DEGREE));
      pbf.writeSVarintField(9, Math.round(node.lon * COORDINATE_UNITS_PER_DEGREE));
    }),
    encodeGroup(3, ways, (pbf, way) => {
      pbf.writeVarintField(1, way.id);
      writeTags(pbf, way.tags);
      pbf.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    }),
    encodeGroup(4, relations, (pbf, { id, members, tags }) => {
      const roleIndexes = members.map((member) => getStringIndex(member.role));
      const typeCodes = members.map((member) => MEMBER_TYPE_CODES[member.type]);
      pbf.writeVarintField(1, id);
      writeTags(pbf, tags);
      pbf.writePackedVarint(8, roleIndexes);
      pbf.writePackedSVarint(9, encodeDeltas(members.map((member) => member.id)));
      pbf.writePackedVarint(10, typeCodes);
    }),
  ];
  const stringTable = encodeMessage((pbf) => {
    for (const text of stringIndexes.keys()) pbf.writeStringField(1, text);
  });
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    for (const group of groups) pbf.writeBytesField(2, group);
  });
}

function encodeGroup<Element extends { id: number }>(
  fieldNumber: number,
  elements: Element[],
  writeElement: (pbf: Pbf, element: Element) => void,
): Uint8Array {
  return encodeMessage((pbf) => {
    for (const element of [...elements].sort((a, b) => a.id - b.id)) {
      pbf.writeMessage(fieldNumber, () => writeElement(pbf, element), element);
    }
  });
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const blobHeader = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(blobHeader.length);
  return Buffer.concat([headerLength, blobHeader, blob]);
}

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
