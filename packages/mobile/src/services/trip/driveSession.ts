// One drive in progress. It feeds the guidance engine with position fixes,
// timer ticks and connectivity, and acts on the engine's events.
import {
  createSpeechQueue,
  getProgress,
  startGuidance,
  updateGuidance,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceState,
  type SpeechQueue,
} from '@throughline/guidance';
import type { Endpoint, LonLat, PositionFix, Route } from '@throughline/shared';
import { createStore, type StoreApi } from 'zustand';
import type { MapBridge } from '../mapBridge';
import type { MapStore } from '../mapStore';
import type { PlatformServices, Unsubscribe } from '../platform';
import { DriveMap } from './driveMap';
import { DriveRouter } from './driveRouter';
import { selectStopAhead, type DriveState } from './driveState';
import type { PinnedPlace, ResumePoint, Trip, TripCheckpoint } from './types';

const TICK_INTERVAL_MS = 1000;
/** A single highway step can last for hours, so time also causes a save. */
const CHECKPOINT_INTERVAL_MS = 60_000;
/** Below this speed the direction of travel is unknown. */
const MIN_HEADING_SPEED_MPS = 2;
/** Phones report at least this error when precise location is turned off. */
const MIN_APPROXIMATE_ACCURACY_M = 1000;

export interface DriveDependencies {
  services: Pick<PlatformServices, 'speech' | 'keepAwake' | 'getCurrentTimeMs'>;
  bridge: MapBridge;
  mapStore: MapStore;
  showToast(message: string): void;
}

export interface DriveListener {
  onCheckpoint(checkpoint: TripCheckpoint): void;
  onArrival(): void;
}

export class DriveSession {
  readonly store: StoreApi<DriveState>;
  private readonly dependencies: DriveDependencies;
  private readonly listener: DriveListener;
  private readonly speechQueue: SpeechQueue;
  private readonly map: DriveMap;
  private readonly router: DriveRouter;
  private guidance: GuidanceState;
  private subscriptions: Unsubscribe[] = [];
  private lastCheckpointMs = 0;
  private isInBackground = false;
  private isStopped = false;

  constructor(
    dependencies: DriveDependencies,
    listener: DriveListener,
    trip: Trip,
    resumePoint?: ResumePoint
  ) {
    const { services, bridge, mapStore, showToast } = dependencies;
    const timestampMs = services.getCurrentTimeMs();
    this.dependencies = dependencies;
    this.listener = listener;
    this.speechQueue = createSpeechQueue(services.speech, {
      isMuted: trip.isMuted,
      onVoiceUnavailable: () => showToast('Voice unavailable'),
    });
    this.map = new DriveMap(bridge);
    this.router = new DriveRouter(bridge, showToast);
    this.guidance = startGuidance(trip.route, {
      timestampMs,
      isOnline: mapStore.getState().isOnline,
      resumeStepIndex: resumePoint?.stepIndex,
      resumeDistanceAlongM: resumePoint?.distanceAlongM,
    });
    const progress = getProgress(this.guidance);
    this.store = createStore<DriveState>(() => ({
      trip,
      progress,
      timestampMs,
      isLocationDenied: false,
      isLocationApproximate: false,
      isAwaitingFix: true,
    }));
  }

  start(): void {
    const { services, bridge, mapStore } = this.dependencies;
    const timer = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    this.subscriptions = [
      () => clearInterval(timer),
      bridge.subscribe('positionChanged', ({ fix }) => this.handleFix(fix)),
      bridge.subscribe('positionFailed', ({ reason }) =>
        this.store.setState({ isLocationDenied: reason === 'denied' })
      ),
      mapStore.subscribe(({ isOnline }, previous) => {
        if (isOnline === previous.isOnline) return;
        this.dispatch({
          type: 'connectivityChanged',
          isOnline,
          timestampMs: this.getTimeMs(),
        });
      }),
    ];
    services.keepAwake.activate();

    const { trip, progress } = this.store.getState();
    this.map.show(trip.route, progress.drive);
    this.saveCheckpoint();
    const { position } = mapStore.getState();
    // This fix can be old, so no position may be estimated from its velocity.
    if (position)
      this.handleFix({ ...position, speedMps: null, headingDeg: null });
  }

  stop(): void {
    this.isStopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.router.cancelRequest();
    this.speechQueue.stop();
    this.map.dispose();
    this.dependencies.services.keepAwake.deactivate();
  }

  /**
   * A hidden page reports no fixes. The car can have parked meanwhile, so the
   * engine gets no tick from which to estimate a position until it accepts a fix.
   */
  setInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    this.store.setState({ isAwaitingFix: true });
    if (isInBackground) this.saveCheckpoint();
  }

  setMuted(isMuted: boolean): void {
    this.speechQueue.setMuted(isMuted);
    this.updateTrip({ isMuted });
  }

  setPinnedPlace(pinnedPlace: PinnedPlace | null): void {
    this.updateTrip({ pinnedPlace });
  }

  /**
   * Routes through `stop`, or straight to the destination without one. Rejects
   * with a `RequestError`, and the route is then unchanged.
   */
  async setStop(stop: Endpoint | undefined): Promise<void> {
    const { trip, progress } = this.store.getState();
    const { point, headingDeg, speedMps } = progress.drive;
    const route = await this.router.findRoute('stopChange', {
      start: point,
      headingDeg: speedMps >= MIN_HEADING_SPEED_MPS ? headingDeg : undefined,
      stop,
      end: trip.route.end,
      avoid: trip.avoid,
    });
    this.replaceRoute(route);
  }

  private handleFix(fix: PositionFix): void {
    const previousMotion = this.guidance.motion;
    this.dispatch({ type: 'positionFix', fix, timestampMs: this.getTimeMs() });
    // The engine ignores a coarse or repeated fix, and keeps its last motion.
    const { motion } = this.guidance;
    this.store.setState(({ isAwaitingFix }) => ({
      isLocationDenied: false,
      isLocationApproximate:
        motion === null && fix.accuracyM >= MIN_APPROXIMATE_ACCURACY_M,
      isAwaitingFix: isAwaitingFix && motion === previousMotion,
    }));
  }

  private handleTick(): void {
    if (this.isInBackground) return;
    const timestampMs = this.getTimeMs();
    if (this.store.getState().isAwaitingFix)
      return this.store.setState({ timestampMs });
    this.dispatch({ type: 'timerTick', timestampMs });
    if (timestampMs - this.lastCheckpointMs >= CHECKPOINT_INTERVAL_MS)
      this.saveCheckpoint();
  }

  /** `changes` reach the store together with the progress that `input` causes. */
  private dispatch(input: GuidanceInput, changes?: Partial<DriveState>): void {
    if (this.isStopped) return;
    const { state, events } = updateGuidance(this.guidance, input);
    const progress = getProgress(state);
    this.guidance = state;
    this.store.setState({
      ...changes,
      progress,
      timestampMs: input.timestampMs,
    });
    this.map.show(state.route, progress.drive);
    this.speechQueue.handleEvents(events);
    for (const event of events) this.handleEvent(event);
  }

  private handleEvent(event: GuidanceEvent): void {
    switch (event.type) {
      case 'stepAdvanced':
        return this.saveCheckpoint();
      case 'rerouteRequested':
        return void this.reroute(event.start, event.headingDeg);
      case 'routeRejoined':
        return this.router.cancelRequest('reroute');
      case 'stopReached':
        return this.dependencies.showToast('You have arrived at your stop');
      case 'destinationReached':
        this.router.cancelRequest();
        return this.listener.onArrival();
    }
  }

  private async reroute(
    start: LonLat,
    headingDeg: number | undefined
  ): Promise<void> {
    const state = this.store.getState();
    const { route, avoid } = state.trip;
    await this.router
      .findRoute('reroute', {
        start,
        headingDeg,
        stop: selectStopAhead(state),
        end: route.end,
        avoid,
      })
      .then(
        newRoute => this.replaceRoute(newRoute),
        () =>
          this.dispatch({
            type: 'rerouteFailed',
            timestampMs: this.getTimeMs(),
          })
      );
  }

  private replaceRoute(route: Route): void {
    const { trip } = this.store.getState();
    const pinnedPlace = trip.pinnedPlace && { place: trip.pinnedPlace.place };
    this.dispatch(
      { type: 'routeReplaced', route, timestampMs: this.getTimeMs() },
      { trip: { ...trip, route, pinnedPlace } }
    );
    this.saveCheckpoint();
  }

  private updateTrip(changes: Partial<Trip>): void {
    this.store.setState(({ trip }) => ({ trip: { ...trip, ...changes } }));
    this.saveCheckpoint();
  }

  private saveCheckpoint(): void {
    const { trip, progress } = this.store.getState();
    if (this.isStopped || progress.hasArrived) return;
    this.lastCheckpointMs = this.getTimeMs();
    this.listener.onCheckpoint({
      ...trip,
      stepIndex: progress.stepIndex,
      distanceAlongM: progress.drive.distanceAlongM,
      remainingDistanceM: progress.remainingDistanceM,
      remainingDurationS: progress.remainingDurationS,
      updatedAtMs: this.lastCheckpointMs,
    });
  }

  private getTimeMs(): number {
    return this.dependencies.services.getCurrentTimeMs();
  }
}
