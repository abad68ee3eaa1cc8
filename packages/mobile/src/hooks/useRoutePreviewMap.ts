// Draws the previewed routes, frames them, and caches the selected one.
import { useIsFocused } from '@react-navigation/native';
import { computeBoundingBox, toLonLat, type Route } from '@throughline/shared';
import { useCallback, useEffect, useMemo } from 'react';
import { useMap } from '../context/MapContext';
import { toRouteLine } from '../helpers/routeDisplay';
import { useMapCommand } from './useMapCommand';
import { usePageEvent } from './usePageEvent';

interface RoutePreviewMapOptions {
  routes: Route[];
  selectedRouteId: string | null;
  isCachingAllowed: boolean;
}

export function useRoutePreviewMap({
  routes,
  selectedRouteId,
  isCachingAllowed,
}: RoutePreviewMapOptions): void {
  const { bridge } = useMap();
  const isFocused = useIsFocused();
  const routeLines = useMemo(() => routes.map(toRouteLine), [routes]);
  useMapCommand({ type: 'setRoutes', routes: routeLines });
  useMapCommand({ type: 'setSelectedRoute', routeId: selectedRouteId });

  const frameRoutes = useCallback(() => {
    if (!isFocused || routes.length === 0) return;
    const points = routes.flatMap(({ geometry, start, end }) =>
      geometry.concat([toLonLat(start), toLonLat(end)])
    );
    bridge.send({ type: 'showBounds', bbox: computeBoundingBox(points) });
  }, [bridge, isFocused, routes]);

  const cacheSelectedRoute = useCallback(() => {
    if (!isFocused || !isCachingAllowed || selectedRouteId === null) return;
    bridge.send({
      type: 'cacheCorridor',
      routeId: selectedRouteId,
      fromDistanceM: 0,
    });
  }, [bridge, isFocused, isCachingAllowed, selectedRouteId]);

  useEffect(frameRoutes, [frameRoutes]);
  useEffect(cacheSelectedRoute, [cacheSelectedRoute]);
  usePageEvent('pageReady', () => {
    frameRoutes();
    cacheSelectedRoute();
  });
}
