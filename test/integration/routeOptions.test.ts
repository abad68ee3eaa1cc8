// Route options against real OSRM, in downtown Tucson.
import {
  computeBearingDeg,
  computeTurnAngleDeg,
  type Route,
  type RouteRequest,
} from '@throughline/shared';
import { expect, test } from 'vitest';
import { createOsrmRouter } from '../../packages/server/src/services/routing/osrmRouter';
import { readVariable } from './environment';

/** Both points are beside I-10, at opposite ends of downtown. */
function findRoutes(overrides: Partial<RouteRequest> = {}) {
  return createOsrmRouter(readVariable('OSRM_URL')).findRoutes(
    {
      start: [-110.9935, 32.2503],
      end: [-110.9685, 32.1965],
      avoid: [],
      ...overrides,
    },
    new AbortController().signal
  );
}

function usesInterstate10({ steps }: Route) {
  return steps.some(step => step.refs?.some(ref => /^I-10\b/.test(ref)));
}

test('the best route takes I-10', async () => {
  expect(usesInterstate10((await findRoutes())[0])).toBe(true);
});

test('avoiding highways leaves I-10', async () => {
  const routes = await findRoutes({ avoid: ['motorway'] });
  expect(routes.map(usesInterstate10)).not.toContain(true);
});

test.each<RouteRequest['avoid']>([
  ['toll'],
  ['ferry'],
  ['toll', 'motorway'],
  ['ferry', 'toll'],
  ['ferry', 'motorway'],
  ['toll', 'motorway', 'ferry'],
])('option combination %# returns a route', async (...avoid) => {
  expect((await findRoutes({ avoid }))[0].distanceM).toBeGreaterThan(5000);
});

test('offers distinct alternatives across the street grid', async () => {
  const routes = await findRoutes({
    start: [-110.975, 32.205],
    end: [-110.94, 32.245],
  });
  expect(new Set(routes.map(route => route.id)).size).toBeGreaterThan(1);
});

test('a route with a stop arrives twice', async () => {
  const [{ steps }] = await findRoutes({ stop: [-110.96, 32.2315] });
  expect(steps.filter(step => step.maneuver === 'arrive')).toHaveLength(2);
});

test.each([90, 270])(
  'departs along a two-way street with the heading %d',
  async headingDeg => {
    const [{ geometry }] = await findRoutes({
      start: [-110.9665, 32.22785],
      headingDeg,
    });
    const bearingDeg = computeBearingDeg(geometry[0], geometry[1]);
    expect(Math.abs(computeTurnAngleDeg(headingDeg, bearingDeg))).toBeLessThan(
      45
    );
  }
);

test('finds no route to a point far from every road', async () => {
  await expect(findRoutes({ end: [-113.5, 33] })).rejects.toMatchObject({
    code: 'no_route',
  });
});
