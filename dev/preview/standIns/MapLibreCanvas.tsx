import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapCanvasProps, MapLayer, MapStyle } from '@/context/mapCanvas';

/** With no `glyphs` in the style, MapLibre draws labels from these fonts, which the app loads. */
const FONT_STACKS = { medium: ['Inter_600SemiBold'], bold: ['Inter_700Bold'] };

/** The browser's stand-in for the Mapbox canvas. */
export function MapLibreCanvas({ mapStyle, sources, camera, onCameraMove }: MapCanvasProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const sentSourcesRef = useRef(sources);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportCameraMove = useEffectEvent(onCameraMove);
  const createMap = useEffectEvent((container: HTMLElement) => {
    sentSourcesRef.current = sources;
    const createdMap = new MapLibreMap({
      container,
      style: toStyleSpecification(mapStyle, sources),
      attributionControl: false,
      pitchWithRotate: false,
      touchPitch: false,
    });
    if (camera) createdMap.jumpTo(camera);
    // Screenshots wait for this attribute to go.
    container.toggleAttribute('data-map-loading', true);
    createdMap.on('render', () =>
      container.toggleAttribute('data-map-loading', !createdMap.loaded()),
    );
    return createdMap;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = createMap(containerRef.current);
    createdMap.once('style.load', () => setMap(createdMap));
    createdMap.on('move', (event) =>
      reportCameraMove({ zoom: createdMap.getZoom(), isGesture: Boolean(event.originalEvent) }),
    );
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(toStyleSpecification(mapStyle, sentSourcesRef.current));
  }, [map, mapStyle]);

  useEffect(() => {
    if (!map) return;
    for (const [id, data] of Object.entries(sources)) {
      if (data !== sentSourcesRef.current[id]) void map.getSource<GeoJSONSource>(id)?.setData(data);
    }
    sentSourcesRef.current = sources;
  }, [map, sources]);

  useEffect(() => {
    if (camera) map?.easeTo({ ...camera, duration: camera.durationMs, easing: (time) => time });
  }, [map, camera]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}

function toStyleSpecification(
  { backgroundColor, layers }: MapStyle,
  sources: MapCanvasProps['sources'],
): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(
      Object.entries(sources).map(([id, data]) => [id, { type: 'geojson', data }]),
    ),
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': backgroundColor } },
      ...layers.map(toLayerSpecification),
    ],
  };
}

function toLayerSpecification({ fontWeight, layout, ...layer }: MapLayer): LayerSpecification {
  const font = fontWeight && { 'text-font': FONT_STACKS[fontWeight] };
  return { ...layer, layout: { ...layout, ...font } } as LayerSpecification;
}
