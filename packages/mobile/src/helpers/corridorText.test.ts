import { expect, it } from '@jest/globals';
import type { CorridorStatus } from '@throughline/shared';
import {
  buildRouteFixture,
  buildStepFixtures,
} from '../../../../test/fixtures/routeFixtures';
import { describeCorridor, describeNoSignal } from './corridorText';

const ROUTE = buildRouteFixture(
  buildStepFixtures([
    [0, 0],
    [16_093, 0],
  ])
);
const STATUS: CorridorStatus = {
  routeId: ROUTE.id,
  phase: 'downloading',
  storedTileCount: 999,
  totalTileCount: 1000,
  storedBytes: 3_200_000,
  savedUntilM: 8047,
  isSavedToDestination: false,
};

it.each<[Partial<CorridorStatus>, string, string]>([
  [{}, 'Caching route… 99%', 'Works without signal'],
  [
    { routeId: 'other', phase: 'complete' },
    'Caching route… 0%',
    'Works without signal',
  ],
  [{ phase: 'waiting' }, 'Caching route… 99%', 'Waiting for signal'],
  [
    { phase: 'complete', isSavedToDestination: true },
    'Route cached 100%',
    '10.0 mi · 3.2 MB',
  ],
  [{ phase: 'complete' }, 'First 5.0 mi cached', '3.2 MB · More as you drive'],
  [{ phase: 'storageFull' }, 'Storage is full', 'Only the first 5.0 mi saved'],
  [
    { phase: 'unavailable' },
    'Can’t save the map',
    'Turns still work without signal',
  ],
])('describes %j', (changes, title, detail) => {
  expect(describeCorridor(ROUTE, { ...STATUS, ...changes })).toMatchObject({
    title,
    detail,
  });
});

it.each<[Partial<CorridorStatus>, string]>([
  [{ isSavedToDestination: true }, 'No signal · Map saved to your destination'],
  [{}, 'No signal · Map saved for 4.0 mi'],
  [{ savedUntilM: 1000 }, 'No signal · Guidance continues'],
  [
    { routeId: 'other', isSavedToDestination: true },
    'No signal · Guidance continues',
  ],
])(
  'describes no signal one mile into the drive with %j',
  (changes, expectedText) => {
    expect(describeNoSignal(ROUTE.id, 1609, { ...STATUS, ...changes })).toBe(
      expectedText
    );
  }
);
