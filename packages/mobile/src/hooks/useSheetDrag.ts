// Animates a sheet's height to its detent, and lets a drag choose another.
import { clamp } from '@throughline/shared';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  Keyboard,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { findNearestIndex } from '../helpers/sheetDetents';

const DRAG_THRESHOLD = 6;
/** A release is projected this far ahead at its velocity. */
const FLING_PROJECTION_MS = 180;

interface SheetDragOptions {
  /** Ascending. */
  heights: number[];
  detentIndex: number;
  /** The height from which the sheet enters. */
  initialHeight: number;
  onDetentChange(index: number): void;
}

interface SheetDrag {
  animatedHeight: Animated.Value;
  /** True during a drag and the animation that follows a change of detent. */
  isMoving: boolean;
  panHandlers: GestureResponderHandlers;
}

export function useSheetDrag(options: SheetDragOptions): SheetDrag {
  const { isMotionReduced } = useTheme();
  const targetHeight = options.heights[options.detentIndex] ?? 0;
  const [animatedHeight] = useState(
    () => new Animated.Value(options.initialHeight)
  );
  const [isDragging, setIsDragging] = useState(false);
  const [settledHeight, setSettledHeight] = useState<number | null>(null);
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  useEffect(() => {
    if (isDragging) return;
    const config = { toValue: targetHeight, useNativeDriver: true };
    const animation = isMotionReduced
      ? Animated.timing(animatedHeight, { ...config, duration: 0 })
      : Animated.spring(animatedHeight, {
          ...config,
          stiffness: 380,
          damping: 38,
          overshootClamping: true,
          restDisplacementThreshold: 0.5,
          restSpeedThreshold: 5,
        });
    animation.start(
      ({ finished }) => finished && setSettledHeight(targetHeight)
    );
    return () => animation.stop();
  }, [animatedHeight, targetHeight, isDragging, isMotionReduced]);

  const [panResponder] = useState(() => {
    function getDraggedHeight(distance: number): number {
      const { heights, detentIndex } = latestOptions.current;
      return clamp(
        (heights[detentIndex] ?? 0) - distance,
        Math.min(...heights),
        Math.max(...heights)
      );
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dy) > Math.max(DRAG_THRESHOLD, Math.abs(dx)),
      onPanResponderGrant: () => {
        Keyboard.dismiss();
        setIsDragging(true);
        setSettledHeight(null);
      },
      onPanResponderMove: (_event, { dy }) =>
        animatedHeight.setValue(getDraggedHeight(dy)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        const { heights, onDetentChange } = latestOptions.current;
        onDetentChange(
          findNearestIndex(
            heights,
            getDraggedHeight(dy + vy * FLING_PROJECTION_MS)
          )
        );
        setIsDragging(false);
      },
      onPanResponderTerminate: () => setIsDragging(false),
      onPanResponderTerminationRequest: () => false,
    });
  });

  return {
    animatedHeight,
    isMoving: settledHeight !== targetHeight,
    panHandlers: panResponder.panHandlers,
  };
}
