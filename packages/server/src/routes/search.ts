// GET /search and GET /reverse.
import {
  categorySchema,
  computeBoxWidthM,
  MAX_SEARCH_AREA_WIDTH_M,
  RequestError,
  reverseResponseSchema,
  searchRequestSchema,
  searchResponseSchema,
  type BoundingBox,
} from '@throughline/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createDisconnectSignal } from '../plugins/connections';
import { assertInUnitedStates } from '../services/coverage';
import type { Services } from '../services/openServices';
import { searchPlaces } from '../services/search';
import {
  boxParameterSchema,
  buildErrorResponses,
  pointParameterSchema,
} from './schemas';

function assertSearchableWidth(bbox: BoundingBox): void {
  const widthM = computeBoxWidthM(bbox);
  if (widthM > MAX_SEARCH_AREA_WIDTH_M) {
    throw new RequestError(
      'area_too_large',
      `bbox width must be at most ${MAX_SEARCH_AREA_WIDTH_M / 1000} km, received ${Math.ceil(widthM / 1000)} km`
    );
  }
}

export const searchRoutes: FastifyPluginAsyncZod<
  Pick<Services, 'businessIndex' | 'geocoder'>
> = async (app, { businessIndex, geocoder }) => {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Search businesses, addresses and towns',
        querystring: z.object({
          q: searchRequestSchema.shape.query,
          center: pointParameterSchema.describe(
            'lon,lat from which results are ranked'
          ),
          category: categorySchema.optional(),
          bbox: boxParameterSchema
            .optional()
            .describe('west,south,east,north, at most 300 km wide'),
        }),
        response: {
          200: searchResponseSchema.describe('Up to 50 places, best first'),
          ...buildErrorResponses(
            'area_too_large',
            'upstream_unavailable',
            'upstream_timeout'
          ),
        },
      },
    },
    async (request, reply) => {
      const { q: query, ...filters } = request.query;
      if (filters.bbox) assertSearchableWidth(filters.bbox);
      const places = await searchPlaces(
        { businessIndex, geocoder },
        { query, ...filters },
        createDisconnectSignal(reply)
      );
      return { places };
    }
  );

  app.get(
    '/reverse',
    {
      schema: {
        summary: 'Find the street at a point',
        querystring: z.object({
          point: pointParameterSchema.describe('lon,lat'),
        }),
        response: {
          200: reverseResponseSchema.describe('The street, or null'),
          ...buildErrorResponses(
            'outside_coverage',
            'upstream_unavailable',
            'upstream_timeout'
          ),
        },
      },
    },
    async (request, reply) => {
      const { point } = request.query;
      assertInUnitedStates({ point });
      const signal = createDisconnectSignal(reply);
      return { street: await geocoder.findStreet(point, signal) };
    }
  );
};
