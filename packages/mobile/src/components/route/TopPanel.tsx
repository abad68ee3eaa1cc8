// The column at the top of a screen, above the sheet in both orientations.
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { PassThroughView } from '../common/PassThroughView';

const MARGIN = 8;

interface TopPanelProps extends PropsWithChildren {
  /** Reports the panel's bottom edge, for the sheet's `topCardBottom`. */
  onBottomChange(bottom: number): void;
}

export function TopPanel({
  onBottomChange,
  children,
}: TopPanelProps): ReactNode {
  const { tw } = useTheme();
  const { safeArea, panel, isLandscape } = useScreenLayout();
  return (
    <PassThroughView
      // A screen that is not focused is hidden, and measures 0.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onBottomChange(layout.height)
      }
      style={[
        tw.style('absolute top-0 gap-2', !isLandscape && 'px-3'),
        panel,
        { paddingTop: safeArea.top + MARGIN },
      ]}
    >
      {children}
    </PassThroughView>
  );
}
