// The mapping from OSRM's response to routes, and the wording of the steps.
import { routeSchema } from '@throughline/shared';
import { describe, expect, test } from 'vitest';
import {
  buildOsrmResponse,
  buildRouteFixture,
  buildRouteThrough,
  buildStepFixtures,
  toFixturePoint,
} from '../../../../../test/fixtures/routeFixtures';
import { mapOsrmResponse } from './mapOsrmResponse';

const CORNER = [
  [0, 0],
  [500, 0],
  [500, 500],
];

/** A route of 1 km steps due east, with the given OSRM fields. */
function buildRouteWith(...stepFields) {
  return buildRouteFixture(
    stepFields.map((fields, index) => ({
      points: [
        [index * 1000, 0],
        [(index + 1) * 1000, 0],
      ],
      ...fields,
    }))
  );
}

describe('the route', () => {
  test('a point that is visited twice has the index of each visit', () => {
    const route = buildRouteThrough([
      [0, 0],
      [500, 0],
      [500, 300],
      [500, 0],
      [900, 0],
    ]);
    expect(route.steps.map(step => step.geometryIndex)).toEqual([
      0, 1, 2, 3, 4,
    ]);
  });

  test('a 0 m route is valid', () => {
    expect(
      routeSchema.safeParse(
        buildRouteThrough([
          [0, 0],
          [0, 0],
        ])
      ).error
    ).toBeUndefined();
  });

  test('the id depends on the geometry alone', () => {
    const { id } = buildRouteThrough(CORNER);
    expect(buildRouteFixture([{ points: CORNER, name: 'Elm Street' }]).id).toBe(
      id
    );
    expect(
      buildRouteThrough([
        [0, 0],
        [500, 0],
        [500, 501],
      ]).id
    ).not.toBe(id);
  });

  test('an endpoint is the requested point, labelled with its street', () => {
    const route = buildRouteFixture(
      [{ points: CORNER, name: 'West River Road' }],
      { start: [0, -120] }
    );
    const [lon, lat] = toFixturePoint([0, -120]);
    expect(route.start).toEqual({ lat, lon, label: 'W River Rd' });
  });

  test('two legs give a stop with its own arrival', () => {
    const route = buildRouteThrough(CORNER, {
      stopAfterStepIndex: 0,
      arrivalSide: 'right',
    });
    expect(route.stop.label).toBe('Road0');
    expect(route.steps.map(step => step.instruction)).toEqual([
      'Head east on Road0',
      'Your stop is on the right',
      'Head north on Road1',
      'Your destination is on the right',
    ]);
  });

  test('the via roads are the two longest, in driving order', () => {
    const route = buildRouteWith(
      { name: 'Elm Street' },
      { name: 'Oak Street' },
      { name: 'Oak Street' },
      { ref: 'I 10 East' },
      { ref: 'I 10' },
      { ref: 'I 10' }
    );
    expect(route.viaRoads).toEqual(['Oak St', 'I-10']);
  });

  test.each([
    ['toll', { hasToll: true, hasFerry: false }],
    ['ferry', { hasToll: false, hasFerry: true }],
  ])('a step of class %s labels the route', (roadClass, expectedLabels) => {
    expect(buildRouteWith({}, { classes: [roadClass] })).toMatchObject(
      expectedLabels
    );
  });

  test.each([
    ['routes.0.legs.0.steps.0.distance', { distance: 'far' }],
    ['geometry in step 0', { geometry: '~~~~~~~?' }],
  ])('an invalid %s is named in the error', (field, overrides) => {
    const response = buildOsrmResponse(buildStepFixtures(CORNER));
    Object.assign(response.routes[0].legs[0].steps[0], overrides);
    expect(() => mapOsrmResponse(response)).toThrow(`invalid ${field}`);
  });
});

describe('a step', () => {
  test('has display and spoken wording', () => {
    expect(
      buildRouteWith({}, { modifier: 'right', name: 'West River Road' })
        .steps[1]
    ).toMatchObject({
      maneuver: 'turn_right',
      street: 'W River Rd',
      instruction: 'Turn right onto W River Rd',
      spokenInstruction: 'Turn right onto West River Road',
      spokenAction: 'Turn right',
    });
  });

  test('carries the whole guide sign and speaks every exit number', () => {
    const ramp = {
      type: 'off ramp',
      modifier: 'slight right',
      exits: '24A;24B',
      destinations: 'I 280 South: South San Francisco, Oak Street',
    };
    expect(buildRouteWith({}, ramp).steps[1]).toMatchObject({
      refs: ['I-280 South'],
      exitNumbers: ['24A', '24B'],
      destinations: ['South San Francisco', 'Oak St'],
      instruction: 'Take exit 24A/24B toward I-280 South, South San Francisco',
      spokenInstruction:
        'Take exit twenty-four A and twenty-four B toward Interstate two eighty South, South San Francisco',
    });
  });

  test('speaks only the ref that the route goes on to follow', () => {
    const { steps } = buildRouteWith(
      {},
      { modifier: 'left', ref: 'US 1; US 50; VA 7' },
      { ref: 'US 50' }
    );
    expect(steps[1]).toMatchObject({
      spokenInstruction: 'Turn left onto U S fifty',
      refs: ['US-50', 'US-1', 'VA-7'],
    });
  });

  test('takes its direction from the sign before it', () => {
    const { steps } = buildRouteWith(
      {},
      { type: 'on ramp', destinations: 'I 19 North: Phoenix' },
      {
        type: 'merge',
        modifier: 'slight left',
        name: 'Nogales-Tucson Highway',
        ref: 'I 19',
      }
    );
    expect(steps[2].instruction).toBe('Merge onto I-19 North');
  });

  test('names the road that an unsigned ramp leads to', () => {
    const { steps } = buildRouteWith(
      {},
      { type: 'on ramp', modifier: 'right' },
      { type: 'merge', ref: 'I 83' }
    );
    expect(steps[1].instruction).toBe('Take the ramp on the right toward I-83');
  });

  test('keeps the lanes of its approach', () => {
    const lanes = [
      { valid: true, indications: ['left'] },
      { valid: false, indications: ['straight'] },
    ];
    expect(buildRouteWith({}, { lanes }).steps[1].lanes).toEqual([
      { isValid: true, indications: ['left'] },
      { isValid: false, indications: ['straight'] },
    ]);
  });

  test('measures the last cross street outside its own junction', () => {
    const { steps } = buildRouteWith(
      {
        crossStreets: [
          [860, 0],
          [920, 0],
          [990, 0],
        ],
      },
      {}
    );
    expect(steps[1].crossStreetDistanceM).toBe(80);
  });

  test.each([
    [
      { modifier: 'left', name: 'Oak Ct', ref: 'CT 145' },
      'Turn left onto Oak Court, Connecticut one forty-five',
    ],
    [
      { modifier: 'left', name: 'State Highway 371', ref: 'NM 371' },
      'Turn left onto New Mexico three seventy-one',
    ],
    [
      { type: 'fork', modifier: 'slight left', ref: 'I 80' },
      'Keep left to stay on Interstate eighty',
    ],
    [
      { type: 'new name', modifier: 'slight left', name: 'Elm St' },
      'Continue onto Elm Street',
    ],
    [
      { type: 'roundabout turn', modifier: 'left', name: 'Elm St' },
      'At the roundabout, turn left onto Elm Street',
    ],
    [
      { modifier: 'left', name: 'Stone Ave', ref: 'US 80 Hist' },
      'Turn left onto Stone Avenue',
    ],
    [
      { type: 'new name', modifier: 'left', name: 'Elm St' },
      'Bear left onto Elm Street',
    ],
    [
      { type: 'end of road', modifier: 'sharp left', name: '*****' },
      'Make a sharp left',
    ],
    [
      {
        type: 'fork',
        modifier: 'right',
        destinations: 'Alvernon NB - 29th St',
      },
      'Keep right toward Alvernon northbound',
    ],
    [
      { type: 'rotary', exit: 12 },
      'Enter the roundabout and take the twelfth exit',
    ],
    [{ type: 'a future type', modifier: 'left' }, 'Turn left'],
    [
      { modifier: 'left', name: 'A {exit} $1 St' },
      'Turn left onto A {exit} $1 Street',
    ],
  ])('%o is spoken as "%s"', (fields, expectedText) => {
    expect(
      buildRouteWith({ ref: 'I 80' }, fields).steps[1].spokenInstruction
    ).toBe(expectedText);
  });
});
