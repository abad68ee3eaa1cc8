// Launches the app on a simulated phone in Chromium.
import type { Coordinates } from '@throughline/shared';
import type { Browser } from 'playwright-core';
import { PREVIEW_PATH } from '../../dev/devServer/previewApi';
import type { DeviceState } from '../../dev/fakes/deviceStore';
import {
  SCREEN_MODELS,
  type ScreenSize,
} from '../../dev/preview/phone/screenModels';
import type { PhoneOptions } from '../../dev/preview/phone/simulatedPhone';
import { AppDriver } from './appDriver';
import { openMonitoredPage } from './browser';
import type { TestServer } from './testServer';

export interface LaunchOptions extends Partial<DeviceState> {
  size?: ScreenSize;
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
  position?: Coordinates;
  isLocationDenied?: boolean;
  /** The phone's clock at launch. Its time zone is America/Phoenix. */
  timeMs?: number;
  /** Screenshots need 2. Software rendering is much faster at the default. */
  deviceScaleFactor?: number;
  isMotionReduced?: boolean;
  /** JavaScript that runs first in every frame. */
  initScript?: string;
}

/** Resolves as the app starts, before the map has loaded. */
export async function launchApp(
  browser: Browser,
  server: TestServer,
  {
    size = 'regular',
    colorScheme = 'light',
    fontScale = 1,
    position = server.startPosition,
    isLocationDenied = false,
    timeMs,
    deviceScaleFactor = 0.5,
    isMotionReduced = true,
    initScript,
    ...device
  }: LaunchOptions = {}
): Promise<AppDriver> {
  const { width, height } = SCREEN_MODELS[size];
  const monitoredPage = await openMonitoredPage(browser, {
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
  });
  const phoneOptions: PhoneOptions = {
    position,
    timeMs,
    device,
    settings: {
      screenSize: size,
      colorScheme,
      fontScale,
      isLocationDenied,
      signal: server.getSignal(),
    },
  };
  const { page } = monitoredPage;
  await page.addInitScript(
    `window.phoneOptions = ${JSON.stringify(phoneOptions)}`
  );
  if (initScript) await page.addInitScript(initScript);
  await page.goto(`${server.url}${PREVIEW_PATH}screen.html`, {
    waitUntil: 'domcontentloaded',
  });
  return new AppDriver(monitoredPage, server);
}
