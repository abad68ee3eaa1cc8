// The settings of the fake device, and a record of what the app did with it.
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceState {
  appState: 'active' | 'background';
  hasVoice: boolean;
  /** While true, every write to the storage rejects. */
  isStorageFull: boolean;
  /** The link that launched the app. */
  initialUrl: string | null;
  storedItems: Record<string, string>;
  spokenLines: string[];
  isSpeaking: boolean;
  sharedTexts: string[];
  openedUrls: string[];
  isScreenKeptAwake: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(
  initialState: Partial<DeviceState>
): DeviceStore {
  return createStore<DeviceState>(() => ({
    appState: 'active',
    hasVoice: true,
    isStorageFull: false,
    initialUrl: null,
    storedItems: {},
    spokenLines: [],
    isSpeaking: false,
    sharedTexts: [],
    openedUrls: [],
    isScreenKeptAwake: false,
    ...initialState,
  }));
}
