import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
  type CameraStop,
} from '@rnmapbox/maps';
import { memo, useEffect, useMemo, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import type { MapCamera, MapCanvasProps, MapLayer } from '@/context/mapCanvas';

/** The only remote resource in the style. A glyph request carries no position. */
const GLYPHS_URL = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';
const FONT_STACKS = {
  medium: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  bold: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
};
const ORNAMENT_MARGIN = 6;
const LOGO_WIDTH = 90;

/** Returns the phone's map renderer. It mounts no map until the SDK has accepted `accessToken`. */
export function createMapboxCanvas(accessToken: string): ComponentType<MapCanvasProps> {
  // Runs once: on Android, each `setTelemetryEnabled` creates a map view that is never destroyed.
  let configuration: Promise<void> | undefined;

  return function MapboxCanvas(props: MapCanvasProps) {
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      configuration ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
      void configuration.then(() => setIsConfigured(true));
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}

function MapboxMap({ mapStyle, sources, camera, bottomInset, onCameraMove }: MapCanvasProps) {
  const cameraStop = useMemo(() => (camera ? toCameraStop(camera) : undefined), [camera]);
  const [initialCameraStop] = useState(cameraStop);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={createStyleJson(mapStyle.backgroundColor)}
      projection="mercator"
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom }}
      onCameraChanged={({ properties, gestures }) =>
        onCameraMove({ zoom: properties.zoom, isGesture: gestures.isGestureActive })
      }
    >
      <Camera defaultSettings={initialCameraStop} {...cameraStop} />
      {/* ShapeSource is a PureComponent: without children it serializes only changed data. */}
      {Object.entries(sources).map(([id, data]) =>
        typeof data === 'string' ? (
          <ShapeSource key={id} id={id} url={data} />
        ) : (
          <ShapeSource key={id} id={id} shape={data} />
        ),
      )}
      {mapStyle.layers.map((layer) => (
        <MapboxLayer key={layer.id} layer={layer} />
      ))}
    </MapView>
  );
}

const MapboxLayer = memo(function MapboxLayer({ layer }: { layer: MapLayer }) {
  const style: object = {
    ...toCamelCaseKeys({ ...layer.layout, ...layer.paint }),
    ...(layer.fontWeight && { textFont: FONT_STACKS[layer.fontWeight] }),
  };
  const { id, source, minzoom, filter } = layer;
  const layerProps = { id, sourceID: source, minZoomLevel: minzoom, filter, style };

  switch (layer.type) {
    case 'fill':
      return <FillLayer {...layerProps} />;
    case 'line':
      return <LineLayer {...layerProps} />;
    case 'circle':
      return <CircleLayer {...layerProps} />;
    case 'symbol':
      return <SymbolLayer {...layerProps} />;
  }
});

/** Without a `styleJSON`, the SDK loads Mapbox Streets and requests tiles around the vehicle. */
function createStyleJson(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: GLYPHS_URL,
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': backgroundColor } }],
  });
}

function toCameraStop({
  center,
  zoom,
  bearing,
  pitch,
  padding,
  durationMs,
}: MapCamera): CameraStop {
  return {
    centerCoordinate: center,
    zoomLevel: zoom,
    heading: bearing,
    pitch,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationDuration: durationMs,
    animationMode: durationMs > 0 ? 'linearTo' : 'none',
  };
}

function toCamelCaseKeys(properties: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/-([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}
