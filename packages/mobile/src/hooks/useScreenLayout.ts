// The screen's size and safe area, and where panels go in each orientation.
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const MAX_SIDE_PANEL_WIDTH = 390;
const SIDE_PANEL_MARGIN = 8;

export interface ScreenLayout {
  width: number;
  height: number;
  safeArea: EdgeInsets;
  isLandscape: boolean;
  /** The column of sheets and cards: full width, or the left side in landscape. */
  panel: { left: number; width: number };
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const isLandscape = width > height;
  const panel = isLandscape
    ? {
        left: Math.max(safeArea.left, SIDE_PANEL_MARGIN),
        width: Math.min(MAX_SIDE_PANEL_WIDTH, Math.max(300, width * 0.44)),
      }
    : { left: 0, width };
  return { width, height, safeArea, isLandscape, panel };
}
