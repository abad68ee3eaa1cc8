import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { getBannerContent } from '../../packages/mobile/src/helpers/bannerContent';
import {
  ACTIVE_TRIP_KEY,
  ActiveTripStore,
} from '../../packages/mobile/src/services/trip/activeTripStore';
import { mapOsrmResponse } from '../../packages/server/src/services/routing/mapOsrmResponse';
import { readLongRoute } from '../offline/pageCommands';
import { readVariable } from './environment';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

test('the 4,524 km route fits one Android row and loads unchanged', async () => {
  const route = readLongRoute('san-francisco-washington.json');
  const device = createFakeDevice();
  const tripStore = new ActiveTripStore(device.services.storage);
  await tripStore.save({
    route,
    avoid: [],
    pinnedPlace: null,
    isMuted: false,
    startedAtMs: 0,
    updatedAtMs: 0,
    stepIndex: 30,
    distanceAlongM: 0,
    remainingDistanceM: 0,
    remainingDurationS: 0,
  });

  const row = device.store.getState().storedItems[ACTIVE_TRIP_KEY]!;
  expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect((await tripStore.load(0))?.route).toEqual(route);
});

test('the banner has a title or a shield for every step of the recorded routes', () => {
  const directory = path.join(
    readVariable('TEST_DATA_DIRECTORY'),
    'osrm-responses'
  );
  const routes = readdirSync(directory).flatMap(fileName =>
    mapOsrmResponse(
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))
    )
  );
  const stepsWithEmptyBanner = routes.flatMap(route =>
    route.steps.filter((step, stepIndex) => {
      const { title, shields } = getBannerContent(route, stepIndex);
      // The app labels an arrival with the destination that the user chose.
      return step.maneuver !== 'arrive' && title === '' && shields.length === 0;
    })
  );
  expect(routes.length).toBeGreaterThan(0);
  expect(stepsWithEmptyBanner).toEqual([]);
});
