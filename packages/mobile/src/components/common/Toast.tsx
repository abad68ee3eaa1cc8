// Draws the current toast on the focused page.
import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { useToastMessage } from '../../context/ToastContext';
import { useTripSummary } from '../../context/TripContext';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { AppText } from './AppText';

const MARGIN = 12;
const ATTRIBUTION_CLEARANCE = 36;
const BUTTON_COLUMN_WIDTH = 76;

interface ToastProps {
  /** By default, an edge of the uncovered part of the map. */
  position?: { left: number; right: number; bottom: number };
}

export function Toast({ position }: ToastProps): ReactNode {
  const message = useToastMessage();
  const isFocused = useIsFocused();
  return (
    isFocused &&
    message !== null && (
      <ToastCard key={message} message={message} position={position} />
    )
  );
}

function ToastCard({
  message,
  position,
}: ToastProps & { message: string }): ReactNode {
  const { tw, colors, shadows } = useTheme();
  const insets = useMapState(state => state.insets);
  const opacity = useEntranceAnimation();
  // During a drive the vehicle marker is at the bottom of the map.
  const edges = useTripSummary().isDriving
    ? { right: insets.right + MARGIN, top: insets.top + MARGIN }
    : {
        right: insets.right + BUTTON_COLUMN_WIDTH,
        bottom: insets.bottom + ATTRIBUTION_CLEARANCE,
      };
  return (
    <Animated.View
      role="alert"
      style={[
        tw`absolute flex-row items-center gap-2.5 rounded-2xl bg-toast px-3.5 py-3`,
        shadows.floating,
        { opacity, pointerEvents: 'none' },
        position ?? { left: insets.left + MARGIN, ...edges },
      ]}
    >
      <Info size={19} color={colors.white} />
      <AppText
        variant="callout"
        color="white"
        maxFontSizeMultiplier={1.5}
        style={tw`shrink`}
      >
        {message}
      </AppText>
    </Animated.View>
  );
}
