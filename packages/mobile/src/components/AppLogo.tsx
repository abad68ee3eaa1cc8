// The app's icon, as on the launch screen.
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

export function AppLogo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={16}
        fill={colors.primary}
      />
    </Svg>
  );
}
