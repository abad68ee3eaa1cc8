// `npm run dev`: the server, the map page and the phone preview on one port.
import { readConfig } from '../packages/server/src/config/environment';
import {
  openRealDataSource,
  openSampleDataSource,
} from './devServer/dataSource';
import { PREVIEW_PATH } from './devServer/previewApi';
import { startDevServer } from './devServer/startDevServer';
import { watchBuilds } from './devServer/watchBuilds';

const DEFAULT_PORT = 3000;
const REAL_DATA_VARIABLES = ['DATA_DIRECTORY', 'OSRM_URL', 'NOMINATIM_URL'];

async function main(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  // With only some of the variables set, readConfig names the missing ones.
  const dataSource = REAL_DATA_VARIABLES.some(name => process.env[name])
    ? openRealDataSource(readConfig(process.env))
    : await openSampleDataSource();

  console.log('Building the map page and the preview…');
  const directories = await watchBuilds();
  const server = await startDevServer({ dataSource, port, ...directories });
  console.log(`\nThroughline is running at ${server.url}${PREVIEW_PATH}\n`);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
