import { expect, it } from '@jest/globals';
import type { LonLat } from '@throughline/shared';
import { createFakeDevice } from '../../../../../dev/fakes/fakeDevice';
import {
  buildRouteFixture,
  buildStepFixtures,
} from '../../../../../test/fixtures/routeFixtures';
import { ACTIVE_TRIP_KEY, ActiveTripStore } from './activeTripStore';
import type { TripCheckpoint } from './types';

const NOW_MS = Date.parse('2026-03-01T12:00:00Z');
const HOUR_MS = 3_600_000;
const CHECKPOINT: TripCheckpoint = {
  route: buildRouteFixture(
    buildStepFixtures([
      [0, 0],
      [1000, 0],
      [1000, 1000],
    ])
  ),
  avoid: ['toll'],
  pinnedPlace: {
    place: { id: 'n7', name: 'Prairie Fuel', lat: 38, lon: -99.99 },
    distanceAlongM: 1500,
  },
  isMuted: true,
  startedAtMs: NOW_MS - HOUR_MS,
  updatedAtMs: NOW_MS,
  stepIndex: 1,
  distanceAlongM: 1200,
  remainingDistanceM: 800,
  remainingDurationS: 53,
};

/** Written by the first release. Every later one must open it unchanged. */
const VERSION_1_ROW = {
  formatVersion: 1,
  status: 'active',
  routeJson: JSON.stringify({
    id: 'r1',
    start: { lat: 38, lon: -100, label: 'Elm St' },
    end: { lat: 38, lon: -99.99, label: 'Night Diner' },
    distanceM: 876,
    durationS: 60,
    geometry: '~nov}D_wingA_pR?',
    steps: [
      {
        instruction: 'Head east',
        spokenInstruction: 'Head east',
        maneuver: 'depart',
        street: '',
        distanceM: 876,
        durationS: 60,
        location: [-100, 38],
        geometryIndex: 0,
      },
      {
        instruction: 'Arrive',
        spokenInstruction: 'Arrive',
        maneuver: 'arrive',
        street: '',
        distanceM: 0,
        durationS: 0,
        location: [-99.99, 38],
        geometryIndex: 1,
      },
    ],
    viaRoads: [],
    hasToll: false,
    hasFerry: false,
  }),
  stepIndex: 0,
  startedAt: '2026-03-01T11:00:00.000Z',
  updatedAt: '2026-03-01T12:00:00.000Z',
  muted: true,
  avoid: [],
  pinnedPlace: null,
  distanceAlongM: 100,
  remainingDistanceM: 776,
  remainingDurationS: 53,
};

function createStore(row?: object) {
  const device = createFakeDevice({
    storedItems: row ? { [ACTIVE_TRIP_KEY]: JSON.stringify(row) } : {},
  });
  const getRow = () => device.store.getState().storedItems[ACTIVE_TRIP_KEY];
  return {
    device,
    getRow,
    tripStore: new ActiveTripStore(device.services.storage),
  };
}

it('loads what it saved', async () => {
  const { tripStore } = createStore();
  await tripStore.save(CHECKPOINT);
  expect(await tripStore.load(NOW_MS)).toEqual(CHECKPOINT);
});

it('opens a row of format version 1', async () => {
  expect(await createStore(VERSION_1_ROW).tripStore.load(NOW_MS)).toMatchObject(
    {
      isMuted: true,
      route: {
        geometry: [
          [-100, 38],
          [-99.99, 38],
        ],
      },
    }
  );
});

it('stores a route of 100,000 points in under 1 MB', async () => {
  const geometry = Array.from({ length: 100_000 }, (_, index): LonLat => [
    (-122_000_001 + index * 451) / 1e6,
    (37_000_001 + (index % 97) * 313) / 1e6,
  ]);
  const { tripStore, getRow } = createStore();
  await tripStore.save({
    ...CHECKPOINT,
    route: { ...CHECKPOINT.route, geometry },
  });
  expect(getRow()!.length).toBeLessThan(1_000_000);
  expect((await tripStore.load(NOW_MS))?.route.geometry.join()).toBe(
    geometry.join()
  );
});

it.each([
  [12 * HOUR_MS - 1, true],
  [12 * HOUR_MS, false],
])(
  'at an age of %i ms, loads the trip: %s',
  async (ageMs, expectedIsLoaded) => {
    const checkpoint = await createStore(VERSION_1_ROW).tripStore.load(
      NOW_MS + ageMs
    );
    expect(checkpoint !== null).toBe(expectedIsLoaded);
  }
);

it.each([
  ['an unknown format version', { formatVersion: 99 }],
  ['a step beyond the route', { stepIndex: 2 }],
  ['a truncated route', { routeJson: VERSION_1_ROW.routeJson.slice(0, 200) }],
  [
    'a geometry shorter than its steps',
    {
      routeJson: VERSION_1_ROW.routeJson.replace(
        '"geometryIndex":1',
        '"geometryIndex":5'
      ),
    },
  ],
  ['an invalid date', { updatedAt: 'yesterday' }],
])('loads nothing from a row with %s', async (_name, changes) => {
  expect(
    await createStore({ ...VERSION_1_ROW, ...changes }).tripStore.load(NOW_MS)
  ).toBeNull();
});

it('keeps no location in an ended row, even if a save was in flight', async () => {
  const { tripStore, getRow } = createStore();
  void tripStore.save(CHECKPOINT);
  await tripStore.end('finished');
  expect(JSON.parse(getRow()!)).toEqual({
    formatVersion: 1,
    status: 'finished',
  });
});

it('deletes the row when the end cannot be written', async () => {
  const { device, tripStore, getRow } = createStore(VERSION_1_ROW);
  device.store.setState({ isStorageFull: true });
  await tripStore.end('finished');
  expect(getRow()).toBeUndefined();
});
