import type { LatLon } from './points';

export interface Segment {
  start: LatLon;
  end: LatLon;
  /** Distance along the path at `start`. */
  startM: number;
  /** Always positive. */
  lengthM: number;
  bearing: number;
}

interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A bounding-box tree over consecutive segments. A query is logarithmic in the path's length. */
export interface SegmentTree extends Bounds {
  /** Empty in a leaf. */
  children: SegmentTree[];
  /** Empty in an inner node. */
  segments: Segment[];
}

const MAX_LEAF_SIZE = 4;

export function buildSegmentTree(segments: Segment[]): SegmentTree {
  const tree: SegmentTree = {
    south: Infinity,
    north: -Infinity,
    west: Infinity,
    east: -Infinity,
    children: [],
    segments: [],
  };
  if (segments.length <= MAX_LEAF_SIZE) {
    tree.segments = segments;
    for (const { start, end } of segments) {
      extendBounds(tree, start[0], start[1]);
      extendBounds(tree, end[0], end[1]);
    }
    return tree;
  }
  const middleIndex = Math.ceil(segments.length / 2);
  tree.children = [
    buildSegmentTree(segments.slice(0, middleIndex)),
    buildSegmentTree(segments.slice(middleIndex)),
  ];
  for (const child of tree.children) {
    extendBounds(tree, child.south, child.west);
    extendBounds(tree, child.north, child.east);
  }
  return tree;
}

function extendBounds(bounds: Bounds, lat: number, lon: number): void {
  bounds.south = Math.min(bounds.south, lat);
  bounds.north = Math.max(bounds.north, lat);
  bounds.west = Math.min(bounds.west, lon);
  bounds.east = Math.max(bounds.east, lon);
}

/** Appends to `found`, in path order, the segments of every leaf that overlaps `bounds`. */
export function collectSegments(tree: SegmentTree, bounds: Bounds, found: Segment[]): Segment[] {
  const isOverlapping =
    tree.south <= bounds.north &&
    tree.north >= bounds.south &&
    tree.west <= bounds.east &&
    tree.east >= bounds.west;
  if (isOverlapping) {
    for (const segment of tree.segments) found.push(segment);
    for (const child of tree.children) collectSegments(child, bounds, found);
  }
  return found;
}
