// Everything about the phone that outlives the app's process. It is created in
// the top window, where the app's iframe, the map page and the tests find it.
import type { Coordinates } from '@throughline/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Signal } from '../../devServer/previewApi';
import type { DeviceState } from '../../fakes/deviceStore';
import { createFakeDevice, type FakeDevice } from '../../fakes/fakeDevice';
import {
  createFakeGeolocation,
  type FakeGeolocation,
} from '../../fakes/fakeGeolocation';
import { ListenerList } from '../../fakes/listenerList';
import { BridgeLog } from './bridgeLog';
import type { ScreenSize } from './screenModels';
import { SimulatedCar } from './simulatedCar';

export interface PhoneState {
  screenSize: ScreenSize;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** Shown in the status bar. The server is what drops the requests. */
  signal: Signal;
  isLocationDenied: boolean;
  /** Identifies the app's process; null while the app is not running. */
  processId: number | null;
  /** The app's own appearance, which selects the status bar's colour. */
  isAppDark: boolean;
}

export interface PhoneOptions {
  position: Coordinates;
  settings?: Partial<PhoneState>;
  device?: Partial<DeviceState>;
  /** The clock's initial time. Defaults to the system time. */
  timeMs?: number;
}

declare global {
  interface Window {
    simulatedPhone: SimulatedPhone;
  }
}

export class SimulatedPhone {
  readonly store: StoreApi<PhoneState>;
  readonly device: FakeDevice;
  readonly geolocation: FakeGeolocation = createFakeGeolocation();
  readonly bridge = new BridgeLog();
  readonly rendererEvents = new ListenerList<() => void>();
  readonly car: SimulatedCar;
  private launchCount = 0;

  constructor({ position, settings, device, timeMs }: PhoneOptions) {
    this.store = createStore<PhoneState>(() => ({
      screenSize: 'regular',
      colorScheme: 'light',
      fontScale: 1,
      signal: 'online',
      isLocationDenied: false,
      processId: null,
      isAppDark: false,
      ...settings,
    }));
    this.device = createFakeDevice(device);
    if (timeMs !== undefined) this.device.clock.setTimeMs(timeMs);
    this.geolocation.setDenied(this.store.getState().isLocationDenied);
    this.car = new SimulatedCar({
      position,
      clock: this.device.clock,
      bridge: this.bridge,
      onFix: fix => {
        this.device.speech.syncWithClock();
        // A hidden page receives no positions.
        if (this.device.store.getState().appState === 'active') {
          this.geolocation.reportFix(fix);
        }
      },
    });
  }

  /** Starts the app, or returns it to the foreground. */
  launchApp(): void {
    this.device.setAppState('active');
    if (this.store.getState().processId !== null) return;
    this.bridge.clearMessages();
    this.store.setState({ processId: ++this.launchCount });
  }

  forceStopApp(): void {
    this.store.setState({ processId: null });
    this.device.endProcess();
    this.geolocation.clearAllWatches();
    this.rendererEvents.clear();
  }

  /** Launches the app with `url` if it is not running. */
  openLink(url: string): void {
    if (this.store.getState().processId === null) {
      this.device.store.setState({ initialUrl: url });
    }
    this.launchApp();
    this.device.openLink(url);
  }

  /** As on Android, a press that the app does not consume leaves the app. */
  pressBack(): void {
    if (!this.device.pressBack()) this.device.setAppState('background');
  }

  killRenderer(): void {
    this.geolocation.clearAllWatches();
    for (const listener of this.rendererEvents.listeners) listener();
  }

  setLocationDenied(isLocationDenied: boolean): void {
    this.store.setState({ isLocationDenied });
    this.geolocation.setDenied(isLocationDenied);
  }

  /** Restarts the app, which reads the text size at launch. */
  setFontScale(fontScale: number): void {
    this.forceStopApp();
    this.store.setState({ fontScale });
    this.launchApp();
  }
}
