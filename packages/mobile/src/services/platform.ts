// The platform services that an entry point passes to the app.
import type { ComponentType, Ref } from 'react';

export interface MapWebViewHandle {
  postMessage(json: string): void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  url: string;
  /** Drawn until the page paints. */
  backgroundColor: string;
  onMessage(json: string): void;
  onLoadError(): void;
  /** The system killed the renderer process; the view must be remounted. */
  onRendererGone(): void;
}

export interface SpeechEngine {
  /** Resolves when the text ends or is stopped; rejects if there is no voice. */
  speak(text: string): Promise<void>;
  stop(): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  WebView: ComponentType<MapWebViewProps>;
  speech: SpeechEngine;
  storage: KeyValueStorage;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  linking: {
    getInitialUrl(): Promise<string | null>;
    subscribe(listener: (url: string) => void): Unsubscribe;
    openUrl(url: string): Promise<void>;
  };
  keepAwake: { activate(): void; deactivate(): void };
  /** Reports each move to the background and each return to the foreground. */
  subscribeToAppState(
    listener: (state: 'active' | 'background') => void
  ): Unsubscribe;
  /** Android's back button. The latest listener runs first; true consumes. */
  subscribeToBackButton(listener: () => boolean): Unsubscribe;
  getCurrentTimeMs(): number;
}
