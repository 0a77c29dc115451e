import type { MapLayer } from '@/context/mapCanvas';

import type { MapColors } from './mapColors';
import { interpolateByZoom, matchKind, ROUND_LINE } from './styleExpressions';

const ROAD_WIDTHS_BY_ZOOM = {
  11: { motorway: 2, major: 1.4, minor: 0.4, service: 0 },
  14: { motorway: 6, major: 5, minor: 2.6, service: 0.8 },
  18: { motorway: 36, major: 30, minor: 22, service: 10 },
};

/** `casingWidth` is added at the closest zoom and fades out with distance. */
function getRoadWidth(casingWidth: number) {
  function matchRoadClass(zoom: keyof typeof ROAD_WIDTHS_BY_ZOOM, addedWidth: number) {
    const cases = Object.entries(ROAD_WIDTHS_BY_ZOOM[zoom]).flatMap(([roadClass, width]) => [
      roadClass,
      width + addedWidth,
    ]);
    return ['match', ['get', 'roadClass'], ...cases, 0];
  }
  return interpolateByZoom({
    11: matchRoadClass(11, 0),
    14: matchRoadClass(14, casingWidth / 2),
    18: matchRoadClass(18, casingWidth),
  });
}

function createAreaLayer(kind: string, color: string): MapLayer {
  return {
    id: kind,
    type: 'fill',
    source: 'baseMap',
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

export function createBaseMapLayers(colors: MapColors): MapLayer[] {
  const lineLayer = { type: 'line', source: 'baseMap', layout: ROUND_LINE } as const;
  return [
    createAreaLayer('park', colors.park),
    createAreaLayer('water', colors.water),
    {
      ...lineLayer,
      id: 'waterway',
      filter: matchKind('waterway'),
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom({ 11: 1, 18: 10 }) },
    },
    { ...createAreaLayer('building', colors.building), minzoom: 14 },
    {
      ...lineLayer,
      id: 'roadCasing',
      filter: matchKind('road'),
      paint: { 'line-color': colors.roadCasing, 'line-width': getRoadWidth(2.5) },
    },
    {
      ...lineLayer,
      id: 'road',
      filter: matchKind('road'),
      paint: { 'line-color': colors.road, 'line-width': getRoadWidth(0) },
    },
    {
      ...lineLayer,
      id: 'rail',
      filter: matchKind('rail'),
      paint: { 'line-color': colors.rail, 'line-width': interpolateByZoom({ 11: 0.6, 18: 3 }) },
    },
  ];
}

export function createStreetLabelLayer(colors: MapColors): MapLayer {
  return {
    id: 'streetLabel',
    type: 'symbol',
    source: 'streetLabels',
    minzoom: 14.5,
    filter: matchKind('road'),
    fontWeight: 'medium',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['get', 'name'],
      'text-size': 13,
      'text-max-angle': 30,
      'text-padding': 8,
      'text-pitch-alignment': 'viewport',
    },
    paint: {
      'text-color': colors.streetLabel,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.5,
    },
  };
}
