import { once } from 'node:events';
import { RequestError } from '@throughline/shared';
import { expect, test, vi } from 'vitest';
import { buildStraightRoute } from '../../../../test/fakeApi/fixtures';
import { createTestApp } from '../../../../test/server/testApp';

const ROUTE_PATH = '/route?start=-98,39&end=-98.1,39.1';

async function createAppWithRouter() {
  const findRoutes = vi.fn(async ({ start, end }, _signal) => [
    buildStraightRoute(start, end),
  ]);
  return { findRoutes, ...(await createTestApp({ router: { findRoutes } })) };
}

test('passes every parameter to the router', async () => {
  const { app, findRoutes } = await createAppWithRouter();
  await app.inject(
    `${ROUTE_PATH}&stop=-98.05,%2039.05&heading=1e-7&avoid=ferry,toll`
  );
  expect(findRoutes.mock.lastCall[0]).toEqual({
    start: [-98, 39],
    end: [-98.1, 39.1],
    stop: [-98.05, 39.05],
    headingDeg: 1e-7,
    avoid: ['ferry', 'toll'],
  });
});

test.each([
  ['/route?end=-98,39', /^start: .*lon,lat/],
  ['/route?start=,&end=-98,39', /^start: .*lon,lat/],
  ['/route?start=0x10,39&end=-98,39', /^start: .*lon,lat/],
  ['/route?start=39,-98&end=-98,39', /^start: latitude .*-90 to 90/],
  [`${ROUTE_PATH}&end=-98,39`, /^end: must be given once/],
  [`${ROUTE_PATH}&heading=1e999`, /^heading: /],
  [`${ROUTE_PATH}&avoid=hills`, /^avoid.*toll/],
])('names the invalid parameter of %s', async (url, expectedMessage) => {
  const { app } = await createTestApp();
  expect((await app.inject(url)).json()).toEqual({
    error: 'invalid_request',
    message: expect.stringMatching(expectedMessage),
  });
});

test('refuses a stop outside the United States', async () => {
  const { app } = await createTestApp();
  expect((await app.inject(`${ROUTE_PATH}&stop=-79.38,43.65`)).json()).toEqual({
    error: 'outside_coverage',
    message: 'stop must be in the United States',
  });
});

test.each([
  ['no_route', 422],
  ['upstream_unavailable', 502],
  ['upstream_timeout', 504],
] as const)('answers %s with status %d', async (code, expectedStatus) => {
  const { app, findRoutes } = await createAppWithRouter();
  findRoutes.mockRejectedValue(new RequestError(code, 'failed'));
  const response = await app.inject(ROUTE_PATH);
  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json().error).toBe(code);
});

test('compresses a large response', async () => {
  const { app, findRoutes } = await createAppWithRouter();
  const route = buildStraightRoute([-98, 39], [-98.1, 39.1]);
  findRoutes.mockResolvedValue([route, route, route]);
  const response = await app.inject({
    url: ROUTE_PATH,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(response.headers['content-encoding']).toBe('br');
});

test('aborts the router when the client disconnects', async () => {
  const { app, findRoutes } = await createAppWithRouter();
  const client = new AbortController();
  findRoutes.mockImplementation(async (_request, signal) => {
    client.abort();
    await once(signal, 'abort');
    throw new RequestError('cancelled', 'aborted');
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  await expect(fetch(url + ROUTE_PATH, client)).rejects.toThrow();

  await expect.poll(() => findRoutes.mock.lastCall[1].aborted).toBe(true);
});
