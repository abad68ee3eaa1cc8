// The bottom sheet, with the attribution and the floating buttons above it. It
// drags between detents, and is a side panel in landscape.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useMap } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import {
  computeDetentHeights,
  DETENTS,
  type Detent,
} from '../../helpers/sheetDetents';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useMapInsets } from '../../hooks/useMapInsets';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useSheetDrag } from '../../hooks/useSheetDrag';
import { Attribution } from './Attribution';
import { passThroughStyle, PassThroughView } from './PassThroughView';
import { SheetGrabber } from './SheetGrabber';

/** Space above an expanded sheet, which keeps the attribution visible. */
const ATTRIBUTION_CLEARANCE = 32;
const MIN_BOTTOM_PADDING = 12;
/** On a narrower map the attribution runs below the buttons, not beside them. */
const MIN_WIDE_MAP_WIDTH = 350;
/** A text field in the header is on screen when it takes the focus. */
const MIN_ENTRANCE_HEIGHT = 96;

interface SheetProps extends PropsWithChildren {
  /** Always visible; dragging it moves the sheet. Children go below it. */
  header: ReactNode;
  detent: Detent;
  /** Without it the sheet stays at `detent`. */
  onDetentChange?(detent: Detent): void;
  /** Called for the back button. */
  onClose?(): void;
  /** Floating buttons, in a column at the right edge of the map. */
  controls?: ReactNode;
  /** Floating content above the attribution, at the left edge of the map. */
  accessory?: ReactNode;
  /** The bottom edge of a card that the screen draws at its top. */
  topCardBottom?: number;
  /** Width at the right edge that the camera's subject must stay clear of. */
  rightClearance?: number;
}

export function Sheet({
  header,
  detent,
  onDetentChange,
  onClose,
  controls,
  accessory,
  topCardBottom,
  rightClearance = 0,
  children,
}: SheetProps): ReactNode {
  const { tw, shadows } = useTheme();
  const { width, height, safeArea, isLandscape, panel } = useScreenLayout();
  const { store } = useMap();
  const keyboardHeight = useKeyboardHeight();
  const [headerHeight, setHeaderHeight] = useState(0);

  const topEdge = topCardBottom ?? safeArea.top;
  const bottomPadding = Math.max(safeArea.bottom, MIN_BOTTOM_PADDING);
  const maxHeight =
    height - topEdge - (isLandscape ? 8 : ATTRIBUTION_CLEARANCE);
  const heights = computeDetentHeights(
    headerHeight + bottomPadding,
    maxHeight,
    height
  );
  if (isLandscape) heights.half = maxHeight;

  const { animatedHeight, isMoving, panHandlers } = useSheetDrag({
    heights: DETENTS.map(name => heights[name]),
    // The sheet grows out of the one that it replaces.
    initialHeight: Math.max(
      store.getState().insets.bottom,
      MIN_ENTRANCE_HEIGHT
    ),
    detentIndex: DETENTS.indexOf(detent),
    onDetentChange: index => onDetentChange?.(DETENTS[index] ?? detent),
  });

  // An expanded sheet leaves no map to frame, so the camera stays as at `half`.
  const coveredHeight = Math.min(heights[detent], heights.half);
  const mapLeft = isLandscape ? panel.left + panel.width : 0;
  useMapInsets(
    isLandscape
      ? {
          top: safeArea.top,
          right: safeArea.right + rightClearance,
          bottom: safeArea.bottom,
          left: mapLeft,
        }
      : { top: topEdge, right: rightClearance, bottom: coveredHeight, left: 0 }
  );
  useBackButton(onClose);

  const slideStyle = {
    transform: [{ translateY: Animated.multiply(animatedHeight, -1) }],
  };
  const areControlsCovered = !isLandscape && detent === 'expanded';
  const isMapNarrow = width - mapLeft - safeArea.right < MIN_WIDE_MAP_WIDTH;
  const isBodyHidden = detent === 'collapsed' && !isMoving;

  return (
    <PassThroughView style={tw`absolute inset-0 overflow-hidden`}>
      <Animated.View
        style={[
          passThroughStyle,
          tw`absolute flex-row items-end gap-2 pb-2 pl-2 pr-4`,
          {
            left: mapLeft,
            right: safeArea.right,
            bottom: isLandscape ? safeArea.bottom : 0,
          },
          !isLandscape && slideStyle,
        ]}
      >
        <PassThroughView style={tw`flex-1 items-start gap-2`}>
          {!areControlsCovered && accessory}
          <PassThroughView style={isMapNarrow && tw`-mr-18`}>
            <Attribution />
          </PassThroughView>
        </PassThroughView>
        {!areControlsCovered && (
          <PassThroughView
            style={tw.style('items-end gap-3', isMapNarrow ? 'pb-7' : 'pb-2')}
          >
            {controls}
          </PassThroughView>
        )}
      </Animated.View>

      <Animated.View
        style={[
          tw`absolute rounded-t-sheet bg-background`,
          shadows.sheet,
          panel,
          { top: height, height },
          slideStyle,
        ]}
      >
        <View
          style={{
            height: isMoving ? maxHeight : heights[detent],
            paddingBottom: keyboardHeight,
          }}
        >
          <View
            {...(onDetentChange && panHandlers)}
            // A screen that is not focused is hidden, and measures 0.
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && setHeaderHeight(layout.height)
            }
          >
            {onDetentChange ? (
              <SheetGrabber detent={detent} onDetentChange={onDetentChange} />
            ) : (
              <View style={tw`h-4`} />
            )}
            {header}
          </View>
          <View style={tw.style('flex-1', isBodyHidden && 'hidden')}>
            {children}
          </View>
        </View>
      </Animated.View>
    </PassThroughView>
  );
}
