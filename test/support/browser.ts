// Launches Chromium, and opens pages whose uncaught errors are collected.
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import which from 'which';
import { installMapProbe } from './mapProbe';

export const BROWSER_TIMEOUT_MS = 30_000;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(name => which.sync(name, { nothrow: true })).find(
      file => file !== null
    );
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH to a Chromium executable`
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
}

export interface MonitoredPage {
  page: Page;
  /** Rejects if any frame of the page threw an uncaught error. */
  close(): Promise<void>;
}

/** Each page has its own storage, caches and service worker. */
export async function openMonitoredPage(
  browser: Browser,
  options: BrowserContextOptions
): Promise<MonitoredPage> {
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: 'America/Phoenix',
    ...options,
  });
  context.setDefaultTimeout(BROWSER_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also those sent to the browser.
  await context.addInitScript('globalThis.__name = value => value');
  await context.addInitScript(installMapProbe);

  const uncaughtErrors: Error[] = [];
  context.on('weberror', webError => uncaughtErrors.push(webError.error()));

  return {
    page: await context.newPage(),
    async close() {
      const stacks = uncaughtErrors.map(error => error.stack || error.message);
      await context.close();
      if (stacks.length > 0) {
        throw new Error(`Uncaught error in the page:\n${stacks.join('\n')}`);
      }
    },
  };
}
