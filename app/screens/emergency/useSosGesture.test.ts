import { act, renderHook } from '@testing-library/react-native';

import { SOS_CONFIRM_MS, SOS_HOLD_MS, useSosGesture } from './useSosGesture';

const TAP_MS = 100;

jest.useFakeTimers();

function renderGesture() {
  const onTrigger = jest.fn();
  const haptics = { playTick: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() };
  const { result } = renderHook(() => useSosGesture(haptics, onTrigger));

  function pressFor(durationMs: number) {
    act(() => result.current.pressHandlers.onPressIn());
    act(() => jest.advanceTimersByTime(durationMs));
    act(() => result.current.pressHandlers.onPressOut());
    act(() => result.current.pressHandlers.onPress());
  }
  return { result, onTrigger, haptics, pressFor };
}

test('a full hold triggers one alert and asks for no confirmation', () => {
  const { result, onTrigger, pressFor } = renderGesture();
  pressFor(SOS_HOLD_MS);
  expect(onTrigger).toHaveBeenCalledTimes(1);
  expect(result.current.phase).toBe('idle');
});

test('a hold ticks while it lasts', () => {
  const { haptics, pressFor } = renderGesture();
  pressFor(SOS_HOLD_MS - 1);
  expect(haptics.playTick).toHaveBeenCalledTimes(5);
});

test('a hold released early asks for confirmation', () => {
  const { result, onTrigger, pressFor } = renderGesture();
  pressFor(SOS_HOLD_MS - 1);
  expect(result.current.phase).toBe('confirming');
  expect(onTrigger).not.toHaveBeenCalled();
});

test('a second tap confirms', () => {
  const { onTrigger, pressFor } = renderGesture();
  pressFor(TAP_MS);
  pressFor(TAP_MS);
  expect(onTrigger).toHaveBeenCalledTimes(1);
});

test('an unconfirmed tap expires without an alert', () => {
  const { result, onTrigger, pressFor } = renderGesture();
  pressFor(TAP_MS);
  act(() => jest.advanceTimersByTime(SOS_CONFIRM_MS));
  expect(result.current.phase).toBe('idle');
  expect(onTrigger).not.toHaveBeenCalled();
});
