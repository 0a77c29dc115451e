import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { createForegroundMonitor } from './foregroundMonitor';

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));

const emitStates = (...states: string[]) =>
  states.forEach((state) => DeviceEventEmitter.emit('change', state));

test('reports each return to the foreground, also from an iOS system prompt', () => {
  const listener = jest.fn();
  createForegroundMonitor().subscribe(listener);

  emitStates('inactive', 'background', 'active', 'inactive', 'active');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports the closing of quick settings on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  createForegroundMonitor().subscribe(listener);
  platform.restore();

  DeviceEventEmitter.emit('focus');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createForegroundMonitor().subscribe(listener);

  unsubscribe();
  emitStates('active');

  expect(listener).not.toHaveBeenCalled();
});
