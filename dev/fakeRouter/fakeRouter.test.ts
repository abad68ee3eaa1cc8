import {
  computeDistanceM,
  measureLine,
  offsetPoint,
  toLonLat,
} from '@throughline/shared';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOsrmRouter } from '../../packages/server/src/services/routing/osrmRouter';
import { generateRegion, LANDMARKS } from '../sampleRegion';
import { startFakeRouter } from '.';

const region = generateRegion();
const START = toLonLat(LANDMARKS.start);
let server;

beforeAll(async () => {
  server = await startFakeRouter(region);
  return () => server.close();
});

function findRoutes(request) {
  return createOsrmRouter(server.url).findRoutes(
    { start: START, avoid: [], ...request },
    new AbortController().signal
  );
}

async function findRouteTo(landmarkName, options) {
  const routes = await findRoutes({
    end: toLonLat(LANDMARKS[landmarkName]),
    ...options,
  });
  return routes[0];
}

async function fetchErrorCode(pathAndQuery) {
  const response = await fetch(
    `${server.url}/route/v1/driving/${pathAndQuery}`
  );
  return [response.status, (await response.json()).code];
}

describe('the fake router, through the production adapter', () => {
  it('turns four times on the way to the nearby destination', async () => {
    const { steps } = await findRouteTo('nearbyDestination');
    expect(steps.map(step => step.maneuver)).toEqual([
      'depart',
      'turn_left',
      'turn_right',
      'turn_left',
      'turn_right',
      'arrive',
    ]);
  });

  it('offers alternatives that are no faster than the best route', async () => {
    const [best, ...alternatives] = await findRoutes({
      end: toLonLat(LANDMARKS.nearbyDestination),
    });
    expect(alternatives).toHaveLength(2);
    expect(
      Math.min(...alternatives.map(route => route.durationS))
    ).toBeGreaterThanOrEqual(best.durationS);
  });

  it('counts the exits of the roundabout', async () => {
    const { steps } = await findRouteTo('pastRoundabout');
    expect(steps.find(step => step.type === 'roundabout').roundaboutExit).toBe(
      2
    );
  });

  it('reaches the second town by over 800 km of freeway with a toll', async () => {
    const route = await findRouteTo('secondTown');
    expect(route.distanceM).toBeGreaterThan(800_000);
    expect(route.hasToll).toBe(true);
  });

  it('gives a freeway exit its number, sign and lanes', async () => {
    const { steps } = await findRouteTo('secondTown');
    expect(steps.find(step => step.type === 'off ramp')).toMatchObject({
      exitNumbers: ['622'],
      destinations: ['Station Ave'],
      lanes: [{ isValid: false }, { isValid: false }, { isValid: true }],
    });
  });

  it('avoids the toll section', async () => {
    const route = await findRouteTo('secondTown', { avoid: ['toll'] });
    expect(route.hasToll).toBe(false);
  });

  it('avoids the freeway', async () => {
    const { steps } = await findRouteTo('secondTown', {
      avoid: ['toll', 'motorway', 'ferry'],
    });
    expect(steps.flatMap(step => step.refs ?? [])).not.toContain('I-92');
  });

  it.each([
    [[], true],
    [['ferry'], false],
  ])('crosses the river with avoid=%j', async (avoid, hasFerry) => {
    expect(await findRouteTo('acrossFerry', { avoid })).toMatchObject({
      hasFerry,
    });
  });

  it('departs in the direction of the heading', async () => {
    const { geometry } = await findRouteTo('nearbyDestination', {
      headingDeg: 270,
    });
    expect(geometry[1][0]).toBeLessThan(geometry[0][0]);
  });

  it('drives around the block to a point just behind the heading', async () => {
    const [route] = await findRoutes({
      end: offsetPoint(START, -5, 0),
      headingDeg: 90,
    });
    expect(route.distanceM).toBeGreaterThan(400);
  });

  it('arrives at a stop and then at the destination', async () => {
    const { steps } = await findRouteTo('nearbyDestination', {
      stop: toLonLat(LANDMARKS.acrossFreeway),
    });
    expect(steps.filter(step => step.maneuver === 'arrive')).toHaveLength(2);
  });

  it('connects any two businesses with a geometry of the stated length', async () => {
    const locations = fc.constantFrom(
      ...region.businesses.map(({ location }) => location)
    );
    await fc.assert(
      fc.asyncProperty(locations, locations, async (start, end) => {
        const [route] = await findRoutes({ start, end });
        expect(computeDistanceM(route.geometry.at(-1), end)).toBeLessThan(80);
        expect(
          Math.abs(measureLine(route.geometry).lengthM - route.distanceM)
        ).toBeLessThan(2);
      }),
      { seed: 1, numRuns: 25 }
    );
  });
});

describe("the fake router's errors", () => {
  it('answers NoSegment beyond the radius', async () => {
    const distantPoint = offsetPoint(START, 0, 50_000);
    expect(
      await fetchErrorCode(`${START};${distantPoint}?radiuses=5000;5000`)
    ).toEqual([400, 'NoSegment']);
  });

  it.each([
    ['exponent notation', `1e-7,0;${START}`],
    ['one coordinate', `${START}`],
    ['a negative bearing', `${START};${START}?bearings=-10,45;`],
    ['too few radiuses', `${START};${START}?radiuses=50`],
    ['an unknown class', `${START};${START}?exclude=gravel`],
  ])('answers InvalidQuery for %s', async (_description, pathAndQuery) => {
    expect(await fetchErrorCode(pathAndQuery)).toEqual([400, 'InvalidQuery']);
  });

  it('answers NoRoute between roads that do not connect', async () => {
    const island = {
      kind: 'residential',
      points: [
        [-100, 42],
        [-100.001, 42],
      ],
    };
    const splitServer = await startFakeRouter({
      ...region,
      roads: [region.roads[0], island],
    });
    const response = await fetch(
      `${splitServer.url}/route/v1/driving/${START};-100,42`
    );
    expect((await response.json()).code).toBe('NoRoute');
    await splitServer.close();
  });
});
