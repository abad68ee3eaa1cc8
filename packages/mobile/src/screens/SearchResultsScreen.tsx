// Search as you type, for a place to open or for an endpoint of a route.
import { PRIMARY_COLOR, type Place } from '@throughline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { IconBadge } from '../components/common/IconBadge';
import { ListRow } from '../components/common/ListRow';
import { PillButton } from '../components/common/PillButton';
import { Sheet } from '../components/common/Sheet';
import { Touchable } from '../components/common/Touchable';
import { LocateButton } from '../components/LocateButton';
import { CategoryChips } from '../components/search/CategoryChips';
import { ResultList } from '../components/search/ResultList';
import { SearchField } from '../components/search/SearchField';
import { SearchStatus } from '../components/search/SearchStatus';
import { useTheme } from '../context/ThemeContext';
import { toEndpoint } from '../helpers/places';
import { toggleCategory, type SearchInput } from '../helpers/searchInput';
import type { Detent } from '../helpers/sheetDetents';
import { useMapCommand } from '../hooks/useMapCommand';
import { useMapSelection } from '../hooks/useMapSelection';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useRequestPosition } from '../hooks/useRequestPosition';
import { useSearchCamera } from '../hooks/useSearchCamera';
import type { OverlayScreenProps, RouteEndpoint } from '../navigation/types';

const NO_PLACES: Place[] = [];

export function SearchResultsScreen({
  route,
  navigation,
}: OverlayScreenProps<'SearchResults'>): ReactNode {
  const {
    query: initialQuery = '',
    category: initialCategory,
    center,
    endpointName,
  } = route.params;
  const { tw } = useTheme();
  const requestPosition = useRequestPosition();
  const [input, setInput] = useState<SearchInput>({
    query: initialQuery,
    category: initialCategory,
  });
  const [isAreaOnly, setIsAreaOnly] = useState(
    route.params.isAreaOnly ?? false
  );
  const [detent, setDetent] = useState<Detent>(
    initialQuery ? 'half' : 'expanded'
  );

  const { outcome, isLoading, repeatSearch } = usePlaceSearch({
    ...input,
    isAreaOnly,
    center: isAreaOnly ? undefined : center,
  });
  const places = outcome.type === 'found' ? outcome.places : NO_PLACES;
  const hasMapMoved = useSearchCamera({
    outcome,
    isAreaOnly,
    isSettled: !isLoading && detent !== 'expanded',
    repeatSearch,
  });
  useMapCommand({ type: 'setResultMarkers', places });
  useMapCommand({
    type: 'setCategoryFilter',
    category: input.category ?? null,
  });
  useMapSelection(selectPlace);

  function showMap(): void {
    Keyboard.dismiss();
    setDetent('half');
  }

  function selectEndpoint(endpoint: RouteEndpoint): void {
    navigation.popTo(
      'RoutePreview',
      { [endpointName ?? 'end']: endpoint } as { end: RouteEndpoint },
      { merge: true }
    );
  }

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    if (endpointName) selectEndpoint(toEndpoint(place));
    else navigation.push('PlaceDetail', { place, isFromSearch: true });
  }

  function submitQuery(): void {
    const [onlyPlace] = places;
    if (onlyPlace && places.length === 1 && !isLoading) selectPlace(onlyPlace);
    else if (input.query.trim() !== '') showMap();
  }

  const header = (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row pl-4`}>
        <SearchField
          value={input.query}
          target={endpointName ?? 'place'}
          autoFocus={initialQuery === ''}
          isLoading={isLoading && places.length > 0}
          onChangeText={query => setInput({ ...input, query })}
          onFocus={() => setDetent('expanded')}
          onSubmitEditing={submitQuery}
        />
        <Touchable
          onPress={navigation.goBack}
          style={tw`justify-center pl-3 pr-4`}
        >
          <AppText color="link" maxFontSizeMultiplier={1.2}>
            Cancel
          </AppText>
        </Touchable>
      </View>
      <CategoryChips
        selectedCategory={input.category}
        onPress={category => {
          setInput(toggleCategory(input, category));
          showMap();
        }}
      />
    </View>
  );

  return (
    <Sheet
      header={header}
      detent={detent}
      onDetentChange={setDetent}
      onClose={navigation.goBack}
      controls={<LocateButton />}
      accessory={
        hasMapMoved && (
          <PillButton
            label="Search this area"
            icon={RotateCw}
            onPress={() => {
              setIsAreaOnly(true);
              repeatSearch();
            }}
          />
        )
      }
    >
      <ResultList
        outcome={outcome}
        isAreaOnly={isAreaOnly}
        onAreaOnlyChange={setIsAreaOnly}
        onSelect={selectPlace}
      >
        {endpointName && outcome.type === 'idle' && !isLoading ? (
          <ListRow
            badge={
              <IconBadge icon={Navigation} backgroundColor={PRIMARY_COLOR} />
            }
            title="Your location"
            style={tw`px-4`}
            onPress={async () => {
              if (await requestPosition()) selectEndpoint('position');
            }}
          />
        ) : (
          <SearchStatus
            outcome={outcome}
            isLoading={isLoading}
            isAreaOnly={isAreaOnly}
            onSearchWholeMap={() => setIsAreaOnly(false)}
            onRetry={repeatSearch}
          />
        )}
      </ResultList>
    </Sheet>
  );
}
