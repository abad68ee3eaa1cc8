// Copies the running version of the page into the cache of the service worker.
import { PAGE_CACHE_NAME, PAGE_PATH } from './pageCache';

/**
 * `assetListJson` identifies the version, since asset names are content hashes.
 * The HTML is written after the assets and the old assets are deleted last, so
 * the cache holds one complete version wherever this is interrupted.
 */
export async function savePage(
  cacheStorage: CacheStorage,
  assetListJson: string,
  signal: AbortSignal
): Promise<void> {
  const cache = await cacheStorage.open(PAGE_CACHE_NAME);
  const assetPaths: string[] = JSON.parse(assetListJson);
  const savedPaths = (await cache.keys()).map(
    ({ url }) => new URL(url).pathname
  );

  async function isRunningVersion(page?: Response): Promise<boolean> {
    return (await page?.clone().text())?.includes(assetListJson) ?? false;
  }

  async function fetchFile(path: string): Promise<Response> {
    const response = await fetch(path, { signal, redirect: 'error' });
    const isHtml = /^text\/html/.test(
      response.headers.get('Content-Type') ?? ''
    );
    if (!response.ok || isHtml !== (path === PAGE_PATH)) {
      throw new Error(`${path} is not served, status ${response.status}`);
    }
    return response;
  }

  await Promise.all(
    assetPaths
      .filter(path => !savedPaths.includes(path))
      .map(async path => cache.put(path, await fetchFile(path)))
  );

  const savedPage = await cache.match(PAGE_PATH, { ignoreVary: true });
  if (!(await isRunningVersion(savedPage))) {
    const page = await fetchFile(PAGE_PATH);
    if (!(await isRunningVersion(page))) {
      throw new Error(`${PAGE_PATH} is not the running version of the page`);
    }
    await cache.put(PAGE_PATH, page);
  }

  await Promise.all(
    savedPaths
      .filter(path => path !== PAGE_PATH && !assetPaths.includes(path))
      .map(path => cache.delete(path, { ignoreVary: true }))
  );
}
