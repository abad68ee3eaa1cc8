// Guidance on real OSRM routes, with GPS noise, stops, dropped fixes and outliers.
import { beforeAll, expect, test } from 'vitest';
import { createRandom } from '../../dev/driveSimulator/random';
import { createOsrmRouter } from '../../packages/server/src/services/routing/osrmRouter';
import {
  auditDrive,
  auditMissedTurn,
  createDriveOptions,
} from '../guidance/auditDrive';
import { readVariable } from './environment';

const ROUTE_COUNT = 500;
const DOWNTOWN_TUCSON = {
  west: -111.01,
  south: 32.19,
  east: -110.92,
  north: 32.26,
};

const routes = [];

beforeAll(async () => {
  const router = createOsrmRouter(readVariable('OSRM_URL'));
  const random = createRandom(1);
  const { west, south, east, north } = DOWNTOWN_TUCSON;
  const drawPoint = () => [
    random.drawUniform(west, east),
    random.drawUniform(south, north),
  ];
  for (
    let attempt = 0;
    attempt < 2 * ROUTE_COUNT && routes.length < ROUTE_COUNT;
    attempt++
  ) {
    const request = { start: drawPoint(), end: drawPoint(), avoid: [] };
    try {
      const [route] = await router.findRoutes(
        request,
        AbortSignal.timeout(10_000)
      );
      routes.push(route);
    } catch (error) {
      // The edge of a cut extract has roads that connect to nothing.
      if (error.code !== 'no_route') throw error;
    }
  }
  expect(routes).toHaveLength(ROUTE_COUNT);
});

test('every maneuver is announced in order, with no false reroute, up to the arrival', () => {
  const faults = routes.flatMap((route, seed) =>
    auditDrive(route, createDriveOptions(seed)).map(
      fault => `route ${seed}: ${fault}`
    )
  );
  expect(faults).toEqual([]);
});

test('every wrong turn is detected by the third fix beyond 60 m', () => {
  const audits = routes.map((route, seed) =>
    auditMissedTurn(route, createDriveOptions(seed))?.map(
      fault => `route ${seed}: ${fault}`
    )
  );
  const wrongTurnAudits = audits.filter(Boolean);
  expect(wrongTurnAudits.length).toBeGreaterThan(0.8 * ROUTE_COUNT);
  expect(wrongTurnAudits.flat()).toEqual([]);
});
