import { VectorTile } from '@mapbox/vector-tile';
import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import { PbfReader } from 'pbf';
import { expect, test, vi } from 'vitest';
import {
  buildRoute,
  listPlannedKeys,
  setUpCorridor,
} from '../../../../test/offline/corridorFixtures';
import {
  advanceTime,
  buildHtmlResponse,
  buildTileResponse,
} from '../../../../test/offline/fakeNetwork';
import { buildPaddedTile } from '../../../../test/offline/tileFixtures';
import {
  createPlaceholderTile,
  NOT_CACHED_LAYER_NAME,
} from './placeholderTile';
import {
  createTileLoader,
  MIN_RELOAD_DELAY_MS,
  TILE_PROTOCOL,
} from './tileLoader';

const ROUTE = buildRoute('east', [
  [0, 0],
  [1000, 0],
]);
const [CORRIDOR_KEY] = listPlannedKeys(ROUTE);
const DISTANT_KEY = '14/1/1';
const TILE = buildPaddedTile(1000);
const PLACEHOLDER = new Uint8Array(createPlaceholderTile());

async function setUpLoader(pageOptions) {
  const { network, storage, startPage } = setUpCorridor();
  const { connection, corridor, cacheRoute } = startPage(pageOptions);
  await cacheRoute(ROUTE);
  const reloadTiles = vi.fn();
  const loader = createTileLoader({ connection, corridor, reloadTiles });

  /** The bytes that the loader has returned after `durationMs`, if any. */
  async function loadTile(key, durationMs, controller = new AbortController()) {
    let result;
    loader({ url: `${TILE_PROTOCOL}://${key}` }, controller).then(
      ({ data }) => (result = new Uint8Array(data)),
      error => (result = error)
    );
    await advanceTime(durationMs);
    return result;
  }
  return { network, storage, connection, reloadTiles, loadTile };
}

test('the placeholder is one polygon that covers the tile', () => {
  const { layers } = new VectorTile(new PbfReader(PLACEHOLDER));
  const feature = layers[NOT_CACHED_LAYER_NAME].feature(0);
  expect(feature.toGeoJSON(0, 0, 0).geometry.type).toBe('Polygon');
  expect(feature.bbox()).toEqual([0, 0, feature.extent, feature.extent]);
});

test('a corridor tile does not wait for a hanging network', async () => {
  const { network, loadTile } = await setUpLoader();
  network.mode = 'hang';
  expect(await loadTile(CORRIDOR_KEY, 0)).toEqual(TILE);
});

test('a tile outside the corridor is downloaded and not stored', async () => {
  const { storage, loadTile } = await setUpLoader();
  expect(await loadTile(DISTANT_KEY, 200)).toEqual(TILE);
  expect(storage.listTileKeys()).not.toContain(DISTANT_KEY);
});

test('tiles load with no Cache API', async () => {
  const { loadTile } = await setUpLoader({ hasCacheApi: false });
  expect(await loadTile(CORRIDOR_KEY, 200)).toEqual(TILE);
});

test('once a hang is detected, the placeholder is immediate', async () => {
  const { network, loadTile } = await setUpLoader();
  network.mode = 'hang';
  expect(await loadTile(DISTANT_KEY, REQUEST_TIMEOUT_MS)).toEqual(PLACEHOLDER);
  expect(await loadTile('14/2/2', 0)).toEqual(PLACEHOLDER);
});

test('placeholders are reloaded once, on reconnection', async () => {
  const { network, reloadTiles, loadTile } = await setUpLoader();
  network.mode = 'down';
  await loadTile(DISTANT_KEY, 60_000);
  expect(reloadTiles).not.toHaveBeenCalled();
  network.mode = 'up';
  await advanceTime(60_000);
  expect(reloadTiles).toHaveBeenCalledOnce();
});

test('a tile that fails while online is reloaded after a delay', async () => {
  const { network, reloadTiles, loadTile } = await setUpLoader();
  network.respondToTile = () => buildHtmlResponse(500);
  expect(await loadTile(DISTANT_KEY, 200)).toEqual(PLACEHOLDER);
  await advanceTime(MIN_RELOAD_DELAY_MS);
  expect(reloadTiles).toHaveBeenCalledOnce();
});

test('an aborted load rejects and causes no reload', async () => {
  const { reloadTiles, loadTile } = await setUpLoader();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 50);
  const result = await loadTile(DISTANT_KEY, 10_000, controller);
  expect(result.name).toBe('AbortError');
  expect(reloadTiles).not.toHaveBeenCalled();
});

test('a body that arrives slower than the timeout loads, and stays online', async () => {
  const { network, connection, loadTile } = await setUpLoader();
  const changes = [];
  connection.subscribe(isOnline => changes.push(isOnline));
  let offset = 0;
  const body = new ReadableStream({
    async pull(controller) {
      await new Promise(resolve => setTimeout(resolve, 4000));
      controller.enqueue(TILE.slice(offset, (offset += 200)));
      if (offset >= TILE.length) controller.close();
    },
  });
  network.respondToTile = () => {
    // Probes queue behind the body on a saturated connection.
    network.mode = 'hang';
    return buildTileResponse(body);
  };
  expect(await loadTile(DISTANT_KEY, 25_000)).toEqual(TILE);
  expect(changes).toEqual([]);
});
