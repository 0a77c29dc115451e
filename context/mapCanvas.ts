import type { FeatureCollection } from 'geojson';

/** A layer in the Mapbox style specification, limited to what MapLibre also draws. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'circle' | 'symbol';
  /** A key of `MapCanvasProps.sources`. */
  source: string;
  minzoom?: number;
  /** The style filters only by the `match` operator, on one property. */
  filter?: ['match', ['get', string], string[], true, false];
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
  /** Stands for `text-font`, because each renderer has its own fonts. */
  fontWeight?: 'medium' | 'bold';
}

export interface MapStyle {
  backgroundColor: string;
  /** From bottom to top. */
  layers: MapLayer[];
}

/** GeoJSON, or the URI of a GeoJSON file. */
export type MapSourceData = FeatureCollection | string;

export interface MapCamera {
  center: [lon: number, lat: number];
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  pitch: number;
  /** `center` is drawn in the middle of the area inside this padding, in dp. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** Duration of the constant-speed animation to this camera; 0 jumps. */
  durationMs: number;
}

export interface MapCameraMove {
  zoom: number;
  /** False when an animation moved the camera. */
  isGesture: boolean;
}

/** A map renderer that fills its parent. It draws what it is given and decides nothing. */
export interface MapCanvasProps {
  mapStyle: MapStyle;
  /**
   * The keys, and which values are URIs, are fixed while the canvas is mounted. A value is sent to
   * the renderer only when its identity changes.
   */
  sources: Record<string, MapSourceData>;
  /** Applied when its identity changes. Null leaves the camera to the driver's gestures. */
  camera: MapCamera | null;
  /** Height of the canvas's bottom edge that other views cover, in dp. */
  bottomInset: number;
  onCameraMove(move: MapCameraMove): void;
}
