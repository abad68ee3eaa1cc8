import { computeDistanceM, toCoordinates, toLonLat } from '@throughline/shared';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildRouteFixture,
  toFixturePoint,
} from '../../../test/fixtures/routeFixtures';
import { createFakeClock } from '../../fakes/fakeClock';
import { BridgeLog } from './bridgeLog';
import { SimulatedCar } from './simulatedCar';

/** 300 m east, then 300 m north. */
const ROUTE = buildRouteFixture([
  {
    points: [
      [0, 0],
      [300, 0],
    ],
    name: 'Main Street',
  },
  {
    points: [
      [300, 0],
      [300, 300],
    ],
    name: 'Oak Street',
  },
]);

function selectRoute(bridge, route) {
  const messages = [
    { type: 'request', id: 1, method: 'findRoutes' },
    { type: 'response', id: 1, result: { routes: [route] } },
    { type: 'setRoutes', routes: [route] },
    { type: 'setSelectedRoute', routeId: route.id },
  ];
  for (const message of messages) bridge.record(JSON.stringify(message));
}

function createCar(startMeters = [0, 0]) {
  const clock = createFakeClock();
  const bridge = new BridgeLog();
  const fixes = [];
  const car = new SimulatedCar({
    position: toCoordinates(toFixturePoint(startMeters)),
    clock,
    bridge,
    onFix: fix => fixes.push(fix),
  });
  onTestFinished(() => car.pause());
  selectRoute(bridge, ROUTE);
  return { car, clock, bridge, fixes };
}

function getDistanceToM(car, pointMeters) {
  return computeDistanceM(toLonLat(car.latestFix), toFixturePoint(pointMeters));
}

test('the clock advances exactly one second per fix', async () => {
  const { car, clock, fixes } = createCar();
  await car.driveFixes(3);
  const agesMs = fixes
    .slice(-3)
    .map(fix => clock.getTimeMs() - fix.timestampMs);
  expect(agesMs).toEqual([2000, 1000, 0]);
});

test("parks at the route's end", async () => {
  const { car } = createCar();
  expect(await car.driveFixes(Infinity)).toBe(false);
  expect(getDistanceToM(car, [300, 300])).toBeLessThan(5);
});

test('joins the route where the car already is', async () => {
  const { car } = createCar([200, 0]);
  await car.driveFixes(1);
  expect(getDistanceToM(car, [200, 0])).toBeLessThan(20);
});

test('runs straight on at a missed turn', async () => {
  const { car } = createCar();
  car.missNextTurn();
  await car.driveFixes(Infinity);
  expect(getDistanceToM(car, [900, 0])).toBeLessThan(20);
});

test('follows a newly selected route', async () => {
  const { car, bridge } = createCar();
  await car.driveFixes(3);
  const reroute = buildRouteFixture([
    {
      points: [
        [0, 0],
        [500, 0],
      ],
      name: 'Main Street',
    },
  ]);
  selectRoute(bridge, { ...reroute, id: 'reroute' });
  await car.driveFixes(Infinity);
  expect(getDistanceToM(car, [500, 0])).toBeLessThan(5);
});

test('reports no fix without GPS reception', async () => {
  const { car, fixes } = createCar();
  car.store.setState({ hasGps: false });
  fixes.length = 0;
  await car.driveFixes(3);
  expect(fixes).toEqual([]);
});
