// Starts the development server on a free port for a test or a script.
import {
  openRealDataSource,
  openSampleDataSource,
} from '../../dev/devServer/dataSource';
import {
  startDevServer,
  type DevServer,
} from '../../dev/devServer/startDevServer';
import type { Coordinates } from '@throughline/shared';
import { readConfig } from '../../packages/server/src/config/environment';
import { ensureBuild, getRunDirectory } from './builds';

export interface TestServerOptions {
  /** `real` reads DATA_DIRECTORY, OSRM_URL and NOMINATIM_URL. */
  data?: 'sample' | 'real';
  /** `launchApp` needs `preview`; `openMapPage` needs `production`. */
  page?: 'preview' | 'production';
  /** Serves this directory instead of the built page, to test an upgrade. */
  pageDirectory?: string;
}

export interface TestServer extends DevServer {
  /** Where a launched app's phone is by default. */
  startPosition: Coordinates;
}

export async function startServer({
  data = 'sample',
  page = 'preview',
  pageDirectory: customPageDirectory,
}: TestServerOptions = {}): Promise<TestServer> {
  const [dataSource, pageDirectory, previewDirectory] = await Promise.all([
    data === 'real'
      ? openRealDataSource(readConfig(process.env))
      : openSampleDataSource(),
    customPageDirectory ??
      ensureBuild(page === 'preview' ? 'devPage' : 'productionPage'),
    page === 'preview' ? ensureBuild('preview') : getRunDirectory(),
  ]);
  const server = await startDevServer({
    dataSource,
    pageDirectory,
    previewDirectory,
    port: 0,
  });
  return {
    ...server,
    startPosition: dataSource.startPosition,
    async close() {
      await server.close();
      await dataSource.close();
    },
  };
}
