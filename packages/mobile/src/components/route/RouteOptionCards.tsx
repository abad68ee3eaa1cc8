// The alternative routes, as selectable cards.
import {
  formatDistance,
  formatDuration,
  type Route,
} from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { describeViaRoads } from '../../helpers/routeDisplay';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteTags } from './RouteTags';

interface RouteOptionCardsProps {
  routes: Route[];
  selectedRouteId: string;
  onSelect(routeId: string): void;
}

export function RouteOptionCards({
  routes,
  selectedRouteId,
  onSelect,
}: RouteOptionCardsProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label="Routes" style={tw`gap-2`}>
      {routes.map(route => {
        const isSelected = route.id === selectedRouteId;
        return (
          <Touchable
            key={route.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(route.id)}
            style={tw.style(
              'rounded-button border-2 px-3 py-1.5',
              isSelected
                ? 'border-link bg-tint'
                : 'border-alternate bg-alternate'
            )}
          >
            <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
              <AppText
                variant="headline"
                color={isSelected ? 'link' : 'text'}
                maxFontSizeMultiplier={1.6}
              >
                {formatDuration(route.durationS)}
              </AppText>
              <RouteTags route={route} />
              <AppText
                variant="callout"
                color="secondary"
                isTabular
                maxFontSizeMultiplier={1.5}
                style={tw`ml-auto`}
              >
                {formatDistance(route.distanceM)}
              </AppText>
            </View>
            <AppText
              variant="footnote"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {describeViaRoads(route) ?? 'via local roads'}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
