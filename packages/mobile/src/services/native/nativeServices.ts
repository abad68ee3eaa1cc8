// The platform services of Android and iOS.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler, Linking, Share } from 'react-native';
import type { PlatformServices, Unsubscribe } from '../platform';
import { createNativeSpeech } from './nativeSpeech';
import { createNativeWebView } from './nativeWebView';

export function createNativeServices(serverUrl: string): PlatformServices {
  return {
    serverUrl,
    WebView: createNativeWebView(serverUrl),
    speech: createNativeSpeech(),
    // Unlike `createAsyncStorage`, the default export is excluded from iCloud.
    storage: AsyncStorage,
    async shareText(message) {
      await Share.share({ message });
    },
    linking: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) =>
          listener(url)
        );
        return () => subscription.remove();
      },
      openUrl: url => Linking.openURL(url),
    },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    subscribeToAppState,
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener
      );
      return () => subscription.remove();
    },
    getCurrentTimeMs: Date.now,
  };
}

/** Ignores iOS's `inactive`, which a dialog or Control Center also causes. */
function subscribeToAppState(
  listener: (state: 'active' | 'background') => void
): Unsubscribe {
  let previousState =
    AppState.currentState === 'background' ? 'background' : 'active';
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active' && state !== 'background') return;
    if (state === previousState) return;
    previousState = state;
    listener(state);
  });
  return () => subscription.remove();
}
