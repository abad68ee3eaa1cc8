// The map data and engines behind the development server: the generated sample
// region with fake engines, or real ones named by the environment.
import path from 'node:path';
import type { Coordinates } from '@throughline/shared';
import Database from 'better-sqlite3';
import type { ServiceAddresses } from '../../packages/server/src/services/openServices';
import { startFakeGeocoder } from '../fakeGeocoder';
import { startFakeRouter } from '../fakeRouter';
import { prepareSampleRegion } from '../sampleRegion';

export interface DataSource extends ServiceAddresses {
  isSampleRegion: boolean;
  startPosition: Coordinates;
  suggestedQueries: string[];
  close(): Promise<void>;
}

export async function openSampleDataSource(): Promise<DataSource> {
  const { dataDirectory, region, landmarks } = await prepareSampleRegion();
  const router = await startFakeRouter(region);
  const geocoder = await startFakeGeocoder(region);
  const { start, ...destinations } = landmarks;
  return {
    dataDirectory,
    osrmUrl: router.url,
    nominatimUrl: geocoder.url,
    isSampleRegion: true,
    startPosition: { lat: start.lat, lon: start.lon },
    suggestedQueries: Object.values(destinations).map(({ name }) => name),
    async close() {
      await Promise.all([router.close(), geocoder.close()]);
    },
  };
}

export function openRealDataSource(addresses: ServiceAddresses): DataSource {
  return {
    ...addresses,
    isSampleRegion: false,
    get startPosition() {
      return readRegionCenter(addresses.dataDirectory);
    },
    suggestedQueries: [],
    close: async () => {},
  };
}

function readRegionCenter(dataDirectory: string): Coordinates {
  const tiles = new Database(path.join(dataDirectory, 'tiles.mbtiles'), {
    readonly: true,
  });
  const center = tiles
    .prepare("SELECT value FROM metadata WHERE name = 'center'")
    .pluck()
    .get() as string;
  tiles.close();
  const [lon = 0, lat = 0] = center.split(',').map(Number);
  return { lat, lon };
}
