import { isInsideBox, toLonLat } from '@throughline/shared';
import { expect } from 'vitest';
import { createTest } from '../support/fixtures';
import { searchGasInArea } from '../support/searchFlows';

const test = createTest({ data: 'real' });

test('check 3: every gas station in downtown Tucson is inside the visible map', async ({
  launchApp,
}) => {
  const { places, viewport } = await searchGasInArea(
    await launchApp(),
    [-110.965, 32.225],
    13
  );

  expect(places.length).toBeGreaterThan(3);
  expect(places.filter(place => place.category !== 'gas')).toEqual([]);
  expect(
    places.filter(place => !isInsideBox(toLonLat(place), viewport.bbox))
  ).toEqual([]);
});
