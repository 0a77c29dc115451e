import type { MapLayer } from '@/context/mapCanvas';

import type { MapColors } from './mapColors';
import { interpolateByZoom, matchKind, ROUND_LINE } from './styleExpressions';

const ROUTE_WIDTH = interpolateByZoom({ 11: 3, 16: 10 });
const ROUTE_CASING_WIDTH = interpolateByZoom({ 11: 5, 16: 15 });
const ROUTE_SOURCES = ['farRoute', 'nearRoute'];
const MIN_TURN_ARROW_ZOOM = 15;

function createLineLayer(
  id: string,
  source: string,
  kind: string,
  paint: MapLayer['paint'],
): MapLayer {
  return { id, type: 'line', source, filter: matchKind(kind), layout: ROUND_LINE, paint };
}

function createRouteLineLayers(name: string, kind: string, color: string, width: unknown) {
  return ROUTE_SOURCES.map((source) =>
    createLineLayer(`${source}${name}`, source, kind, { 'line-color': color, 'line-width': width }),
  );
}

/** The remaining route is above the driven route, so a street driven twice stays in color. */
export function createRouteLayers(colors: MapColors): MapLayer[] {
  return [
    ...createRouteLineLayers('Driven', 'driven', colors.drivenRoute, ROUTE_WIDTH),
    ...createRouteLineLayers('Casing', 'remaining', colors.routeCasing, ROUTE_CASING_WIDTH),
    ...createRouteLineLayers('Line', 'remaining', colors.route, ROUTE_WIDTH),
    createLineLayer('rerouteCasing', 'reroute', 'remaining', {
      'line-color': colors.routeCasing,
      'line-width': ROUTE_CASING_WIDTH,
    }),
    {
      ...createLineLayer('rerouteLine', 'reroute', 'remaining', {
        'line-color': colors.reroute,
        'line-width': ROUTE_WIDTH,
        'line-dasharray': [1.4, 0.9],
      }),
      layout: { 'line-join': 'round' },
    },
    ...createTurnArrowLayers(colors).map((layer) => ({ ...layer, minzoom: MIN_TURN_ARROW_ZOOM })),
  ];
}

function createTurnArrowLayers({ marker, markerOutline }: MapColors): MapLayer[] {
  return [
    createLineLayer('turnShaftCasing', 'turnArrow', 'shaft', {
      'line-color': markerOutline,
      'line-width': 13,
    }),
    createLineLayer('turnHeadCasing', 'turnArrow', 'head', {
      'line-color': markerOutline,
      'line-width': 5,
    }),
    createLineLayer('turnShaft', 'turnArrow', 'shaft', { 'line-color': marker, 'line-width': 8 }),
    {
      id: 'turnHead',
      type: 'fill',
      source: 'turnArrow',
      filter: matchKind('head'),
      paint: { 'fill-color': marker },
    },
  ];
}

function matchStopKind<Value>(values: { next: Value; passed: Value; upcoming: Value }) {
  return ['match', ['get', 'kind'], 'next', values.next, 'passed', values.passed, values.upcoming];
}

export function createStopLayers(colors: MapColors): MapLayer[] {
  const { markerOutline, drivenRoute } = colors;
  return [
    {
      id: 'stop',
      type: 'circle',
      source: 'stops',
      layout: { 'circle-sort-key': matchStopKind({ next: 2, upcoming: 1, passed: 0 }) },
      paint: {
        'circle-color': colors.marker,
        'circle-radius': interpolateByZoom({
          11: matchStopKind({ next: 5, passed: 1.5, upcoming: 2 }),
          16: matchStopKind({ next: 9, passed: 4, upcoming: 6 }),
        }),
        'circle-stroke-width': interpolateByZoom({
          11: matchStopKind({ next: 3, passed: 1, upcoming: 1.2 }),
          16: matchStopKind({ next: 4, passed: 2.5, upcoming: 3 }),
        }),
        'circle-stroke-color': matchStopKind({
          next: markerOutline,
          passed: drivenRoute,
          upcoming: markerOutline,
        }),
      },
    },
    { ...createStopLabelLayer('upcoming', 13, colors), minzoom: 14.5 },
    createStopLabelLayer('next', 15, colors),
  ];
}

function createStopLabelLayer(kind: string, textSize: number, colors: MapColors): MapLayer {
  return {
    id: `${kind}StopLabel`,
    type: 'symbol',
    source: 'stopLabels',
    filter: matchKind(kind),
    fontWeight: 'bold',
    layout: {
      'text-field': ['get', 'name'],
      'text-size': textSize,
      'text-anchor': 'bottom-left',
      'text-justify': 'left',
      'text-offset': kind === 'next' ? [1.4, -0.9] : [0.8, -0.5],
      'text-max-width': 9,
    },
    paint: {
      'text-color': colors.stopLabel,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 2,
    },
  };
}

/** The vehicle while the camera does not follow it. */
export function createVehicleLayers(colors: MapColors): MapLayer[] {
  return [
    {
      id: 'vehicleDisc',
      type: 'circle',
      source: 'vehicle',
      filter: matchKind('disc'),
      paint: {
        'circle-color': colors.marker,
        'circle-radius': 16,
        'circle-stroke-color': colors.vehicle,
        'circle-stroke-width': 2,
        'circle-pitch-alignment': 'map',
      },
    },
    {
      id: 'vehicleChevron',
      type: 'fill',
      source: 'vehicle',
      filter: matchKind('chevron'),
      paint: { 'fill-color': colors.vehicle },
    },
  ];
}
