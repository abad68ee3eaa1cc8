// GET /route.
import { routeResponseSchema } from '@throughline/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createDisconnectSignal } from '../plugins/connections';
import { assertInUnitedStates } from '../services/coverage';
import type { Router } from '../services/types';
import {
  avoidParameterSchema,
  buildErrorResponses,
  headingParameterSchema,
  pointParameterSchema,
} from './schemas';

export const directionsRoutes: FastifyPluginAsyncZod<{
  router: Router;
}> = async (app, { router }) => {
  app.get(
    '/route',
    {
      // The router builds each route from a validated response. Validating it
      // again would take longer than serializing it.
      serializerCompiler: () => body => JSON.stringify(body),
      schema: {
        summary: 'Find driving routes',
        querystring: z.object({
          start: pointParameterSchema.describe('lon,lat'),
          end: pointParameterSchema.describe('lon,lat'),
          stop: pointParameterSchema
            .optional()
            .describe('lon,lat of a stop between start and end'),
          heading: headingParameterSchema
            .optional()
            .describe('Direction of travel at start, in degrees from north'),
          avoid: avoidParameterSchema
            .optional()
            .describe('Any of toll, motorway and ferry, separated by commas'),
        }),
        response: {
          200: routeResponseSchema.describe('Up to three routes, best first'),
          ...buildErrorResponses(
            'outside_coverage',
            'no_route',
            'upstream_unavailable',
            'upstream_timeout'
          ),
        },
      },
    },
    async (request, reply) => {
      const { start, end, stop, heading, avoid = [] } = request.query;
      assertInUnitedStates({ start, end, stop });
      const routes = await router.findRoutes(
        { start, end, stop, headingDeg: heading, avoid },
        createDisconnectSignal(reply)
      );
      return { routes };
    }
  );
};
