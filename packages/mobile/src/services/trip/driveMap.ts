// Keeps the map page showing the drive, whichever screen is focused.
import type { DriveProgress, Route } from '@throughline/shared';
import { toRouteLine } from '../../helpers/routeDisplay';
import type { MapBridge } from '../mapBridge';
import type { Unsubscribe } from '../platform';

export class DriveMap {
  private readonly bridge: MapBridge;
  private readonly unsubscribeFromPage: Unsubscribe;
  private routeHolds: Unsubscribe[] = [];
  private releaseProgress: Unsubscribe | null = null;
  private route: Route | null = null;
  private distanceAlongM = 0;

  constructor(bridge: MapBridge) {
    this.bridge = bridge;
    // The bridge resends held commands to a reloaded page, but not actions.
    this.unsubscribeFromPage = bridge.subscribe('pageReady', () =>
      this.cacheCorridor()
    );
  }

  /** Sends the geometry only when `route` has changed. */
  show(route: Route, progress: DriveProgress): void {
    this.distanceAlongM = progress.distanceAlongM;
    this.releaseProgress?.();
    this.releaseProgress = this.bridge.hold({
      type: 'setDriveProgress',
      progress,
    });
    if (route === this.route) return;

    this.route = route;
    this.releaseRoute();
    this.routeHolds = [
      this.bridge.hold({ type: 'setRoutes', routes: [toRouteLine(route)] }),
      this.bridge.hold({ type: 'setSelectedRoute', routeId: route.id }),
    ];
    this.cacheCorridor();
  }

  dispose(): void {
    this.unsubscribeFromPage();
    this.releaseProgress?.();
    this.releaseRoute();
  }

  private releaseRoute(): void {
    for (const release of this.routeHolds) release();
  }

  private cacheCorridor(): void {
    if (!this.route) return;
    this.bridge.send({
      type: 'cacheCorridor',
      routeId: this.route.id,
      fromDistanceM: this.distanceAlongM,
    });
  }
}
