import type { MapLayer, MapStyle } from '@/context/mapCanvas';

import { createBaseMapLayers, createStreetLabelLayer } from './baseMapLayers';
import type { MapColors } from './mapColors';
import { createRouteLayers, createStopLayers, createVehicleLayers } from './routeLayers';

/** Returns the day or night style, according to `colors`. */
export function createMapStyle(colors: MapColors): MapStyle {
  const layers: MapLayer[] = [
    ...createBaseMapLayers(colors),
    createStreetLabelLayer(colors),
    ...createRouteLayers(colors),
    ...createStopLayers(colors),
    ...createVehicleLayers(colors),
  ];
  return { backgroundColor: colors.land, layers };
}
