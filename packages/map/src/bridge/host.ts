// The message transport between the page and the app that embeds it.
import {
  appMessageSchema,
  parseJson,
  type AppMessage,
} from '@throughline/shared';

export interface Host {
  postMessage(json: string): void;
}

declare global {
  interface Window {
    /** Injected by react-native-webview before the page's scripts run. */
    ReactNativeWebView?: Host;
  }
}

/** Null in a plain browser. */
export function getWebViewHost(): Host | null {
  return window.ReactNativeWebView ?? null;
}

/**
 * The WebView dispatches a message on `document` on Android and on `window` on
 * iOS. A listener in the capture phase of `window` receives both, once each.
 */
export function listenToApp(onMessage: (message: AppMessage) => void): void {
  window.addEventListener(
    'message',
    event => {
      // The browser marks what another window posts as trusted.
      if (event.isTrusted || typeof event.data !== 'string') return;
      const message = parseJson(appMessageSchema, event.data);
      if (message) onMessage(message);
    },
    { capture: true }
  );
}
