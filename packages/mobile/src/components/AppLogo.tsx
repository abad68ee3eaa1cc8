// The app's icon, as on the launch screen.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_SHAPES, ICON_VISIBLE_AREA } from '../theme/appIcon';

export function AppLogo({ size }: { size: number }): ReactNode {
  const { offset, size: areaSize, cornerRadius } = ICON_VISIBLE_AREA;
  const borderRadius = (size * cornerRadius) / areaSize;
  return (
    <View style={{ borderRadius, overflow: 'hidden' }}>
      <Svg
        width={size}
        height={size}
        viewBox={`${offset} ${offset} ${areaSize} ${areaSize}`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {ICON_SHAPES.map(shape => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
