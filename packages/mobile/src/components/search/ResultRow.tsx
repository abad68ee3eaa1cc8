// One search result, with its distance at the right.
import {
  computeDistanceM,
  formatCoordinates,
  formatDistance,
  toLonLat,
  type LonLat,
  type Place,
} from '@throughline/shared';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getOpeningStatus } from '../../helpers/openingHours';
import {
  getCategoryLabel,
  getStreetLine,
  joinDetails,
} from '../../helpers/places';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { OpeningStatusText } from '../place/OpeningStatusText';
import { PlaceIcon } from '../place/PlaceIcon';

/** Larger text needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.5;

interface ResultRowProps {
  place: Place;
  center: LonLat;
  nowMs: number;
  onPress(place: Place): void;
}

export function ResultRow({
  place,
  center,
  nowMs,
  onPress,
}: ResultRowProps): ReactNode {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const status = useMemo(() => getOpeningStatus(place, nowMs), [place, nowMs]);
  const details = joinDetails([
    getCategoryLabel(place) ?? place.kind,
    getStreetLine(place) ?? place.locality,
  ]);

  return (
    <Touchable
      onPress={() => onPress(place)}
      style={tw`mx-4 min-h-15 flex-row items-center gap-3 border-b border-border py-2.5`}
    >
      {fontScale <= MAX_ICON_FONT_SCALE && <PlaceIcon place={place} />}
      <View style={tw`flex-1`}>
        <AppText variant="headline" numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText variant="footnote" color="secondary" numberOfLines={3}>
          {details || formatCoordinates(place)}
        </AppText>
        {status && (
          <OpeningStatusText
            status={status}
            variant="footnote"
            color="secondary"
          />
        )}
      </View>
      <AppText
        variant="footnote"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        isTabular
      >
        {formatDistance(computeDistanceM(center, toLonLat(place)))}
      </AppText>
    </Touchable>
  );
}
