// Starts the page's position watch, which can prompt for permission, and
// discards a position that has become stale.
import type { PositionFix } from '@throughline/shared';
import type { MapBridge } from './mapBridge';
import type { MapStore } from './mapStore';
import type { PlatformServices, Unsubscribe } from './platform';

/** Resolves with null when the position is denied or unavailable. */
export type RequestPosition = () => Promise<PositionFix | null>;

/** Long enough to read a permission prompt and acquire a cold GPS fix. */
const FIRST_FIX_TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 60_000;

export function createLocator(
  bridge: MapBridge,
  store: MapStore
): RequestPosition {
  let releaseWatch: Unsubscribe | null = null;
  let pendingFix: Promise<PositionFix | null> | null = null;

  bridge.subscribe('positionFailed', ({ reason }) => {
    if (reason !== 'denied') return;
    releaseWatch?.();
    releaseWatch = null;
    store.setState({ position: null });
  });

  function waitForFix(): Promise<PositionFix | null> {
    store.setState({ isLocating: true });
    return new Promise(resolve => {
      const timer = setTimeout(() => settleRequest(null), FIRST_FIX_TIMEOUT_MS);
      const subscriptions = [
        bridge.subscribe('positionChanged', ({ fix }) => settleRequest(fix)),
        bridge.subscribe('positionFailed', () => settleRequest(null)),
      ];
      function settleRequest(fix: PositionFix | null): void {
        clearTimeout(timer);
        for (const unsubscribe of subscriptions) unsubscribe();
        pendingFix = null;
        store.setState({ isLocating: false });
        resolve(fix);
      }
    });
  }

  return function requestPosition() {
    releaseWatch ??= bridge.hold({ type: 'setPositionWatch', isEnabled: true });
    const { position } = store.getState();
    if (position) return Promise.resolve(position);
    pendingFix ??= waitForFix();
    return pendingFix;
  };
}

/**
 * A hidden page reports no fixes, so after time in the background the last one
 * can be miles away. The watch is still running, and reports the next one.
 */
export function discardStalePositions(
  services: Pick<PlatformServices, 'subscribeToAppState' | 'getCurrentTimeMs'>,
  bridge: MapBridge,
  store: MapStore
): Unsubscribe {
  let lastFixAtMs = -Infinity;
  const subscriptions = [
    bridge.subscribe('positionChanged', () => {
      lastFixAtMs = services.getCurrentTimeMs();
    }),
    services.subscribeToAppState(appState => {
      const ageMs = services.getCurrentTimeMs() - lastFixAtMs;
      if (appState === 'active' && ageMs > MAX_POSITION_AGE_MS)
        store.setState({ position: null });
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
