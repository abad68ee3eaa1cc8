// The places of one category ahead on the route, read from the saved map.
import {
  CATEGORY_LABELS,
  formatDistance,
  type Category,
  type Route,
  type StopAhead,
  type StopsAheadResult,
} from '@throughline/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import type { Detent } from '../../helpers/sheetDetents';
import { useMapCommand } from '../../hooks/useMapCommand';
import { usePageEvent } from '../../hooks/usePageEvent';
import { useStopsAhead } from '../../hooks/useStopsAhead';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { SheetScrollView } from '../common/SheetScrollView';
import { StatusMessage } from '../common/StatusMessage';
import { PLACE_ICONS } from '../place/PlaceIcon';
import { CategoryChips } from '../search/CategoryChips';
import { StopRow } from './StopRow';

const PAGE_SIZE = 25;
/** The list is requested again each time the driver has covered this distance. */
const REQUEST_INTERVAL_M = 1000;
/** The router's distance and the length of its geometry differ by up to this fraction. */
const ROUTE_LENGTH_TOLERANCE = 0.005;

interface StopsAheadSheetProps {
  route: Route;
  distanceAlongM: number;
  initialCategory: Category;
  isDriving?: boolean;
  topCardBottom: number;
  onSelect(stop: StopAhead): void;
  onClose(): void;
}

export function StopsAheadSheet({
  route,
  distanceAlongM,
  initialCategory,
  isDriving = false,
  topCardBottom,
  onSelect,
  onClose,
}: StopsAheadSheetProps): ReactNode {
  const { tw } = useTheme();
  const isOnline = useMapState(state => state.isOnline);
  const [detent, setDetent] = useState<Detent>('half');
  const [category, setCategory] = useState(initialCategory);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const fromDistanceM =
    Math.floor(distanceAlongM / REQUEST_INTERVAL_M) * REQUEST_INTERVAL_M;
  const { outcome, retry } = useStopsAhead({
    routeId: route.id,
    category,
    fromDistanceM,
    limit,
  });

  const result = typeof outcome === 'object' ? outcome : null;
  const stops =
    result?.stops.filter(stop => stop.distanceAlongM >= distanceAlongM) ?? [];
  const hasMore = result !== null && result.stops.length >= limit;
  const places = useMemo(
    () => result?.stops.map(stop => stop.place) ?? [],
    [result]
  );
  useMapCommand({ type: 'setResultMarkers', places });
  usePageEvent('markerTapped', ({ place }) => {
    const stop = stops.find(candidate => candidate.place.id === place.id);
    if (stop) onSelect(stop);
  });

  function selectCategory(selectedCategory: Category): void {
    setCategory(selectedCategory);
    setLimit(PAGE_SIZE);
    if (detent === 'collapsed') setDetent('half');
  }

  const header = (
    <View style={tw`flex-row items-center pb-1 pr-3`}>
      <View style={tw`mr-2 flex-1 border-r border-border`}>
        <CategoryChips
          selectedCategory={category}
          onPress={selectCategory}
          isLarge={isDriving}
        />
      </View>
      <RoundButton
        label="Close stops ahead"
        icon={X}
        color="secondary"
        isOnSheet
        isLarge={isDriving}
        onPress={onClose}
      />
    </View>
  );

  return (
    <Sheet
      header={header}
      detent={detent}
      onDetentChange={setDetent}
      onClose={onClose}
      topCardBottom={topCardBottom}
    >
      <SheetScrollView>
        {outcome === 'loading' && (
          <StatusMessage title="Looking along the route…" />
        )}
        {outcome === 'failed' && (
          <StatusMessage
            icon={TriangleAlert}
            title="Couldn’t read the saved map"
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        {result && result.cachedUntilM <= distanceAlongM && (
          <StatusMessage
            icon={CloudOff}
            title="The map ahead isn’t saved yet"
            detail="Places appear here as the route is cached."
          />
        )}
        {result && result.cachedUntilM > distanceAlongM && (
          <>
            <View
              style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2 pt-1`}
            >
              <AppText
                role="heading"
                variant="overline"
                color="secondary"
                maxFontSizeMultiplier={1.4}
              >{`${CATEGORY_LABELS[category].plural} ahead`}</AppText>
              <AppText
                variant="footnote"
                color="secondary"
                maxFontSizeMultiplier={1.4}
              >
                {describeCoverage(route, distanceAlongM, result)}
              </AppText>
            </View>
            {stops.map(stop => (
              <StopRow
                key={stop.place.id}
                stop={stop}
                distanceAhead={formatDistance(
                  stop.distanceAlongM - distanceAlongM
                )}
                isOnline={isOnline}
                onSelect={onSelect}
              />
            ))}
            {stops.length === 0 && !hasMore && (
              <StatusMessage
                icon={PLACE_ICONS[category]}
                title="None mapped along this stretch"
                detail="Try another category."
              />
            )}
            {hasMore && (
              <Button
                label="Show more places"
                variant="plain"
                onPress={() => setLimit(limit + PAGE_SIZE)}
                style={tw`min-h-14`}
              />
            )}
          </>
        )}
      </SheetScrollView>
    </Sheet>
  );
}

function describeCoverage(
  route: Route,
  distanceAlongM: number,
  { cachedUntilM }: StopsAheadResult
): string {
  const isComplete =
    cachedUntilM >= route.distanceM * (1 - ROUTE_LENGTH_TOLERANCE);
  return isComplete
    ? 'To your destination'
    : `Next ${formatDistance(cachedUntilM - distanceAlongM)}`;
}
