import { expect, it } from '@jest/globals';
import {
  buildRouteFixture,
  type StepFixture,
} from '../../../../test/fixtures/routeFixtures';
import { getBannerContent } from './bannerContent';

function getContent(step: Partial<StepFixture>) {
  return getBannerContent(
    buildRouteFixture([
      {
        points: [
          [0, 0],
          [500, 0],
        ],
      },
      {
        points: [
          [500, 0],
          [500, 500],
        ],
        ...step,
      },
    ]),
    1
  );
}

it('shows a numbered freeway as its shield alone', () => {
  expect(getContent({ ref: 'I 10' })).toMatchObject({
    title: '',
    shields: [{ network: 'interstate', number: '10' }],
  });
});

it('shows a named highway with its shield', () => {
  expect(getContent({ name: 'North Oracle Road', ref: 'AZ 77' })).toMatchObject(
    { title: 'N Oracle Rd', shields: [{ prefix: 'AZ' }] }
  );
});

it('shows the instruction for a road without a name', () => {
  expect(getContent({}).title).toBe('Turn left');
});

it('shows every exit number', () => {
  expect(getContent({ type: 'off ramp', exits: '12A;12B' }).exitLabel).toBe(
    'Exit 12A/12B'
  );
});

it.each([
  [1, '1st exit'],
  [2, '2nd exit'],
  [3, '3rd exit'],
  [5, '5th exit'],
])('shows roundabout exit %i', (exit, expectedLabel) => {
  expect(getContent({ type: 'roundabout', exit }).exitLabel).toBe(
    expectedLabel
  );
});
