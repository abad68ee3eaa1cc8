// The life cycle of the one trip: start, interruption, resume and end.
import { createStore, type StoreApi } from 'zustand';
import type { RequestPosition } from '../locator';
import type { PlatformServices, Unsubscribe } from '../platform';
import { ActiveTripStore, isTripExpired } from './activeTripStore';
import { DriveSession, type DriveDependencies } from './driveSession';
import type { ResumePoint, Trip, TripCheckpoint } from './types';

/** Android moves the app to the background this soon after a share call. */
const SHARE_SHEET_DELAY_MS = 3000;

export interface TripDependencies extends DriveDependencies {
  services: Omit<PlatformServices, 'WebView' | 'serverUrl'>;
  requestPosition: RequestPosition;
}

export interface TripState {
  /** Whether the stored trip has been read. */
  isLoaded: boolean;
  /** The latest checkpoint of a trip that has not ended. */
  unfinishedTrip: TripCheckpoint | null;
  /** Outlives `unfinishedTrip` while the arrival is on screen. */
  session: DriveSession | null;
  isResumePromptOpen: boolean;
}

export class TripController {
  readonly store: StoreApi<TripState> = createStore<TripState>(() => ({
    isLoaded: false,
    unfinishedTrip: null,
    session: null,
    isResumePromptOpen: false,
  }));
  private readonly dependencies: TripDependencies;
  private readonly activeTripStore: ActiveTripStore;
  private sharedAtMs = -Infinity;
  /** Whether the app left the foreground for a reason other than its own dialog. */
  private isInterrupted = false;
  private hasReportedSaveFailure = false;

  constructor(dependencies: TripDependencies) {
    this.dependencies = dependencies;
    this.activeTripStore = new ActiveTripStore(dependencies.services.storage);
  }

  /** Loads the stored trip and follows the app state. Disconnecting keeps the stored trip. */
  connect(): Unsubscribe {
    void this.loadTrip();
    const unsubscribe = this.dependencies.services.subscribeToAppState(
      appState =>
        appState === 'background'
          ? this.handleBackground()
          : this.handleForeground()
    );
    return () => {
      unsubscribe();
      this.stopSession();
    };
  }

  startDrive(plan: Pick<Trip, 'route' | 'avoid' | 'pinnedPlace'>): void {
    this.startSession({
      ...plan,
      isMuted: false,
      startedAtMs: this.getTimeMs(),
    });
  }

  /** Closes the prompt. If the process survived, guidance is already running. */
  resumeDrive(): void {
    const { unfinishedTrip, session } = this.store.getState();
    this.store.setState({ isResumePromptOpen: false });
    if (session || !unfinishedTrip) return;
    const {
      stepIndex,
      distanceAlongM,
      remainingDistanceM,
      remainingDurationS,
      updatedAtMs,
      ...trip
    } = unfinishedTrip;
    this.startSession(trip, { stepIndex, distanceAlongM });
  }

  endTrip(): void {
    this.stopSession();
    this.closeTrip('finished');
  }

  discardTrip(): void {
    this.stopSession();
    this.closeTrip('discarded');
  }

  /** Opens the share sheet. The return from it shows no resume prompt. */
  shareText(text: string): Promise<void> {
    this.sharedAtMs = this.getTimeMs();
    return this.dependencies.services.shareText(text);
  }

  private async loadTrip(): Promise<void> {
    const unfinishedTrip = await this.activeTripStore.load(this.getTimeMs());
    // A drive that started during a slow read is newer than the stored one.
    if (this.store.getState().session) this.store.setState({ isLoaded: true });
    else
      this.store.setState({
        isLoaded: true,
        unfinishedTrip,
        isResumePromptOpen: unfinishedTrip !== null,
      });
  }

  private startSession(trip: Trip, resumePoint?: ResumePoint): void {
    this.stopSession();
    this.hasReportedSaveFailure = false;
    const listener = {
      onCheckpoint: (checkpoint: TripCheckpoint) =>
        this.saveCheckpoint(checkpoint),
      onArrival: () => this.closeTrip('finished'),
    };
    const session = new DriveSession(
      this.dependencies,
      listener,
      trip,
      resumePoint
    );
    this.store.setState({ session, isResumePromptOpen: false });
    session.start();
    void this.dependencies.requestPosition();
  }

  private stopSession(): void {
    this.store.getState().session?.stop();
    this.store.setState({ session: null });
  }

  private closeTrip(status: 'finished' | 'discarded'): void {
    if (!this.store.getState().unfinishedTrip) return;
    this.store.setState({ unfinishedTrip: null, isResumePromptOpen: false });
    void this.activeTripStore.end(status);
  }

  private saveCheckpoint(checkpoint: TripCheckpoint): void {
    this.store.setState({ unfinishedTrip: checkpoint });
    this.activeTripStore.save(checkpoint).catch(() => {
      if (this.hasReportedSaveFailure) return;
      this.hasReportedSaveFailure = true;
      this.dependencies.showToast(
        'Couldn’t save this trip — it may not resume if the app closes'
      );
    });
  }

  private handleBackground(): void {
    const isShareSheetOpening =
      this.getTimeMs() - this.sharedAtMs < SHARE_SHEET_DELAY_MS;
    const canPermissionDialogBeOpen =
      this.dependencies.mapStore.getState().isLocating;
    this.isInterrupted = !isShareSheetOpening && !canPermissionDialogBeOpen;
    this.sharedAtMs = -Infinity;
    this.store.getState().session?.setInBackground(true);
  }

  private handleForeground(): void {
    const { unfinishedTrip, session } = this.store.getState();
    const { isInterrupted } = this;
    this.isInterrupted = false;
    session?.setInBackground(false);
    if (!unfinishedTrip) return;

    if (isTripExpired(unfinishedTrip, this.getTimeMs())) {
      this.stopSession();
      this.store.setState({ unfinishedTrip: null, isResumePromptOpen: false });
      void this.activeTripStore.remove();
    } else if (isInterrupted) {
      this.store.setState({ isResumePromptOpen: true });
    }
  }

  private getTimeMs(): number {
    return this.dependencies.services.getCurrentTimeMs();
  }
}
