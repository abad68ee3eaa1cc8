// Builds the Fastify app from its services. server.ts starts it.
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { AppLinks } from './config/environment';
import {
  DEFAULT_RATE_LIMITS,
  MAX_API_URL_LENGTH,
  MAX_BODY_BYTES,
  type RateLimits,
} from './config/limits';
import { addAccessLog } from './plugins/accessLog';
import { addConnectionDraining } from './plugins/connections';
import {
  createErrorHandler,
  handleClientError,
  sendError,
} from './plugins/errors';
import { addResponseHeaders, DATA_HEADERS } from './plugins/headers';
import { addRateLimit, addUrlLengthLimit } from './plugins/limits';
import { addOpenApi } from './plugins/openApi';
import { addRequestQueue } from './plugins/requestQueue';
import { appLinkRoutes } from './routes/appLinks';
import { directionsRoutes } from './routes/directions';
import { healthRoutes } from './routes/health';
import { pageRoutes } from './routes/page';
import { searchRoutes } from './routes/search';
import { sharedRouteRoutes } from './routes/sharedRoutes';
import { tileRoutes } from './routes/tiles';
import { createLogger, type Logger } from './services/logger';
import type { Services } from './services/openServices';

/** A stream costs more than it saves, even for a route across the country. */
const MAX_SYNC_COMPRESSION_BYTES = 1024 * 1024;
/** The default levels take three times as long for a tenth fewer bytes. */
const COMPRESSION_LEVEL = 1;

export interface AppOptions extends Services {
  /** The built map page. */
  pageDirectory: string;
  publicUrl?: string;
  /** Peers whose X-Forwarded-For header identifies the client. */
  trustedProxies?: string[];
  rateLimits?: RateLimits;
  appLinks?: AppLinks;
  /** Logs only errors by default. */
  logger?: Logger;
}

export async function buildApp({
  router,
  geocoder,
  businessIndex,
  tileStore,
  sharedRouteStore,
  pageDirectory,
  publicUrl,
  trustedProxies = [],
  rateLimits = DEFAULT_RATE_LIMITS,
  appLinks = {},
  logger = createLogger('error'),
}: AppOptions): Promise<FastifyInstance> {
  const handleError = createErrorHandler(logger);
  const app = Fastify({
    logger: false,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: {
      headersTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: 1000,
    },
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_API_URL_LENGTH },
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, 'not_found', 'no endpoint has this method and path')
  );
  addRequestQueue(app);
  addAccessLog(app, logger);
  addConnectionDraining(app);
  await addOpenApi(app);

  await app.register(async api => {
    addResponseHeaders(api, DATA_HEADERS);
    addUrlLengthLimit(api);
    await addRateLimit(api, rateLimits.api);
    await api.register(compress, {
      encodings: ['br', 'gzip'],
      syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
      zlibOptions: { level: COMPRESSION_LEVEL },
      brotliOptions: {
        params: { [constants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL },
      },
      globalDecompression: false,
    });
    await api.register(healthRoutes, { attribution: tileStore.attribution });
    await api.register(searchRoutes, { businessIndex, geocoder });
    await api.register(directionsRoutes, { router });
    await api.register(sharedRouteRoutes, {
      sharedRouteStore,
      creationsPerMinute: rateLimits.linkCreation,
    });
  });

  await app.register(async tiles => {
    addResponseHeaders(tiles, DATA_HEADERS);
    await addRateLimit(tiles, rateLimits.tiles);
    await tiles.register(tileRoutes, { tileStore });
  });

  await app.register(appLinkRoutes, appLinks);
  await app.register(pageRoutes, { pageDirectory, publicUrl });
  return app;
}
