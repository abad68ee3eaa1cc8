// Whether a narrow screen or a large text size calls for the short form of a label.
import { useWindowDimensions } from 'react-native';
import { useScreenLayout } from './useScreenLayout';

/** The panel width that the long forms need at the default text size. */
const MIN_LONG_LABEL_PANEL_WIDTH = 360;

export function useHasShortLabels(): boolean {
  const { fontScale } = useWindowDimensions();
  const { panel } = useScreenLayout();
  return panel.width / fontScale < MIN_LONG_LABEL_PANEL_WIDTH;
}
