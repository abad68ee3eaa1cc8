// GET /tiles/:z/:x/:y.pbf.
import { gunzipSync } from 'node:zlib';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { TileStore } from '../services/types';
import { buildErrorResponses } from './schemas';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const MAX_ZOOM = 22;

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'must be a non-negative integer')
  .transform(Number);

const tileAddressSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine(
    ({ z: zoom, x, y }) => zoom <= MAX_ZOOM && Math.max(x, y) < 2 ** zoom,
    `z must be at most ${MAX_ZOOM}, and x and y less than 2^z`
  );

/** A request without Accept-Encoding accepts every coding (RFC 9110). */
function acceptsGzip(acceptEncoding: string | undefined): boolean {
  return acceptEncoding === undefined || acceptEncoding.includes('gzip');
}

export const tileRoutes: FastifyPluginAsyncZod<{
  tileStore: TileStore;
}> = async (app, { tileStore }) => {
  app.get(
    '/tiles/:z/:x/:y.pbf',
    {
      schema: {
        summary: 'Read a vector tile',
        params: tileAddressSchema,
        response: {
          200: {
            description: 'The tile',
            content: {
              [TILE_CONTENT_TYPE]: {
                schema: z
                  .custom<Buffer>()
                  .meta({ type: 'string', format: 'binary' }),
              },
            },
          },
          204: z.undefined().describe('The tile is empty'),
          ...buildErrorResponses(),
        },
      },
    },
    ({ params, headers }, reply) => {
      const tile = tileStore.getTile(params.z, params.x, params.y);
      if (!tile) {
        reply.code(204).send();
      } else if (acceptsGzip(headers['accept-encoding'])) {
        reply
          .type(TILE_CONTENT_TYPE)
          .header('content-encoding', 'gzip')
          .send(tile);
      } else {
        reply.type(TILE_CONTENT_TYPE).send(gunzipSync(tile));
      }
    }
  );
};
