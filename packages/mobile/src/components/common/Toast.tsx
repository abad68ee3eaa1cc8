// Draws the current toast on the focused page.
import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { useToastMessage } from '../../context/ToastContext';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { AppText } from './AppText';

const ATTRIBUTION_CLEARANCE = 36;
const BUTTON_COLUMN_WIDTH = 76;

interface ToastProps {
  /** By default, the bottom of the uncovered part of the map. */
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
  return (
    <Animated.View
      role="alert"
      style={[
        tw`absolute flex-row items-center gap-2.5 rounded-2xl bg-toast px-3.5 py-3`,
        shadows.floating,
        { opacity, pointerEvents: 'none' },
        position ?? {
          left: insets.left + 12,
          right: insets.right + BUTTON_COLUMN_WIDTH,
          bottom: insets.bottom + ATTRIBUTION_CLEARANCE,
        },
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
