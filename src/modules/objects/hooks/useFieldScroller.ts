import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

export interface FieldScroller {
  registerField(key: string, view: View | null): void;
  /** Brings the field to the top of the form, the one position that no keyboard covers. */
  scrollToField(key: string): void;
  handleFieldFocus(key: string): void;
}

/** Scrolls `scrollViewRef` to the fields inside `contentRef`, and keeps the focused one above the keyboard. */
export function useFieldScroller(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): FieldScroller {
  const fieldViews = useRef(new Map<string, View | null>());
  const focusedKey = useRef<string | null>(null);

  const scroller = useMemo<FieldScroller>(() => {
    const scrollToField = (key: string): void => {
      if (!contentRef.current) return;
      fieldViews.current.get(key)?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    };
    return {
      scrollToField,
      registerField: (key, view) => void fieldViews.current.set(key, view),
      handleFieldFocus: (key) => {
        focusedKey.current = key;
        if (Keyboard.isVisible()) scrollToField(key);
      },
    };
  }, [contentRef, scrollViewRef]);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => {
        if (focusedKey.current !== null) scroller.scrollToField(focusedKey.current);
      }),
      Keyboard.addListener('keyboardDidHide', () => {
        focusedKey.current = null;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [scroller]);

  return scroller;
}
