import type { FeatureProperties } from '../schemas.js';
import type { Tags } from './readOsmFile.js';

const ROAD_CLASSES = new Map<string | undefined, FeatureProperties['roadClass']>([
  ['motorway', 'motorway'],
  ['trunk', 'motorway'],
  ['motorway_link', 'major'],
  ['trunk_link', 'major'],
  ['primary', 'major'],
  ['primary_link', 'major'],
  ['secondary', 'major'],
  ['secondary_link', 'major'],
  ['tertiary', 'major'],
  ['tertiary_link', 'minor'],
  ['unclassified', 'minor'],
  ['residential', 'minor'],
  ['living_street', 'minor'],
  ['busway', 'minor'],
  ['bus_guideway', 'minor'],
  ['road', 'minor'],
  ['service', 'service'],
]);

const RAIL_TAGS = { railway: ['rail', 'light_rail', 'tram', 'subway', 'narrow_gauge'] };
const WATERWAY_TAGS = { waterway: ['river', 'canal', 'stream'] };
const WATER_TAGS = { natural: ['water'], waterway: ['riverbank'], landuse: ['reservoir', 'basin'] };
const PARK_TAGS = {
  leisure: ['park', 'garden', 'golf_course', 'nature_reserve', 'pitch', 'playground'],
  landuse: ['forest', 'grass', 'meadow', 'cemetery', 'recreation_ground', 'village_green'],
  natural: ['wood'],
};

/** Returns null for what the base map does not draw. */
export function classifyTags(tags: Tags = {}): FeatureProperties | null {
  const { name } = tags;
  const roadClass = ROAD_CLASSES.get(tags.highway);
  if (roadClass) return { kind: 'road', roadClass, name: name ?? tags.ref?.split(';')[0] };

  const isAboveGround = !tags.tunnel || tags.tunnel === 'no';
  if (hasAnyTag(tags, RAIL_TAGS) && isAboveGround) return { kind: 'rail' };
  if (hasAnyTag(tags, WATERWAY_TAGS) && isAboveGround) return { kind: 'waterway', name };
  if (hasAnyTag(tags, WATER_TAGS)) return { kind: 'water', name };
  if (tags.building && tags.building !== 'no') return { kind: 'building' };
  return hasAnyTag(tags, PARK_TAGS) ? { kind: 'park', name } : null;
}

export function isArea({ kind }: FeatureProperties): boolean {
  return kind === 'water' || kind === 'park' || kind === 'building';
}

function hasAnyTag(tags: Tags, valuesByKey: Record<string, string[]>): boolean {
  return Object.entries(valuesByKey).some(([key, values]) => values.includes(tags[key] ?? ''));
}
