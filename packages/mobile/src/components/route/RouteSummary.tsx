// The time, distance, arrival and main roads of the selected route.
import {
  formatClockTime,
  formatDistance,
  formatDuration,
  type Route,
} from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { describeViaRoads } from '../../helpers/routeDisplay';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { AppText } from '../common/AppText';
import { RouteTags } from './RouteTags';

export function RouteSummary({ route }: { route: Route }): ReactNode {
  const { tw } = useTheme();
  const arrivalTime = formatClockTime(
    useCurrentMinute() + route.durationS * 1000
  );
  return (
    <View accessible style={tw`px-4 pb-2`}>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {formatDuration(route.durationS)}
        </AppText>
        <AppText
          color="secondary"
          maxFontSizeMultiplier={1.3}
        >{`${formatDistance(route.distanceM)} · Arrive ${arrivalTime}`}</AppText>
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <AppText
          variant="callout"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={tw`shrink`}
        >
          {describeViaRoads(route)}
        </AppText>
        <RouteTags route={route} />
      </View>
    </View>
  );
}
