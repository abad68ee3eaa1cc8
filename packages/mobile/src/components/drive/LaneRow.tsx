// The lanes before a maneuver, with the usable ones highlighted.
import type { Lane } from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { getLaneArrows } from '../../helpers/maneuverShapes';
import {
  Arrow,
  ARROW_VIEW_BOX,
  FAINT_ARROW_OPACITY,
} from '../route/ManeuverIcon';

interface LaneRowProps {
  lanes: Lane[];
  modifier: string | undefined;
}

export function LaneRow({ lanes, modifier }: LaneRowProps): ReactNode {
  const { tw, colors } = useTheme();
  const validLaneNumbers = lanes.flatMap((lane, index) =>
    lane.isValid ? [index + 1] : []
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Use lane ${validLaneNumbers.join(' or ')} of ${lanes.length}, counted from the left`}
      style={tw`h-13 flex-row items-center justify-center bg-black/30 px-3`}
    >
      {lanes.map((lane, laneIndex) => {
        const arrows = getLaneArrows(lane, modifier);
        const drawArrows = (isActive: boolean): ReactNode =>
          arrows.map(
            (arrow, index) =>
              arrow.isActive === isActive && (
                <Arrow key={index} shape={arrow} color={colors.white} />
              )
          );
        return (
          <View key={laneIndex} style={tw`h-9.5 w-13 shrink`}>
            <Svg width="100%" height="100%" viewBox={ARROW_VIEW_BOX}>
              <G opacity={FAINT_ARROW_OPACITY}>{drawArrows(false)}</G>
              {drawArrows(true)}
            </Svg>
          </View>
        );
      })}
    </View>
  );
}
