// Plans a route: its endpoints, alternatives, options and stop.
import {
  formatDistance,
  type Category,
  type Endpoint,
  type RoadClass,
  type Route,
  type StopAhead,
} from '@throughline/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { CloseButton } from '../components/common/CloseButton';
import { PassThroughView } from '../components/common/PassThroughView';
import { RoundButton } from '../components/common/RoundButton';
import { EndpointCard } from '../components/route/EndpointCard';
import { RouteNote } from '../components/route/RouteNote';
import { RouteSheet } from '../components/route/RouteSheet';
import { RouteStatusSheet } from '../components/route/RouteStatusSheet';
import { TopPanel } from '../components/route/TopPanel';
import { StopsAheadSheet } from '../components/stops/StopsAheadSheet';
import { useMapState } from '../context/MapContext';
import { useSettings } from '../context/SettingsContext';
import { useTheme } from '../context/ThemeContext';
import { useTrip, useTripState } from '../context/TripContext';
import { createPin, toEndpoint } from '../helpers/places';
import { describeAvoidedRoads } from '../helpers/routeDisplay';
import type { Detent } from '../helpers/sheetDetents';
import { useMapCommand } from '../hooks/useMapCommand';
import { usePageEvent } from '../hooks/usePageEvent';
import { usePlannedRoutes } from '../hooks/usePlannedRoutes';
import { useRoutePreviewMap } from '../hooks/useRoutePreviewMap';
import type { OverlayScreenProps, RouteEndpoint } from '../navigation/types';

const NO_ROUTES: Route[] = [];

export function RoutePreviewScreen({
  route: { params },
  navigation,
}: OverlayScreenProps<'RoutePreview'>): ReactNode {
  const { start = 'position', end } = params;
  const { tw } = useTheme();
  const trip = useTrip();
  const { settings } = useSettings();
  const isOnline = useMapState(state => state.isOnline);
  const isCachingAllowed = useTripState(
    state => state.isLoaded && state.unfinishedTrip === null
  );
  const [stop, setStop] = useState<Endpoint>();
  const [chosenRouteId, setChosenRouteId] = useState<string | null>(null);
  const [pin, setPin] = useState<{ routeId: string; stop: StopAhead } | null>(
    null
  );
  const [stopsCategory, setStopsCategory] = useState<Category | null>(null);
  const [detent, setDetent] = useState<Detent | null>(null);
  const [topCardBottom, setTopCardBottom] = useState(0);

  // Accepting the normal route applies only to the plan that had no other.
  const planKey = JSON.stringify([start, end, settings.avoid]);
  const [normalRoutePlanKey, setNormalRoutePlanKey] = useState<string | null>(
    null
  );
  const isNormalRoute = normalRoutePlanKey === planKey;
  const avoid: RoadClass[] = isNormalRoute ? [] : settings.avoid;

  const { outcome, retry } = usePlannedRoutes({ start, end, stop, avoid });
  const routes = outcome.type === 'found' ? outcome.routes : NO_ROUTES;
  const selectedRoute =
    routes.find(({ id }) => id === chosenRouteId) ?? routes[0];
  const pinnedStop = pin && pin.routeId === selectedRoute?.id ? pin.stop : null;
  const destinationPin = useMemo(
    () => (end === 'position' ? null : createPin(end, end.label)),
    [end]
  );

  useRoutePreviewMap({
    routes,
    selectedRouteId: selectedRoute?.id ?? null,
    isCachingAllowed,
  });
  useMapCommand({
    type: 'setPin',
    place: selectedRoute ? (pinnedStop?.place ?? null) : destinationPin,
  });
  usePageEvent('routeTapped', ({ routeId }) => setChosenRouteId(routeId));

  function getLabel(endpoint: RouteEndpoint): string | null {
    if (endpoint !== 'position') return endpoint.label;
    return outcome.type === 'needsPosition' ? null : 'Your location';
  }

  function searchEndpoint(endpointName: 'start' | 'end'): void {
    navigation.push('SearchResults', { endpointName });
  }

  function selectStop(routeId: string, selectedStop: StopAhead): void {
    setStopsCategory(null);
    if (isOnline) setStop(toEndpoint(selectedStop.place));
    else setPin({ routeId, stop: selectedStop });
  }

  function renderSheet(): ReactNode {
    if (!selectedRoute) {
      const missingEndpointName = start === 'position' ? 'start' : 'end';
      return (
        outcome.type !== 'found' && (
          <RouteStatusSheet
            outcome={outcome}
            missingEndpointName={missingEndpointName}
            avoid={avoid}
            topCardBottom={topCardBottom}
            onSearch={() => searchEndpoint(missingEndpointName)}
            onRetry={retry}
            onUseNormalRoute={() => setNormalRoutePlanKey(planKey)}
            onClose={navigation.goBack}
          />
        )
      );
    }
    if (stopsCategory) {
      return (
        <StopsAheadSheet
          route={selectedRoute}
          distanceAlongM={0}
          initialCategory={stopsCategory}
          topCardBottom={topCardBottom}
          onSelect={selectedStop => selectStop(selectedRoute.id, selectedStop)}
          onClose={() => setStopsCategory(null)}
        />
      );
    }
    const pinnedPlace = pinnedStop && {
      place: pinnedStop.place,
      distanceAlongM: pinnedStop.distanceAlongM,
    };
    return (
      <RouteSheet
        routes={routes}
        selectedRoute={selectedRoute}
        isCachingAllowed={isCachingAllowed}
        topCardBottom={topCardBottom}
        detent={detent}
        onDetentChange={setDetent}
        onSelectRoute={setChosenRouteId}
        onSelectCategory={setStopsCategory}
        onStartDrive={() =>
          trip.startDrive({ route: selectedRoute, avoid, pinnedPlace })
        }
        onClose={navigation.goBack}
      >
        {isNormalRoute && (
          <RouteNote
            icon={TriangleAlert}
            title="This is the normal route"
            detail={`No route avoids ${describeAvoidedRoads(settings.avoid)}`}
          />
        )}
        {pinnedStop && (
          <RouteNote
            icon={MapPin}
            title={`${pinnedStop.place.name} is pinned`}
            detail={`${formatDistance(pinnedStop.distanceAlongM)} ahead · No signal, so the route is unchanged`}
          >
            <CloseButton label="Remove pin" onPress={() => setPin(null)} />
          </RouteNote>
        )}
      </RouteSheet>
    );
  }

  return (
    <>
      <TopPanel onBottomChange={setTopCardBottom}>
        <PassThroughView style={tw`flex-row items-start gap-2`}>
          <RoundButton
            label="Back"
            icon={ChevronLeft}
            onPress={navigation.goBack}
          />
          <EndpointCard
            startLabel={getLabel(start)}
            endLabel={getLabel(end)}
            stopLabel={stop?.label}
            onEdit={searchEndpoint}
            onSwap={() => navigation.setParams({ start: end, end: start })}
            onRemoveStop={() => setStop(undefined)}
          />
        </PassThroughView>
      </TopPanel>
      {renderSheet()}
    </>
  );
}
