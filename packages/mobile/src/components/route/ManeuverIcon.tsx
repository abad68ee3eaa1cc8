// The arrow of one step of a route.
import type { Route } from '@throughline/shared';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import {
  getManeuverShape,
  type ArrowShape,
} from '../../helpers/maneuverShapes';

export const ARROW_VIEW_BOX = '0 0 48 48';
export const FAINT_ARROW_OPACITY = 0.38;
const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 48 0)';

/** Draws `shape` inside an `Svg` whose view box is `ARROW_VIEW_BOX`. */
export function Arrow({
  shape,
  color,
}: {
  shape: ArrowShape;
  color: string;
}): ReactNode {
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={shape.isMirrored ? MIRROR_TRANSFORM : undefined}
    >
      {shape.contextPath !== undefined && (
        <Path d={shape.contextPath} opacity={FAINT_ARROW_OPACITY} />
      )}
      <Path d={shape.path} />
    </G>
  );
}

interface ManeuverIconProps {
  route: Route;
  stepIndex: number;
  size: number;
  color: string;
}

export function ManeuverIcon({
  route,
  stepIndex,
  size,
  color,
}: ManeuverIconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
      <Arrow shape={getManeuverShape(route, stepIndex)} color={color} />
    </Svg>
  );
}
