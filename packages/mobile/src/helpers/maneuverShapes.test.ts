import { describe, expect, it } from '@jest/globals';
import {
  buildRouteFixture,
  type MeterOffset,
} from '../../../../test/fixtures/routeFixtures';
import { getLaneArrows, getManeuverShape } from './maneuverShapes';

function getShape(type: string, modifier: string) {
  const route = buildRouteFixture([
    {
      points: [
        [0, 0],
        [0, 500],
      ],
    },
    {
      points: [
        [0, 500],
        [100, 900],
      ],
      type,
      modifier,
    },
  ]);
  return getManeuverShape(route, 1);
}

describe('getManeuverShape', () => {
  it('draws each kind of maneuver differently', () => {
    const shapes = [
      ['turn', 'straight'],
      ['turn', 'slight right'],
      ['turn', 'right'],
      ['turn', 'sharp right'],
      ['continue', 'uturn'],
      ['fork', 'slight right'],
      ['merge', 'slight right'],
      ['off ramp', 'slight right'],
      ['end of road', 'right'],
      ['roundabout turn', 'right'],
    ].map(([type, modifier]) => getShape(type!, modifier!).path);
    expect(new Set(shapes).size).toBe(shapes.length);
  });

  it.each([
    ['turn', 'sharp '],
    ['fork', 'slight '],
    ['merge', 'slight '],
    ['on ramp', 'slight '],
    ['end of road', ''],
    ['new name', ''],
  ])('mirrors the %s for the left', (type, size) => {
    expect(getShape(type, `${size}left`)).toEqual({
      ...getShape(type, `${size}right`),
      isMirrored: true,
    });
  });

  it('draws a U-turn to the left', () => {
    expect(getShape('continue', 'uturn').isMirrored).toBe(true);
  });

  it.each<[string, MeterOffset[]]>([
    [
      'right',
      [
        [15, 15],
        [300, 15],
      ],
    ],
    [
      'straight',
      [
        [0, 30],
        [0, 300],
      ],
    ],
    [
      'left',
      [
        [-15, 15],
        [-300, 15],
      ],
    ],
  ])(
    'draws a roundabout that is left to the %s from its geometry',
    (direction, exitPoints) => {
      const route = buildRouteFixture([
        {
          points: [
            [0, -300],
            [0, 0],
          ],
        },
        {
          points: [[0, 0], [12, 5], exitPoints[0]!],
          type: 'roundabout',
          modifier: 'slight right',
          exit: 2,
        },
        {
          points: exitPoints,
          type: 'exit roundabout',
          modifier: 'slight right',
          exit: 2,
        },
      ]);
      expect(getManeuverShape(route, 1)).toEqual(
        getShape('roundabout turn', direction)
      );
    }
  );
});

describe('getLaneArrows', () => {
  it('activates only the arrow of the maneuver in a shared lane', () => {
    const arrows = getLaneArrows(
      { indications: ['left', 'straight'], isValid: true },
      'left'
    );
    expect(
      arrows.map(({ isActive, isMirrored }) => [isActive, isMirrored])
    ).toEqual([
      [false, false],
      [true, true],
    ]);
  });

  it('activates nothing in an invalid lane', () => {
    expect(
      getLaneArrows({ indications: ['none'], isValid: false }, 'straight')
    ).toMatchObject([{ isActive: false }]);
  });
});
