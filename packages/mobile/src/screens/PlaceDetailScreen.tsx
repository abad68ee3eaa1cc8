// The sheet of one place or dropped pin.
import { useIsFocused } from '@react-navigation/native';
import {
  computeDistanceM,
  formatCoordinates,
  formatDistance,
  toLonLat,
} from '@throughline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { CloseButton } from '../components/common/CloseButton';
import { Sheet } from '../components/common/Sheet';
import { SheetScrollView } from '../components/common/SheetScrollView';
import { LocateButton } from '../components/LocateButton';
import { PlaceFacts } from '../components/place/PlaceFacts';
import { useMap, useMapState } from '../context/MapContext';
import { useTheme } from '../context/ThemeContext';
import {
  framePlace,
  getCategoryLabel,
  isPin,
  joinDetails,
  toEndpoint,
} from '../helpers/places';
import type { Detent } from '../helpers/sheetDetents';
import { useHasShortLabels } from '../hooks/useHasShortLabels';
import { useMapCommand } from '../hooks/useMapCommand';
import { useMapSelection } from '../hooks/useMapSelection';
import { usePageEvent } from '../hooks/usePageEvent';
import { useShareCoordinates } from '../hooks/useShareCoordinates';
import type { OverlayScreenProps } from '../navigation/types';

/** A longer name is set in a smaller size. */
const MAX_TITLE_LENGTH = 28;

export function PlaceDetailScreen({
  route,
  navigation,
}: OverlayScreenProps<'PlaceDetail'>): ReactNode {
  const { place, isFromSearch } = route.params;
  const { tw } = useTheme();
  const { bridge } = useMap();
  const isFocused = useIsFocused();
  const hasShortLabels = useHasShortLabels();
  const shareCoordinates = useShareCoordinates();
  const [detent, setDetent] = useState<Detent>('half');
  // A pin has only coordinates, which fit in the header.
  const hasFacts = !isPin(place);
  const distance = useMapState(({ position }) =>
    position
      ? formatDistance(computeDistanceM(toLonLat(position), toLonLat(place)))
      : undefined
  );
  const details = joinDetails([
    getCategoryLabel(place),
    place.kind,
    place.cuisine,
    hasFacts ? undefined : formatCoordinates(place),
    distance,
  ]);

  useMapCommand({ type: 'setPin', place });
  useMapSelection(selectedPlace =>
    navigation.setParams({ place: selectedPlace, isFromSearch: false })
  );
  usePageEvent('mapTapped', () => navigation.goBack());
  useEffect(() => {
    if (!isFocused) return;
    // A place that was chosen on the map keeps the zoom that the user chose.
    bridge.send(
      isFromSearch
        ? framePlace(place)
        : { type: 'showPoint', point: toLonLat(place) }
    );
  }, [bridge, isFocused, isFromSearch, place]);

  const header = (
    <View style={tw`px-4 pb-1`}>
      <View style={tw`-mt-1 flex-row items-start gap-2`}>
        <View style={tw`min-h-11 flex-1 justify-center pt-1`}>
          <AppText
            role="heading"
            variant={
              place.name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'
            }
            numberOfLines={detent === 'expanded' ? 4 : 2}
          >
            {place.name}
          </AppText>
          {details !== '' && (
            <AppText
              variant="callout"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {details}
            </AppText>
          )}
        </View>
        <CloseButton onPress={navigation.goBack} />
      </View>
      <View style={tw`mt-3 flex-row flex-wrap gap-2`}>
        <Button
          label="Directions"
          icon={Navigation}
          style={tw`grow px-2`}
          onPress={() =>
            navigation.push('RoutePreview', { end: toEndpoint(place) })
          }
        />
        <Button
          label={hasShortLabels ? 'Share' : 'Share coordinates'}
          aria-label="Share coordinates"
          variant="secondary"
          icon={Share}
          style={tw`grow px-2`}
          onPress={() => shareCoordinates(place)}
        />
      </View>
    </View>
  );

  return (
    <Sheet
      header={header}
      detent={hasFacts ? detent : 'collapsed'}
      onDetentChange={hasFacts ? setDetent : undefined}
      onClose={navigation.goBack}
      controls={<LocateButton />}
    >
      {hasFacts && (
        <SheetScrollView>
          <PlaceFacts place={place} />
        </SheetScrollView>
      )}
    </Sheet>
  );
}
