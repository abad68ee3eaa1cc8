// A value that runs from 0 to 1 when a component mounts.
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const ENTRANCE_DURATION_MS = 200;

/** With reduced motion the value starts at 1. */
export function useEntranceAnimation(): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0)
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
}
