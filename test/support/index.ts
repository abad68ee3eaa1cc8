// The browser harness for scripts. Vitest files import ./fixtures instead.
export type { AppDriver } from './appDriver';
export { launchBrowser } from './browser';
export { launchApp, type LaunchOptions } from './launchApp';
export { openMapPage, type MapPageDriver } from './openMapPage';
export { startServer, type TestServer } from './testServer';
