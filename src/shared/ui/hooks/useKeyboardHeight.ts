import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * How much of the app the keyboard covers. KeyboardAvoidingView hears only of
 * changes, so it misses a keyboard that stays up from the screen before.
 */
export function useKeyboardHeight(): number {
  const frame = useSafeAreaFrame();
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    // Only iOS gives notice before the keyboard moves.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, event =>
        setTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports a top of 0 for a keyboard that is fading out.
  return top ? Math.max(0, frame.y + frame.height - top) : 0;
}
