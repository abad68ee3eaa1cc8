// An HTTP server with the interface of Nominatim's /search and /reverse, over
// the sample region. It always answers in the jsonv2 format, with an address.
import {
  boundingBoxSchema,
  computeDistanceM,
  isInsideBox,
  type LonLat,
} from '@throughline/shared';
import Fastify from 'fastify';
import { z } from 'zod';
import { listenOnLoopback, type FakeServer } from '../sampleRegion/fakeServer';
import type { SampleRegion } from '../sampleRegion/types';
import {
  createStreetEntry,
  listEntries,
  matchesQuery,
  splitIntoWords,
  type Entry,
} from './gazetteer';

const REVERSE_RADIUS_M = 500;

const searchQuerySchema = z.object({
  q: z.string().min(1),
  limit: z.coerce.number().int().default(10),
  viewbox: z
    .string()
    .transform(text => text.split(',').map(Number))
    .pipe(boundingBoxSchema)
    .optional(),
  bounded: z.stringbool().default(false),
});
const reverseQuerySchema = z.object({
  lon: z.coerce.number(),
  lat: z.coerce.number(),
});

export function startFakeGeocoder(region: SampleRegion): Promise<FakeServer> {
  const entries = listEntries(region);
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler((error: Error, _request, reply) =>
    reply.code(400).send({ error: { code: 400, message: error.message } })
  );
  app.get('/search', async ({ query }) =>
    searchEntries(entries, searchQuerySchema.parse(query))
  );
  app.get('/reverse', async ({ query }) => {
    const { lon, lat } = reverseQuerySchema.parse(query);
    const street = findNearestStreet(region, [lon, lat]);
    return street?.result ?? { error: 'Unable to geocode' };
  });
  return listenOnLoopback(app);
}

/** Results inside `viewbox` come first; with `bounded` there are no others. */
function searchEntries(
  entries: Entry[],
  { q, limit, viewbox, bounded }: z.infer<typeof searchQuerySchema>
): object[] {
  const queryWords = splitIntoWords(q);
  const matches = entries.filter(entry => matchesQuery(entry, queryWords));
  const isInside = ({ location }: Entry): boolean =>
    !viewbox || isInsideBox(location, viewbox);
  const outsideMatches = bounded
    ? []
    : matches.filter(entry => !isInside(entry));
  return [...matches.filter(isInside), ...outsideMatches]
    .slice(0, limit)
    .map(entry => entry.result);
}

function findNearestStreet(region: SampleRegion, point: LonLat): Entry | null {
  let nearest: Entry | null = null;
  let minDistanceM = REVERSE_RADIUS_M;
  region.roads.forEach(({ name, points }, roadIndex) => {
    for (const roadPoint of name ? points : []) {
      const distanceM = computeDistanceM(roadPoint, point);
      if (distanceM >= minDistanceM) continue;
      minDistanceM = distanceM;
      nearest = createStreetEntry(region, roadIndex, roadPoint);
    }
  });
  return nearest;
}
