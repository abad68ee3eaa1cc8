// The production entry point: reads the environment, listens, and drains on exit.
import { fileURLToPath } from 'node:url';
import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { readConfig } from './config/environment';
import { startExpiryJob } from './jobs/expireSharedRoutes';
import { createLogger } from './services/logger';
import { openServices } from './services/openServices';

/** The same path from src/ and from dist/. */
const PAGE_DIRECTORY = fileURLToPath(
  new URL('../../map/dist', import.meta.url)
);
const DRAIN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 2000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const services = await openServices(config);
  const app = await buildApp({
    ...services,
    ...config,
    pageDirectory: PAGE_DIRECTORY,
    logger,
  });
  const stopExpiryJob = await startExpiryJob(services.sharedRouteStore, logger);

  // This also catches uncaught errors, whose messages Node would print.
  closeWithGrace(
    { delay: DRAIN_TIMEOUT_MS, logger: false },
    async ({ err: error, signal }) => {
      if (error) logger.error({ error }, 'uncaught error');
      logger.info({ signal }, 'draining requests');
      stopExpiryJob();
      await app.close();
      await services.close();
    }
  );

  const url = await app.listen({ port: config.port, host: config.host });
  logger.info({ port: Number(new URL(url).port) }, 'listening');
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
