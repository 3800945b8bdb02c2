import { createContext, useCallback, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const MARGIN = 12;

/** A field passes its view while it has the focus, and null when it loses it. */
export const KeepInViewContext = createContext<(field: View | null) => void>(
  () => undefined,
);

/**
 * Scrolls the focused field into view together with its label and message. The
 * platforms reveal only the input, and iOS only before the keyboard has risen.
 */
export function useFieldInView() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((field: View | null) => {
    focused.current = field;
    if (!content.current || viewport.current.height === 0) {
      return;
    }
    field?.measureLayout(
      content.current,
      (_left, fieldTop, _width, fieldHeight) => {
        const { top, height } = viewport.current;
        const showingItsEnd = fieldTop + fieldHeight + MARGIN - height;
        const y = Math.max(showingItsEnd, Math.min(top, fieldTop));
        if (y !== top) {
          scroller.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }, []);

  const scrollProps = {
    ref: scroller,
    // Otherwise the first tap on a button would only put the keyboard away.
    keyboardShouldPersistTaps: 'handled' as const,
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
      viewport.current.top = event.nativeEvent.contentOffset.y;
    },
    onLayout(event: LayoutChangeEvent) {
      viewport.current.height = event.nativeEvent.layout.height;
      keepInView(focused.current);
    },
  };

  return { content, keepInView, scrollProps };
}
