// The library's own fake of its native modules. Its JavaScript, which checks styles, runs for real.
import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { MAP_COLORS } from '@/app/screens/trip/map/mapColors';
import { createMapStyle } from '@/app/screens/trip/map/mapStyle';
import type { MapCanvasProps } from '@/context/mapCanvas';

import { createMapboxCanvas } from './mapboxCanvas';

const nativeModule = NativeModules.RNMBXModule;
// Both native modules export this event type, but the library's fake lacks it.
nativeModule.EventTypes.CameraChanged = 'CameraChanged';

let MapboxCanvas: ReturnType<typeof createMapboxCanvas>;
const PROPS: MapCanvasProps = {
  mapStyle: createMapStyle(MAP_COLORS.day),
  sources: { baseMap: 'file:///map.geojson', stops: { type: 'FeatureCollection', features: [] } },
  camera: {
    center: [-106.6, 51.1],
    zoom: 16,
    bearing: 90,
    pitch: 48,
    padding: { top: 200, right: 0, bottom: 0, left: 0 },
    durationMs: 1000,
  },
  bottomInset: 0,
  onCameraMove() {},
};

function findNativeViews(name: string) {
  return screen.UNSAFE_root.findAll((view) => view.type === name);
}

async function renderCanvas(props = PROPS) {
  render(<MapboxCanvas {...props} />);
  await act(async () => {});
  // MapView mounts its native view after its first layout.
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await act(async () => {});
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.setAccessToken.mockResolvedValue('pk.test');
  MapboxCanvas = createMapboxCanvas('pk.test');
});

test('mounts no map until the access token is set', () => {
  nativeModule.setAccessToken.mockReturnValue(new Promise(() => {}));

  render(<MapboxCanvas {...PROPS} />);

  expect(nativeModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(screen.toJSON()).toBeNull();
});

test('turns telemetry off', async () => {
  await renderCanvas();

  expect(nativeModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('turns telemetry off only once for two mounts', async () => {
  await renderCanvas();
  screen.unmount();

  await renderCanvas();

  expect(nativeModule.setTelemetryEnabled).toHaveBeenCalledTimes(1);
});

test('loads a style that has no tile source', async () => {
  await renderCanvas();

  const [mapView] = findNativeViews('RNMBXMapView');
  expect(JSON.parse(mapView.props.styleURL).sources).toEqual({});
});

test('loads the base map from its file', async () => {
  await renderCanvas();

  const [baseMap] = findNativeViews('RNMBXShapeSource');
  expect(baseMap.props).toMatchObject({ id: 'baseMap', url: 'file:///map.geojson' });
});

test('draws every layer of the style, in order', async () => {
  await renderCanvas();

  const layers = screen.UNSAFE_root.findAll((view) => /^RNMBX\w+Layer$/.test(String(view.type)));
  expect(layers.map((layer) => layer.props.id)).toEqual(PROPS.mapStyle.layers.map(({ id }) => id));
});

test('animates the camera at constant speed', async () => {
  await renderCanvas();

  const [camera] = findNativeViews('RNMBXCamera');
  expect(camera.props.stop).toMatchObject({
    heading: 90,
    paddingTop: 200,
    mode: 'Linear',
    duration: 1000,
  });
});

test('leaves the camera alone when it is null', async () => {
  await renderCanvas();

  screen.rerender(<MapboxCanvas {...PROPS} camera={null} />);

  expect(findNativeViews('RNMBXCamera')[0].props.stop).toBeNull();
});

test('does not serialize an unchanged source again', async () => {
  const toJSON = jest.fn(() => PROPS.sources.stops);
  const stops = { type: 'FeatureCollection' as const, features: [], toJSON };
  await renderCanvas({ ...PROPS, sources: { stops } });
  toJSON.mockClear();

  screen.rerender(<MapboxCanvas {...PROPS} sources={{ stops }} camera={null} />);

  expect(toJSON).not.toHaveBeenCalled();
});

test('reports a gesture', async () => {
  const onCameraMove = jest.fn();
  await renderCanvas({ ...PROPS, onCameraMove });
  const payload = { properties: { zoom: 14 }, gestures: { isGestureActive: true } };

  findNativeViews('RNMBXMapView')[0].props.onCameraChanged({
    nativeEvent: { payload: JSON.stringify(payload) },
  });

  expect(onCameraMove).toHaveBeenCalledWith({ zoom: 14, isGesture: true });
});
