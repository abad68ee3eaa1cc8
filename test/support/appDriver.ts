// Operates the app and its simulated phone from a test.
import type { Coordinates } from '@throughline/shared';
import type { Frame, FrameLocator, Page } from 'playwright-core';
import type { Signal } from '../../dev/devServer/previewApi';
import type { DeviceState } from '../../dev/fakes/deviceStore';
import type {
  BridgeMessage,
  BridgeMessageOfType,
} from '../../dev/preview/phone/bridgeLog';
import {
  SCREEN_MODELS,
  type ScreenSize,
} from '../../dev/preview/phone/screenModels';
import type { MonitoredPage } from './browser';
import { CarDriver } from './carDriver';
import { MapProbe } from './mapProbe';
import type { TestServer } from './testServer';

const LONG_PRESS_DURATION_MS = 900;

export class AppDriver {
  readonly page: Page;
  /** The app's own views. It stays valid across a force-stop. */
  readonly screen: FrameLocator;
  readonly map: MapProbe;
  readonly car: CarDriver;
  /** Rejects if the app or the page threw an uncaught error. */
  readonly close: () => Promise<void>;

  constructor(
    { page, close }: MonitoredPage,
    private readonly server: TestServer
  ) {
    this.page = page;
    this.close = close;
    this.screen = page.frameLocator('iframe[name=app]');
    this.map = new MapProbe(() => this.getMapFrame());
    this.car = new CarDriver(page);
  }

  async setSignal(signal: Signal): Promise<void> {
    this.server.setSignal(signal);
    await this.page.evaluate(
      signal => window.simulatedPhone.store.setState({ signal }),
      signal
    );
  }

  async forceStop(): Promise<void> {
    await this.page.evaluate(() => window.simulatedPhone.forceStopApp());
    await this.page.locator('iframe').waitFor({ state: 'detached' });
  }

  /** Starts the app after a force-stop, or returns it to the foreground. */
  launch(): Promise<void> {
    return this.page.evaluate(() => window.simulatedPhone.launchApp());
  }

  moveToBackground(): Promise<void> {
    return this.page.evaluate(() =>
      window.simulatedPhone.device.setAppState('background')
    );
  }

  killRenderer(): Promise<void> {
    return this.page.evaluate(() => window.simulatedPhone.killRenderer());
  }

  pressBack(): Promise<void> {
    return this.page.evaluate(() => window.simulatedPhone.pressBack());
  }

  /** A warm start, or a cold one after `forceStop`. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate(url => window.simulatedPhone.openLink(url), url);
  }

  setLocationDenied(isDenied: boolean): Promise<void> {
    return this.page.evaluate(
      isDenied => window.simulatedPhone.setLocationDenied(isDenied),
      isDenied
    );
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate(
      durationMs => window.simulatedPhone.device.clock.advance(durationMs),
      durationMs
    );
  }

  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(
      colorScheme => window.simulatedPhone.store.setState({ colorScheme }),
      colorScheme
    );
  }

  async setSize(screenSize: ScreenSize): Promise<void> {
    const { width, height } = SCREEN_MODELS[screenSize];
    await this.page.setViewportSize({ width, height });
    await this.page.evaluate(
      screenSize => window.simulatedPhone.store.setState({ screenSize }),
      screenSize
    );
  }

  /** The spoken lines, shared texts, stored items and so on. */
  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() =>
      window.simulatedPhone.device.store.getState()
    );
  }

  setDeviceState(state: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      state => window.simulatedPhone.device.store.setState(state),
      state
    );
  }

  async getSpokenLines(): Promise<string[]> {
    return (await this.getDeviceState()).spokenLines;
  }

  /** How often the page has asked for the position. */
  getLocationRequestCount(): Promise<number> {
    return this.page.evaluate(() =>
      window.simulatedPhone.geolocation.getRequestCount()
    );
  }

  /** The latest bridge messages of one type since the launch, oldest first. */
  async getMessages<Type extends BridgeMessage['type']>(
    type: Type
  ): Promise<BridgeMessageOfType<Type>[]> {
    const messages = await this.page.evaluate(
      type => window.simulatedPhone.bridge.getMessages(type),
      type as BridgeMessage['type']
    );
    return messages as BridgeMessageOfType<Type>[];
  }

  async getLatestMessage<Type extends BridgeMessage['type']>(
    type: Type
  ): Promise<BridgeMessageOfType<Type> | undefined> {
    const message = await this.page.evaluate(
      type => window.simulatedPhone.bridge.getLatest(type),
      type as BridgeMessage['type']
    );
    return message as BridgeMessageOfType<Type> | undefined;
  }

  async tapMap({ lon, lat }: Coordinates): Promise<void> {
    const { x, y } = await this.map.projectPoint([lon, lat]);
    await this.page.mouse.click(x, y);
  }

  async longPressMap({ lon, lat }: Coordinates): Promise<void> {
    const { x, y } = await this.map.projectPoint([lon, lat]);
    await this.page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
  }

  /** Writes a PNG of the screen with its status bar, once the map is drawn. */
  async takeScreenshot(
    file: string,
    { hasMap = true }: { hasMap?: boolean } = {}
  ): Promise<void> {
    if (hasMap) await this.map.waitUntilDrawn();
    await this.page.screenshot({ path: file });
  }

  private async getMapFrame(): Promise<Frame> {
    const element = await this.screen.locator('iframe').elementHandle();
    const frame = await element?.contentFrame();
    if (!frame) throw new Error('The app has no WebView');
    await frame.waitForURL(/^http/, { waitUntil: 'domcontentloaded' });
    return frame;
  }
}
