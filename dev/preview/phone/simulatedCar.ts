// The car that carries the phone: the source of every position fix. While it
// drives, the phone's clock advances one second per fix, however fast they come.
import type { Coordinates, PositionFix } from '@throughline/shared';
import { createStore } from 'zustand/vanilla';
import type { FakeClock } from '../../fakes/fakeClock';
import type { BridgeLog } from './bridgeLog';
import { RouteFollower } from './routeFollower';

export interface CarState {
  /** While `paused`, the clock stands still and there are no fixes. */
  motion: 'parked' | 'driving' | 'paused';
  /** Whether the app has a selected route. */
  hasRoute: boolean;
  hasGps: boolean;
  speedMps: number;
  /** Simulated seconds per real second. */
  timeScale: number;
}

interface CarOptions {
  position: Coordinates;
  clock: FakeClock;
  bridge: BridgeLog;
  onFix(fix: PositionFix): void;
}

export const METERS_PER_SECOND_PER_MPH = 0.44704;
const DEFAULT_SPEED_MPH = 35;
const FIX_INTERVAL_MS = 1000;
const PARKED_ACCURACY_M = 8;

export class SimulatedCar {
  readonly store = createStore<CarState>(() => ({
    motion: 'parked',
    hasRoute: false,
    hasGps: true,
    speedMps: DEFAULT_SPEED_MPH * METERS_PER_SECOND_PER_MPH,
    timeScale: 1,
  }));
  latestFix!: PositionFix;
  private follower: RouteFollower | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: CarOptions) {
    options.bridge.messageEvents.subscribe(({ type }) => {
      if (type !== 'setRoutes' && type !== 'setSelectedRoute') return;
      const hasRoute = options.bridge.getSelectedRoute() !== undefined;
      this.store.setState({ hasRoute });
    });
    this.parkAt(options.position);
  }

  parkAt({ lat, lon }: Coordinates): void {
    this.follower = null;
    this.setMotion('parked');
    this.reportFix({
      lat,
      lon,
      accuracyM: PARKED_ACCURACY_M,
      speedMps: 0,
      headingDeg: null,
    });
    this.timer = setTimeout(() => this.parkAt({ lat, lon }), FIX_INTERVAL_MS);
  }

  /** Drives until `pause` or the end of the route. */
  startDriving(): void {
    this.setMotion('driving');
    if (!this.isWaitingForRoute() && !this.driveOneSecond()) return;
    this.timer = setTimeout(
      () => this.startDriving(),
      FIX_INTERVAL_MS / this.store.getState().timeScale
    );
  }

  pause(): void {
    this.setMotion('paused');
  }

  /**
   * Drives as fast as the app handles the fixes, then pauses. Resolves with
   * false if the route ended first.
   */
  async driveFixes(fixCount: number): Promise<boolean> {
    this.pause();
    for (let count = 0; count < fixCount; count++) {
      const isDriving = this.driveOneSecond();
      do await waitForPendingMessages();
      while (this.isWaitingForRoute());
      if (!isDriving) return false;
    }
    return true;
  }

  /** Returns false if there is no turn ahead. */
  missNextTurn(): boolean {
    const follower = this.getFollower();
    const route = this.options.bridge.findRoute(follower.routeId);
    return route !== undefined && follower.missNextTurn(route);
  }

  private setMotion(motion: CarState['motion']): void {
    clearTimeout(this.timer);
    this.options.clock.setFrozen(motion !== 'parked');
    this.store.setState({ motion });
  }

  /** At high speed a reroute's answer would be far behind the car. */
  private isWaitingForRoute(): boolean {
    return this.options.bridge.isRouteRequestRecent();
  }

  /** Parks and returns false at the end of the route. */
  private driveOneSecond(): boolean {
    const fix = this.getFollower().getNextFix(this.store.getState().speedMps);
    if (!fix) {
      this.parkAt(this.latestFix);
      return false;
    }
    this.options.clock.advance(FIX_INTERVAL_MS);
    this.reportFix(fix);
    return true;
  }

  /** Changes to a newly selected route. Without one, the drive continues. */
  private getFollower(): RouteFollower {
    const route = this.options.bridge.getSelectedRoute();
    if (route && route.id !== this.follower?.routeId) {
      this.follower = new RouteFollower(route, this.latestFix);
    }
    if (!this.follower) throw new Error('The app has no selected route');
    return this.follower;
  }

  private reportFix(fix: Omit<PositionFix, 'timestampMs'>): void {
    this.latestFix = { ...fix, timestampMs: this.options.clock.getTimeMs() };
    if (this.store.getState().hasGps) this.options.onFix(this.latestFix);
  }
}

/** A fix takes one task to reach the app, and the app renders in another. */
async function waitForPendingMessages(): Promise<void> {
  await new Promise(resolve => setTimeout(resolve));
  await new Promise(resolve => setTimeout(resolve));
}
