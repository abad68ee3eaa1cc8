// Fakes of the operating system's services, for the preview and for Jest.
import type { PlatformServices } from '../../packages/mobile/src/services/platform';
import {
  createDeviceStore,
  type DeviceState,
  type DeviceStore,
} from './deviceStore';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeStorage } from './fakeStorage';
import { ListenerList } from './listenerList';

type AppState = DeviceState['appState'];

export interface FakeDevice {
  store: DeviceStore;
  clock: FakeClock;
  speech: FakeSpeech;
  services: Omit<PlatformServices, 'serverUrl' | 'WebView'>;
  setAppState(appState: AppState): void;
  /** Returns whether the app consumed the press. */
  pressBack(): boolean;
  /** Delivers a link to the running app. */
  openLink(url: string): void;
  /** Releases everything that the app's process held. The storage remains. */
  endProcess(): void;
}

export function createFakeDevice(
  initialState: Partial<DeviceState> = {}
): FakeDevice {
  const store = createDeviceStore(initialState);
  const clock = createFakeClock();
  const speech = createFakeSpeech(store, clock);
  const appStateEvents = new ListenerList<(appState: AppState) => void>();
  const backButtonEvents = new ListenerList<() => boolean>();
  const linkEvents = new ListenerList<(url: string) => void>();

  function setAppState(appState: AppState): void {
    if (appState === store.getState().appState) return;
    store.setState({ appState });
    for (const listener of appStateEvents.listeners) listener(appState);
  }

  async function shareText(text: string): Promise<void> {
    store.setState(({ sharedTexts }) => ({
      sharedTexts: [...sharedTexts, text],
    }));
    // Android's share sheet is another activity, so it pauses the app.
    setAppState('background');
    setAppState('active');
  }

  async function openUrl(url: string): Promise<void> {
    store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    store,
    clock,
    speech,
    services: {
      speech,
      storage: createFakeStorage(store),
      shareText,
      linking: {
        getInitialUrl: async () => store.getState().initialUrl,
        subscribe: linkEvents.subscribe,
        openUrl,
      },
      keepAwake: {
        activate: () => store.setState({ isScreenKeptAwake: true }),
        deactivate: () => store.setState({ isScreenKeptAwake: false }),
      },
      subscribeToAppState: appStateEvents.subscribe,
      subscribeToBackButton: backButtonEvents.subscribe,
      getCurrentTimeMs: clock.getTimeMs,
    },
    setAppState,
    pressBack: () =>
      [...backButtonEvents.listeners].reverse().some(listener => listener()),
    openLink(url) {
      for (const listener of linkEvents.listeners) listener(url);
    },
    endProcess() {
      appStateEvents.clear();
      backButtonEvents.clear();
      linkEvents.clear();
      speech.stop();
      store.setState({
        appState: 'active',
        initialUrl: null,
        isScreenKeptAwake: false,
      });
    },
  };
}
