// Runs one scene, and saves each of its captures at every size and scheme.
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchApp, startServer, type AppDriver } from '../../test/support';
import type { ScreenSize } from '../preview/phone/screenModels';
import { HOLDABLE_TIMEOUTS_SCRIPT, setTimeoutsHeld } from './holdTimeouts';
import type { ScreenshotRegion } from './regions';
import type { CaptureOptions, Scenes } from './scene';

export interface RunOptions {
  browser: Browser;
  region: ScreenshotRegion;
  outputDirectory: string;
  sizes: ScreenSize[];
  colorSchemes: ('light' | 'dark')[];
  fontScale: number;
  deviceScaleFactor: number;
}

/** 9:41 AM on a Tuesday in Tucson, when most businesses are open. */
const LAUNCH_TIME_MS = Date.parse('2026-03-10T09:41:00-07:00');
/** Lets the app lay itself out and send the page its new insets or scheme. */
const LAYOUT_DELAY_MS = 400;

export async function runScene(
  scene: Scenes[string],
  options: RunOptions
): Promise<void> {
  const { browser, region, fontScale, deviceScaleFactor } = options;
  const server = await startServer({ data: region.data });
  let app: AppDriver | undefined;
  try {
    await scene({
      server,
      region,
      async launchApp(launchOptions) {
        app = await launchApp(browser, server, {
          position: region.start,
          timeMs: LAUNCH_TIME_MS,
          fontScale,
          deviceScaleFactor,
          initScript: HOLDABLE_TIMEOUTS_SCRIPT,
          ...launchOptions,
        });
        return app;
      },
      capture(name, captureOptions) {
        if (!app) throw new Error(`capture("${name}") needs launchApp first`);
        return captureVariants(app, name, { ...options, ...captureOptions });
      },
    });
  } finally {
    await server.close();
    await app?.close();
  }
}

async function captureVariants(
  app: AppDriver,
  name: string,
  options: RunOptions & CaptureOptions
): Promise<void> {
  const { colorSchemes, fontScale, hasLandscape, hasMap } = options;
  const sizes = options.sizes.filter(
    size => size !== 'landscape' || hasLandscape
  );
  const suffix = fontScale === 1 ? '' : `-text${fontScale * 100}`;

  await setTimeoutsHeld(app.page, true);
  for (const colorScheme of colorSchemes) {
    await app.setColorScheme(colorScheme);
    for (const size of sizes) {
      await app.setSize(size);
      await app.page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}-${size}-${colorScheme}${suffix}.png`;
      await app.takeScreenshot(path.join(options.outputDirectory, fileName), {
        hasMap,
      });
    }
  }
  await app.setColorScheme('light');
  await app.setSize('regular');
  await app.page.waitForTimeout(LAYOUT_DELAY_MS);
  await setTimeoutsHeld(app.page, false);
}
