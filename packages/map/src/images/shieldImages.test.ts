import { expect, it } from 'vitest';
import { selectShieldRefs } from './shieldImages';

function listShields(ref, network) {
  return selectShieldRefs(ref, network).map(
    item => `${item.network} ${item.number}`
  );
}

it("reads the network from the ref in tilemaker's tiles", () => {
  expect(listShields('AZ 77', 'road')).toEqual(['state 77']);
});

it.each([
  ['us-interstate', 'interstate 10'],
  ['us-highway', 'us 10'],
  ['us-state', 'state 10'],
])("reads Planetiler's network %s", (network, expectedShield) => {
  expect(listShields('10', network)).toEqual([expectedShield]);
});

it('keeps the first two of concurrent routes', () => {
  expect(listShields('I 10;US 60;US 70', 'road')).toEqual([
    'interstate 10',
    'us 60',
  ]);
});

it.each(['US 80 Historic', 'FR 833', '12', 'Kino'])(
  'has no shield for "%s"',
  ref => {
    expect(listShields(ref, 'road')).toEqual([]);
  }
);
