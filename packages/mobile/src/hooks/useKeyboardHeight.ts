// The height of the screen that the keyboard covers, or 0 when it is closed.
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setHeight(0)
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isIos]);

  // Android's height excludes the navigation bar, which the app draws behind.
  return height > 0 && !isIos ? height + bottom : height;
}
