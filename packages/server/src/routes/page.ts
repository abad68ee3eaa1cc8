// Serves the built map page at `/` and at the paths of shared links.
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { addResponseHeaders, getPageHeaders } from '../plugins/headers';

/** `/r/*` also matches an id with punctuation that a messaging app appended. */
const LINK_PATHS = ['/r/*', '/p', '/p/'];

export const pageRoutes: FastifyPluginAsync<{
  pageDirectory: string;
  publicUrl?: string;
}> = async (app, { pageDirectory, publicUrl }) => {
  const root = path.resolve(pageDirectory);
  const hashedAssetPrefix = path.join(root, 'assets', path.sep);

  addResponseHeaders(app, getPageHeaders(publicUrl));
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    acceptRanges: false,
    cacheControl: false,
    setHeaders(reply, file) {
      if (reply.hasHeader('cache-control')) return;
      const isImmutable = file.startsWith(hashedAssetPrefix);
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache'
      );
    },
  });

  for (const linkPath of LINK_PATHS) {
    app.get(linkPath, { schema: { hide: true } }, (_request, reply) =>
      reply
        .header('cache-control', 'no-store')
        .header('x-robots-tag', 'noindex')
        .sendFile('index.html')
    );
  }
};
