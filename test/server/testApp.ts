// Runs the real app on a tiny data directory, with scriptable engines.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { buildApp, type AppOptions } from '../../packages/server/src/app';
import { importBusinesses } from '../../packages/server/src/services/businesses';
import { createLogger } from '../../packages/server/src/services/logger';
import { openServices } from '../../packages/server/src/services/openServices';
import { buildStraightRoute, FAKE_STREET } from '../fakeApi/fixtures';
import { createTemporaryDirectory } from './temporaryDirectory';

export const TILE_CONTENT = 'tile 2/1/0';
export const PAGE_HTML = '<!doctype html><title>Map</title>';

async function createDataDirectory(): Promise<string> {
  const directory = createTemporaryDirectory();
  const tiles = new Database(path.join(directory, 'tiles.mbtiles'));
  tiles.exec(`
    CREATE TABLE metadata (name, value);
    INSERT INTO metadata VALUES ('attribution', 'Fictional data');
    CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);`);
  tiles
    .prepare('INSERT INTO tiles VALUES (2, 1, 3, ?)')
    .run(gzipSync(TILE_CONTENT));
  tiles.close();
  await importBusinesses(
    [
      {
        id: 'n1',
        tags: { amenity: 'cafe', name: 'Corner Cafe' },
        geometry: { type: 'Point', coordinates: [-98.001, 39.001] },
      },
    ],
    path.join(directory, 'businesses.sqlite')
  );
  return directory;
}

function createPageDirectory(): string {
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, 'assets'));
  const files = {
    'index.html': PAGE_HTML,
    'serviceWorker.js': 'self.skipWaiting()',
    'assets/index-1a2b3c.js': 'start()',
    'assets/index-1a2b3c.js.br': brotliCompressSync('start()'),
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

/** Everything is closed when the current test ends. */
export async function createTestApp(overrides: Partial<AppOptions> = {}) {
  const services = await openServices({
    dataDirectory: await createDataDirectory(),
    osrmUrl: 'unused',
    nominatimUrl: 'unused',
  });
  const logLines: string[] = [];
  const app = await buildApp({
    ...services,
    router: {
      findRoutes: async ({ start, end }) => [buildStraightRoute(start, end)],
    },
    geocoder: {
      searchAddresses: async () => [],
      findStreet: async () => FAKE_STREET,
    },
    pageDirectory: createPageDirectory(),
    logger: createLogger('info', { write: line => logLines.push(line) }),
    ...overrides,
  });
  onTestFinished(async () => {
    await app.close();
    await services.close();
  });
  return { app, services, logLines };
}
