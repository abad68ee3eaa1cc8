// Vitest's `test`, extended with a browser, a server and the app or the page.
// Everything is closed after the test, and an uncaught page error fails it.
import type { Browser } from 'playwright-core';
import { test as baseTest, type TestAPI } from 'vitest';
import type { AppDriver } from './appDriver';
import { launchBrowser } from './browser';
import { launchApp, type LaunchOptions } from './launchApp';
import {
  openMapPage,
  type MapPageDriver,
  type MapPageOptions,
} from './openMapPage';
import {
  startServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

export interface Fixtures {
  browser: Browser;
  server: TestServer;
  /** Each call is another phone. */
  launchApp(options?: LaunchOptions): Promise<AppDriver>;
  openMapPage(options?: MapPageOptions): Promise<MapPageDriver>;
}

export function createTest(options?: TestServerOptions): TestAPI<Fixtures> {
  return baseTest.extend<Fixtures>({
    browser: [
      // Vitest reads a fixture's dependencies from its destructuring pattern.
      // eslint-disable-next-line no-empty-pattern
      async ({}, provide) => {
        const browser = await launchBrowser();
        await provide(browser);
        await browser.close();
      },
      { scope: 'file' },
    ],
    server: async ({ onTestFinished }, provide) => {
      const server = await startServer(options);
      onTestFinished(server.close);
      await provide(server);
    },
    launchApp: ({ browser, server, onTestFinished }, provide) =>
      provide(async launchOptions => {
        const app = await launchApp(browser, server, launchOptions);
        onTestFinished(app.close);
        return app;
      }),
    openMapPage: ({ browser, server, onTestFinished }, provide) =>
      provide(async pageOptions => {
        const mapPage = await openMapPage(browser, server, pageOptions);
        onTestFinished(mapPage.close);
        return mapPage;
      }),
  });
}
