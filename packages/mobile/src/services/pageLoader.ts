// Decides when the map page counts as started, and reloads it.
import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import type { MapBridge } from './mapBridge';
import type { MapStore } from './mapStore';
import type { PlatformServices, Unsubscribe } from './platform';

export interface PageLoader {
  /** Follows the current load until the returned function is called. */
  watchLoad(): Unsubscribe;
  reportLoadError(): void;
  /** Reloads the page, but not before the app is in the foreground. */
  reportRendererGone(): void;
  reloadPage(): void;
}

export function createPageLoader(
  bridge: MapBridge,
  store: MapStore,
  subscribeToAppState: PlatformServices['subscribeToAppState']
): PageLoader {
  let isInBackground = false;
  let isRendererGone = false;

  function reportLoadError(): void {
    store.setState({ pageStatus: 'failed' });
  }

  async function completeStartup(): Promise<void> {
    const { pageLoad } = store.getState();
    if (pageLoad.isRecovery) return store.setState({ pageStatus: 'ready' });

    // The page can come from a cache, so only this request proves a connection.
    const health = await bridge.request('checkHealth', {}).catch(() => null);
    if (store.getState().pageLoad !== pageLoad) return;
    if (health)
      store.setState({ pageStatus: 'ready', attribution: health.attribution });
    else reportLoadError();
  }

  function watchLoad(): Unsubscribe {
    // A slow page keeps loading after the timeout, and still starts the app.
    const timer = setTimeout(reportLoadError, REQUEST_TIMEOUT_MS);
    const subscriptions = [
      bridge.subscribe('pageReady', () => {
        clearTimeout(timer);
        void completeStartup();
      }),
      subscribeToAppState(appState => {
        isInBackground = appState === 'background';
        if (!isInBackground && isRendererGone) reloadPage();
      }),
    ];
    return () => {
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  // Android mounts no view in the background, so that load would time out.
  function reportRendererGone(): void {
    isRendererGone = true;
    if (isInBackground) bridge.disconnect();
    else reloadPage();
  }

  function reloadPage(): void {
    isRendererGone = false;
    const isRecovery = bridge.isDriving();
    bridge.disconnect();
    store.setState(({ pageLoad, pageStatus }) => ({
      pageLoad: { key: pageLoad.key + 1, isRecovery },
      // The banner stays on screen while the page recovers during a drive.
      pageStatus: isRecovery && pageStatus === 'ready' ? 'ready' : 'loading',
    }));
  }

  return { watchLoad, reportLoadError, reportRendererGone, reloadPage };
}
