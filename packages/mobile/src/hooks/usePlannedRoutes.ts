// Requests the routes between the endpoints of Route Preview.
import {
  toLonLat,
  type Endpoint,
  type RequestErrorCode,
  type RoadClass,
  type Route,
} from '@throughline/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMap, useMapState } from '../context/MapContext';
import type { RouteEndpoint } from '../navigation/types';
import { findRoutes, getErrorCode } from '../services/routeRequests';

export interface RoutePlan {
  start: RouteEndpoint;
  end: RouteEndpoint;
  stop: Endpoint | undefined;
  avoid: RoadClass[];
}

export type RouteOutcome =
  | { type: 'needsPosition' }
  | { type: 'loading' }
  | { type: 'failed'; code: RequestErrorCode }
  | { type: 'found'; routes: Route[] };

interface PlannedRoutes {
  outcome: RouteOutcome;
  retry(): void;
}

const NEEDS_POSITION: RouteOutcome = { type: 'needsPosition' };
const LOADING: RouteOutcome = { type: 'loading' };

/**
 * The position is read once for each plan. Routes are kept by plan, so that
 * undoing a change restores them even without signal.
 */
export function usePlannedRoutes(plan: RoutePlan): PlannedRoutes {
  const { bridge, store } = useMap();
  const hasPosition = useMapState(state => state.position !== null);
  const [routesByPlan, setRoutesByPlan] = useState<
    Record<string, RouteOutcome>
  >({});
  const [failure, setFailure] = useState<{
    planKey: string;
    code: RequestErrorCode;
  } | null>(null);

  const planKey = JSON.stringify(plan);
  const isPositionMissing =
    !hasPosition && (plan.start === 'position' || plan.end === 'position');
  const outcome: RouteOutcome =
    routesByPlan[planKey] ??
    (isPositionMissing
      ? NEEDS_POSITION
      : failure?.planKey === planKey
        ? { type: 'failed', code: failure.code }
        : LOADING);

  function resolveEndpoint(endpoint: RouteEndpoint): Endpoint {
    if (endpoint !== 'position') return endpoint;
    const { position } = store.getState();
    if (!position)
      throw new Error(
        'position must be known before it is used as an endpoint'
      );
    return { lat: position.lat, lon: position.lon, label: '' };
  }

  const requestRoutes = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const start = resolveEndpoint(plan.start);
      const query = {
        ...plan,
        start: toLonLat(start),
        end: resolveEndpoint(plan.end),
      };
      const routes = (await findRoutes(bridge, query, signal)).map(route =>
        start.label ? { ...route, start } : route
      );
      setRoutesByPlan(previous => ({
        ...previous,
        [planKey]: { type: 'found', routes },
      }));
    } catch (error) {
      if (!signal.aborted) setFailure({ planKey, code: getErrorCode(error) });
    }
  });

  const isLoading = outcome.type === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    const controller = new AbortController();
    void requestRoutes(controller.signal);
    return () => controller.abort();
  }, [isLoading, planKey]);

  return { outcome, retry: () => setFailure(null) };
}
