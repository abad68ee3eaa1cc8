// Sends 10,000 seeded malformed requests to the production server.
import fc from 'fast-check';
import { Pool } from 'undici';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { SHARED_ROUTE } from '../fakeApi/fixtures';
import { END, START, startTestServer } from '../server/fixtures';
import { buildServerBundle, HIGH_RATE_LIMITS } from '../server/serverProcess';

const REQUEST_COUNT = 10_000;
const CONNECTION_COUNT = 8;

const VALID_QUERIES = {
  '/search': {
    q: 'cafe',
    center: START,
    category: 'gas',
    bbox: `${START},${END}`,
  },
  '/route': { start: START, end: END, stop: END, heading: '90', avoid: 'toll' },
  '/reverse': { point: START },
};

const encodedValue = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ',',
      '%',
      '%00',
      'a%00b',
      '%ED%A0%80',
      '%E0%A4%A',
      '%0D%0A',
      '..%2F',
    ],
    ...[
      'NaN',
      'Infinity,0',
      '1e999',
      '1e308',
      '-0,-0',
      '180,90',
      '-180,-90,180,90',
    ],
    ...['__proto__', 'constructor', '%22', '%22a%22%20OR%20*', "';--", 'a&q=b'],
    '9'.repeat(400),
    'a'.repeat(3000)
  ),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
  fc.string().map(encodeURIComponent),
  fc.array(fc.double(), { maxLength: 5 }).map(String)
);

/** A valid query with one value replaced or removed. */
const queryRequest = fc
  .constantFrom(...Object.entries(VALID_QUERIES))
  .chain(([path, query]) =>
    fc
      .tuple(fc.constantFrom(...Object.keys(query)), fc.option(encodedValue))
      .map(([name, value]) => ({
        method: 'GET',
        path: `${path}?${Object.entries({ ...query, [name]: value })
          .filter(entry => entry[1] !== null)
          .map(entry => entry.join('='))
          .join('&')}`,
      }))
  );

const pathRequest = fc.record({
  method: fc.constantFrom(
    'GET',
    'GET',
    'GET',
    'HEAD',
    'POST',
    'PUT',
    'DELETE',
    'OPTIONS'
  ),
  path: fc
    .tuple(
      fc.constantFrom(
        '/',
        '//',
        '/r/',
        '/routes/',
        '/assets/',
        '/tiles/14/1/',
        '/.well-known/'
      ),
      encodedValue,
      fc.constantFrom('', '/', '.pbf')
    )
    .map(parts => parts.join('')),
});

const headerRequest = fc.record({
  method: fc.constant('GET'),
  path: fc.constantFrom('/', '/p', '/health', '/routes/x', '/tiles/0/0/0.pbf'),
  headers: fc.dictionary(
    fc.constantFrom(
      ...[
        'accept-encoding',
        'range',
        'if-match',
        'if-none-match',
        'if-modified-since',
      ],
      ...['x-forwarded-for', 'content-type', 'content-encoding']
    ),
    fc.oneof(fc.string(), fc.constantFrom('*;q=0', 'bytes=9-1', '::1%lo', '::'))
  ),
});

const bodyRequest = fc.record({
  method: fc.constant('POST'),
  path: fc.constant('/routes'),
  headers: fc.record({
    'content-type': fc.oneof(
      { arbitrary: fc.constant('application/json'), weight: 8 },
      { arbitrary: fc.constant('text/plain'), weight: 1 },
      { arbitrary: fc.string(), weight: 1 }
    ),
  }),
  body: fc.oneof(
    fc.json(),
    fc.uint8Array(),
    fc.constantFrom('{"__proto__":{}}', '['.repeat(4000), '1'.repeat(5000)),
    fc
      .tuple(
        fc.constantFrom('lat', 'lon', 'label'),
        fc.jsonValue({ stringUnit: 'binary' })
      )
      .map(([name, value]) =>
        JSON.stringify({
          ...SHARED_ROUTE,
          end: { ...SHARED_ROUTE.end, [name]: value },
        })
      )
  ),
});

beforeAll(buildServerBundle);

test('malformed requests cause no server error and no crash', async () => {
  const server = await startTestServer(HIGH_RATE_LIMITS);
  const pool = new Pool(server.url, { connections: CONNECTION_COUNT });
  onTestFinished(() => pool.close());
  const requests = fc.sample(
    fc.oneof(queryRequest, pathRequest, headerRequest, bodyRequest),
    { seed: 6, numRuns: REQUEST_COUNT }
  );

  const results = await Promise.all(
    requests.map(async request => {
      const { statusCode, body } = await pool.request(request);
      return { request, statusCode, body: await body.text() };
    })
  );

  const undocumentedResults = results.filter(
    ({ request, statusCode, body }) =>
      statusCode >= 500 ||
      (statusCode >= 400 &&
        request.method !== 'HEAD' &&
        !/^\{"error":"[a-z_]+","message":/.test(body))
  );
  expect(undocumentedResults.slice(0, 5)).toEqual([]);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
