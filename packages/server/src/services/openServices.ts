// Opens the production services from their addresses.
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Config } from '../config/environment';
import { openBusinessIndex, type BusinessIndex } from './businesses';
import { BUSINESS_INDEX_FILE_NAME, TILE_FILE_NAME } from './dataFiles';
import { createOsrmRouter } from './routing/osrmRouter';
import { createNominatimGeocoder } from './search';
import { connectToPostgres, connectToSqlite } from './sharedRoutes/connections';
import { openSharedRouteStore } from './sharedRoutes/sharedRouteStore';
import { openTileStore } from './tileStore';
import type { Geocoder, Router, SharedRouteStore, TileStore } from './types';

export interface Services {
  router: Router;
  geocoder: Geocoder;
  businessIndex: BusinessIndex;
  tileStore: TileStore;
  sharedRouteStore: SharedRouteStore;
}

export type ServiceAddresses = Pick<
  Config,
  'dataDirectory' | 'osrmUrl' | 'nominatimUrl' | 'databaseUrl'
>;

function findDataFile(dataDirectory: string, fileName: string): string {
  const file = path.resolve(dataDirectory, fileName);
  if (!existsSync(file)) {
    throw new Error(
      `DATA_DIRECTORY must contain ${fileName}, but ${file} does not exist; run npm run data:build`
    );
  }
  return file;
}

async function openConfiguredRouteStore({
  dataDirectory,
  databaseUrl,
}: ServiceAddresses): Promise<SharedRouteStore> {
  try {
    return await openSharedRouteStore(
      databaseUrl
        ? connectToPostgres(databaseUrl)
        : connectToSqlite(path.join(dataDirectory, 'shared-routes.sqlite'))
    );
  } catch (cause) {
    const variableName = databaseUrl ? 'DATABASE_URL' : 'DATA_DIRECTORY';
    throw new Error(
      `cannot open the shared route database at ${variableName}: ${cause}`,
      { cause }
    );
  }
}

export async function openServices(
  addresses: ServiceAddresses
): Promise<Services & { close(): Promise<void> }> {
  const { dataDirectory, osrmUrl, nominatimUrl } = addresses;
  const tileStore = openTileStore(findDataFile(dataDirectory, TILE_FILE_NAME));
  const businessIndex = openBusinessIndex(
    findDataFile(dataDirectory, BUSINESS_INDEX_FILE_NAME)
  );
  const sharedRouteStore = await openConfiguredRouteStore(addresses);

  return {
    router: createOsrmRouter(osrmUrl),
    geocoder: createNominatimGeocoder(nominatimUrl),
    businessIndex,
    tileStore,
    sharedRouteStore,
    async close() {
      tileStore.close();
      businessIndex.close();
      await sharedRouteStore.close();
    },
  };
}
