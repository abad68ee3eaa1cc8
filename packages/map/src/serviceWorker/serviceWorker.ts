// Serves the saved page to a recovery load, and the saved assets to any load.
// It knows no page version: the running page saves itself. Updating the worker
// therefore never changes the page that a drive recovers to.
import { RECOVERY_PARAMETER } from '@throughline/shared';
import { ASSET_PATH_PREFIX, PAGE_CACHE_NAME, PAGE_PATH } from './pageCache';

/** TypeScript's WebWorker library cannot be combined with the DOM library. */
interface ServiceWorkerScope {
  location: Location;
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install', listener: () => void): void;
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
}
interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}
declare const self: ServiceWorkerScope;

self.addEventListener('install', () => void self.skipWaiting());

self.addEventListener('fetch', event => {
  const { origin, pathname, searchParams } = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  const isRecovery =
    pathname === PAGE_PATH && searchParams.has(RECOVERY_PARAMETER);
  if (isRecovery || pathname.startsWith(ASSET_PATH_PREFIX)) {
    event.respondWith(loadCacheFirst(pathname, event.request));
  }
});

async function loadCacheFirst(
  path: string,
  request: Request
): Promise<Response> {
  const savedResponse = await caches
    .match(path, { cacheName: PAGE_CACHE_NAME, ignoreVary: true })
    .catch(() => undefined);
  return savedResponse ?? fetch(request);
}
