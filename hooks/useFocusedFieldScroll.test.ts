import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type ScrollView } from 'react-native';

import { useFocusedFieldScroll } from './useFocusedFieldScroll';

type OnMeasured = (left: number, top: number, width: number, height: number) => void;

const VIEWPORT = { top: 100, height: 300 };
const SCROLL_OFFSET = 50;

/** Opens the keyboard on a field, and returns the scroll view's `scrollTo`. */
function focusField({ top, height }: { top: number; height: number }) {
  const field = {
    measureLayout: (_viewport: unknown, onMeasured: OnMeasured) => onMeasured(0, top, 0, height),
    measureInWindow: (onMeasured: OnMeasured) =>
      onMeasured(0, VIEWPORT.top + top - SCROLL_OFFSET, 0, height),
  };
  const viewport = {
    measureInWindow: (onMeasured: OnMeasured) => onMeasured(0, VIEWPORT.top, 0, VIEWPORT.height),
  };
  const scrollView = { scrollTo: jest.fn(), getNativeScrollRef: () => viewport };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  renderHook(() => useFocusedFieldScroll(() => scrollView as unknown as ScrollView));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered field to just above the bottom edge', () => {
  expect(focusField({ top: 500, height: 100 })).toHaveBeenCalledWith({ y: 332 });
});

test('shows the top of a field that is taller than the scroll view', () => {
  expect(focusField({ top: 500, height: 400 })).toHaveBeenCalledWith({ y: 500 });
});

test('leaves a visible field where it is', () => {
  expect(focusField({ top: 100, height: 56 })).not.toHaveBeenCalled();
});
