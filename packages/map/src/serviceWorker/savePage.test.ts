import { afterEach, expect, test, vi } from 'vitest';
import { createFakeCacheStorage } from '../../../../test/offline/fakeCacheStorage';
import { savePage } from './savePage';

const VERSION_1 = ['/assets/font.woff2', '/assets/index-1.js'];
const VERSION_2 = ['/assets/font.woff2', '/assets/index-2.js'];

afterEach(() => vi.unstubAllGlobals());

function buildHtmlResponse(html) {
  return new Response(html, { headers: { 'Content-Type': 'text/html' } });
}

/** Serves the page of `assetPaths`, and returns the `fetch` mock. */
function serveVersion(assetPaths, overrides = {}) {
  const fetchMock = vi.fn(async path => {
    if (overrides[path]) return overrides[path];
    if (path === '/') return buildHtmlResponse(JSON.stringify(assetPaths));
    return new Response(path, {
      status: assetPaths.includes(path) ? 200 : 404,
    });
  });
  vi.stubGlobal('fetch', fetchMock);
  return fetchMock;
}

async function setUpSavedVersion1() {
  const { cacheStorage, entries } = createFakeCacheStorage();
  const saveVersion = assetPaths =>
    savePage(cacheStorage, JSON.stringify(assetPaths));
  serveVersion(VERSION_1);
  await saveVersion(VERSION_1);
  return {
    saveVersion,
    listPaths: () =>
      [...entries.keys()].map(url => new URL(url).pathname).sort(),
    async readSavedVersion() {
      const cache = await cacheStorage.open('page');
      return (await cache.match('/')).json();
    },
  };
}

test('saves the HTML and every asset', async () => {
  const { listPaths } = await setUpSavedVersion1();
  expect(listPaths()).toEqual(['/', ...VERSION_1]);
});

test('makes no request for a version that is saved', async () => {
  const { saveVersion } = await setUpSavedVersion1();
  const fetchMock = serveVersion(VERSION_2);
  await saveVersion(VERSION_1);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a new version replaces the previous one', async () => {
  const { saveVersion, listPaths, readSavedVersion } =
    await setUpSavedVersion1();
  serveVersion(VERSION_2);
  await saveVersion(VERSION_2);
  expect(listPaths()).toEqual(['/', ...VERSION_2]);
  expect(await readSavedVersion()).toEqual(VERSION_2);
});

test.each([
  [
    'an asset is missing',
    '/assets/index-2.js',
    new Response('', { status: 404 }),
  ],
  [
    'an asset is a portal page',
    '/assets/index-2.js',
    buildHtmlResponse('Sign in'),
  ],
  [
    'the HTML is of another version',
    '/',
    buildHtmlResponse('["/assets/index-3.js"]'),
  ],
])(
  'the previous version stays complete if %s',
  async (_name, path, response) => {
    const { saveVersion, listPaths, readSavedVersion } =
      await setUpSavedVersion1();
    serveVersion(VERSION_2, { [path]: response });
    await expect(saveVersion(VERSION_2)).rejects.toThrow();
    expect(listPaths()).toEqual(expect.arrayContaining(VERSION_1));
    expect(await readSavedVersion()).toEqual(VERSION_1);
  }
);
