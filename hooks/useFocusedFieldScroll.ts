import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Leaves room for the error or the character count under a field. */
const BOTTOM_MARGIN = SPACING.xl;

function scrollToFocusedField(scrollView: ScrollView): void {
  const field = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!field || !viewport) return;
  // `measureLayout` ignores the scroll offset, and calls nothing for a field in another view.
  field.measureLayout(viewport, (_left, topInContent, _width, fieldHeight) => {
    field.measureInWindow((_fieldLeft, fieldTop) => {
      viewport.measureInWindow((_viewportLeft, viewportTop, _viewportWidth, viewportHeight) => {
        const maxTopInViewport = Math.max(0, viewportHeight - fieldHeight - BOTTOM_MARGIN);
        if (fieldTop - viewportTop <= maxTopInViewport) return;
        scrollView.scrollTo({ y: topInContent - maxTopInViewport });
      });
    });
  });
}

/**
 * Scrolls the focused field into view once the keyboard has made the scroll view shorter.
 * Android does this itself; iOS leaves a multiline field under the keyboard.
 */
export function useFocusedFieldScroll(getScrollView: () => ScrollView | null | undefined): void {
  const handleKeyboardShown = useEffectEvent(() => {
    const scrollView = getScrollView();
    if (scrollView) scrollToFocusedField(scrollView);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);
}
