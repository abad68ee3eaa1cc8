// POST /routes and GET /routes/:id.
import {
  RequestError,
  SHARED_ROUTE_ID_PATTERN,
  sharedRouteIdSchema,
  sharedRouteSchema,
  toLonLat,
} from '@throughline/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assertInUnitedStates } from '../services/coverage';
import type { SharedRouteStore } from '../services/types';
import { buildErrorResponses } from './schemas';

const TRAILING_PUNCTUATION = /[^0-9A-Za-z]+$/;

const createBodySchema = sharedRouteSchema.refine(
  // PostgreSQL cannot store this character.
  ({ start, end }) => !`${start.label}${end.label}`.includes('\0'),
  'a label must not contain U+0000'
);

export const sharedRouteRoutes: FastifyPluginAsyncZod<{
  sharedRouteStore: SharedRouteStore;
  creationsPerMinute: number;
}> = async (app, { sharedRouteStore, creationsPerMinute }) => {
  app.post(
    '/routes',
    {
      config: { rateLimit: { max: creationsPerMinute } },
      schema: {
        summary: 'Store the endpoints of a route for 30 days',
        body: createBodySchema,
        response: {
          201: sharedRouteIdSchema.describe('The id for the link /r/{id}'),
          ...buildErrorResponses('outside_coverage', 'upstream_unavailable'),
        },
      },
    },
    async (request, reply) => {
      const { start, end } = request.body;
      assertInUnitedStates({ start: toLonLat(start), end: toLonLat(end) });
      const id = await sharedRouteStore.createRoute({ start, end }, new Date());
      return reply.code(201).send({ id });
    }
  );

  app.get(
    '/routes/:id',
    {
      schema: {
        summary: 'Read the endpoints of a shared route',
        params: sharedRouteIdSchema,
        response: {
          200: sharedRouteSchema.describe('The endpoints'),
          ...buildErrorResponses('expired', 'upstream_unavailable'),
        },
      },
    },
    async request => {
      const id = request.params.id.replace(TRAILING_PUNCTUATION, '');
      const route =
        SHARED_ROUTE_ID_PATTERN.test(id) &&
        (await sharedRouteStore.findRoute(id, new Date()));
      if (!route) {
        throw new RequestError('expired', 'id is expired or unknown');
      }
      return route;
    }
  );
};
