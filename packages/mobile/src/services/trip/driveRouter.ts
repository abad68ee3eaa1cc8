// Finds the replacement route of a drive, one request at a time.
import { RequestError, type Route } from '@throughline/shared';
import { describeAvoidedRoads } from '../../helpers/routeDisplay';
import type { MapBridge } from '../mapBridge';
import { findRoutes, getErrorCode, type RouteQuery } from '../routeRequests';

/** `reroute` is the engine's request; `stopChange` is the driver's. */
export type RoutePurpose = 'reroute' | 'stopChange';

export class DriveRouter {
  private readonly bridge: MapBridge;
  private readonly showToast: (message: string) => void;
  private pendingRequest: {
    purpose: RoutePurpose;
    controller: AbortController;
  } | null = null;

  constructor(bridge: MapBridge, showToast: (message: string) => void) {
    this.bridge = bridge;
    this.showToast = showToast;
  }

  /**
   * Cancels the pending request, except that a reroute yields to a change of
   * stop. Rejects with a `RequestError`.
   */
  async findRoute(purpose: RoutePurpose, query: RouteQuery): Promise<Route> {
    if (
      purpose === 'reroute' &&
      this.pendingRequest?.purpose === 'stopChange'
    ) {
      throw new RequestError('cancelled', 'a stopChange request is pending');
    }
    this.cancelRequest();
    const request = { purpose, controller: new AbortController() };
    this.pendingRequest = request;
    try {
      return await this.findRouteWithFallback(query, request.controller.signal);
    } finally {
      if (this.pendingRequest === request) this.pendingRequest = null;
    }
  }

  /** With `purpose`, cancels only a request that has that purpose. */
  cancelRequest(purpose?: RoutePurpose): void {
    if (purpose && this.pendingRequest?.purpose !== purpose) return;
    this.pendingRequest?.controller.abort();
  }

  /** A moving driver cannot answer a question, so the normal route is used. */
  private async findRouteWithFallback(
    query: RouteQuery,
    signal: AbortSignal
  ): Promise<Route> {
    try {
      return (await findRoutes(this.bridge, query, signal))[0]!;
    } catch (error) {
      if (getErrorCode(error) !== 'no_route' || query.avoid.length === 0)
        throw error;
      const route = await this.findRouteWithFallback(
        { ...query, avoid: [] },
        signal
      );
      this.showToast(
        `No route from here avoids ${describeAvoidedRoads(query.avoid)} — using the normal route`
      );
      return route;
    }
  }
}
