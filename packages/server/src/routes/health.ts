// GET /health. It does not call the engines: the map works without them.
import { healthResponseSchema } from '@throughline/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const healthRoutes: FastifyPluginAsyncZod<{
  attribution: string;
}> = async (app, { attribution }) => {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Check that the server is reachable',
        response: {
          200: healthResponseSchema.describe('The credit for the map data'),
        },
      },
    },
    async () => ({ status: 'ok' as const, attribution })
  );
};
