import type { RouteRequest } from '@throughline/shared';
import { expect, onTestFinished, test } from 'vitest';
import { buildOsrmResponse } from '../../../../../test/fixtures/routeFixtures';
import { startHttpServer } from '../../../../../test/server/httpServer';
import { createOsrmRouter } from './osrmRouter';

const OK_BODY = buildOsrmResponse([
  {
    points: [
      [0, 0],
      [1000, 0],
    ],
    name: 'Main Street',
  },
]);
const TOLL_BODY = buildOsrmResponse([
  {
    points: [
      [0, 0],
      [900, 0],
    ],
    name: 'Toll Bridge',
    classes: ['toll'],
  },
]);

/** OSRM answers with `bodies` in order, and then stops answering. */
async function requestRoutes(
  bodies: unknown[],
  overrides: Partial<RouteRequest> = {},
  timeoutMs?: number
) {
  const paths: string[] = [];
  const server = await startHttpServer((request, response) => {
    const body = bodies[paths.push(request.url!) - 1];
    if (body === undefined) return;
    response
      .writeHead(body?.code === 'Ok' ? 200 : 400)
      .end(JSON.stringify(body));
  });
  onTestFinished(server.close);
  const result = await createOsrmRouter(server.url, timeoutMs)
    .findRoutes(
      { start: [-98, 39], end: [-98.1, 39.1], avoid: [], ...overrides },
      new AbortController().signal
    )
    .catch(error => error.code);
  return { result, paths };
}

test('limits the snapping distance of every point', async () => {
  const { paths } = await requestRoutes([OK_BODY]);
  expect(paths[0]).toContain('radiuses=5000;5000');
});

test('writes coordinates without exponents', async () => {
  const { paths } = await requestRoutes([OK_BODY], { start: [1e-7, 39] });
  expect(paths[0]).toContain('/0.000000,39.000000;');
});

test('routes through a stop', async () => {
  const { paths } = await requestRoutes([OK_BODY], { stop: [-98.05, 39] });
  expect(paths[0]).toContain(';-98.050000,39.000000;');
});

test('sends each avoided class once', async () => {
  const { paths } = await requestRoutes([OK_BODY], {
    avoid: ['ferry', 'toll', 'ferry'],
  });
  expect(paths[0]).toMatch(/exclude=toll,ferry$/);
});

test.each([
  [90.4, 90],
  [359.6, 0],
  [-90, 270],
])('sends the heading %d as the bearing %d', async (headingDeg, bearingDeg) => {
  const { paths } = await requestRoutes([OK_BODY], { headingDeg });
  expect(paths[0]).toContain(`bearings=${bearingDeg},45;&radiuses=50;5000`);
});

test('repeats the request without the heading when no road has it', async () => {
  const { result, paths } = await requestRoutes(
    [{ code: 'NoSegment' }, OK_BODY],
    { headingDeg: 90 }
  );
  expect(result).toHaveLength(1);
  expect(paths[1]).not.toContain('bearings');
});

test('never drops an avoided class to find a route', async () => {
  const { result } = await requestRoutes([{ code: 'NoRoute' }, OK_BODY], {
    avoid: ['ferry'],
  });
  expect(result).toBe('no_route');
});

test('avoids tolls and highways by dropping tolled alternatives', async () => {
  const routes = [...OK_BODY.routes, ...TOLL_BODY.routes];
  const { result, paths } = await requestRoutes([{ ...OK_BODY, routes }], {
    avoid: ['motorway', 'toll'],
  });
  expect(paths).toEqual([expect.stringMatching(/exclude=motorway$/)]);
  expect(result).toMatchObject([{ hasToll: false }]);
});

test('avoids tolls and highways when the best route has a toll bridge', async () => {
  const { result, paths } = await requestRoutes([TOLL_BODY, OK_BODY], {
    avoid: ['motorway', 'toll'],
  });
  expect(paths[1]).toMatch(/exclude=toll,motorway,ferry$/);
  expect(result).toMatchObject([{ hasToll: false }]);
});

test('returns at most three routes', async () => {
  const routes = Array(4).fill(OK_BODY.routes[0]);
  const { result } = await requestRoutes([{ ...OK_BODY, routes }]);
  expect(result).toHaveLength(3);
});

test.each([[{ code: 'InvalidValue' }], [{ code: 'Ok', routes: [{}] }], [null]])(
  'reports the body %j as upstream_unavailable',
  async body => {
    expect((await requestRoutes([body])).result).toBe('upstream_unavailable');
  }
);

test('times out when OSRM does not answer', async () => {
  expect((await requestRoutes([], {}, 100)).result).toBe('upstream_timeout');
});
