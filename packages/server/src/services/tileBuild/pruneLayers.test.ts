import { describe, expect, it } from 'vitest';
import { pruneLayers } from './pruneLayers';
import { decodeTile, encodeTile } from './vectorTile';

function buildPoint(properties, x = 5) {
  return { type: 1, properties, geometry: [[{ x, y: 5 }]] };
}

function buildLine(properties, y = 0) {
  return {
    type: 2,
    properties,
    geometry: [
      [
        { x: 0, y },
        { x: 100, y },
      ],
    ],
  };
}

function listPrunedProperties(layerName, features, zoom = 14) {
  const layers = pruneLayers({ [layerName]: features }, zoom);
  return (layers[layerName] ?? []).map(feature => feature.properties);
}

describe('pruneLayers', () => {
  it('drops a layer that the style does not draw', () => {
    expect(
      listPrunedProperties('housenumber', [buildPoint({ housenumber: '12' })])
    ).toEqual([]);
  });

  it('drops a layer below its lowest drawn zoom', () => {
    expect(listPrunedProperties('building', [buildLine({})], 13)).toEqual([]);
  });

  it('drops a class that the style does not draw', () => {
    const roads = [buildLine({ class: 'path' }), buildLine({ class: 'minor' })];
    expect(listPrunedProperties('transportation', roads)).toEqual([
      { class: 'minor' },
    ]);
  });

  it('drops an attribute that the style does not read', () => {
    const road = buildLine({ class: 'minor', surface: 'paved' });
    expect(listPrunedProperties('transportation', [road])).toEqual([
      { class: 'minor' },
    ]);
  });

  it("stores tilemaker's name:latin as name", () => {
    const town = buildPoint({ class: 'town', 'name:latin': 'Sandy' });
    expect(listPrunedProperties('place', [town])).toEqual([
      { class: 'town', name: 'Sandy' },
    ]);
  });

  it("prefers Planetiler's name to name:latin", () => {
    const town = buildPoint({
      class: 'town',
      name: 'Cañon City',
      'name:latin': 'Canon City',
    });
    expect(listPrunedProperties('place', [town])).toEqual([
      { class: 'town', name: 'Cañon City' },
    ]);
  });

  it('keeps a road label only if it has a name or a ref', () => {
    const labels = [
      buildLine({ class: 'minor', 'name:latin': '' }),
      buildLine({ class: 'motorway', 'name:latin': '', ref: 'I 10' }),
    ];
    expect(listPrunedProperties('transportation_name', labels)).toEqual([
      { class: 'motorway', ref: 'I 10' },
    ]);
  });

  it('drops boundaries below the state level', () => {
    const boundaries = [
      buildLine({ admin_level: 4 }),
      buildLine({ admin_level: 6 }),
    ];
    expect(listPrunedProperties('boundary', boundaries)).toEqual([
      { admin_level: 4 },
    ]);
  });

  it('drops a label that belongs to another tile', () => {
    expect(
      listPrunedProperties('water_name', [buildPoint({ name: 'Lake' }, 9000)])
    ).toEqual([]);
  });

  it('removes the jitter from the line of a road label', () => {
    const line = [0, 5, 0, 5, 0, 5, 0].map((y, index) => ({
      x: 20 * index,
      y,
    }));
    const label = {
      type: 2,
      properties: { class: 'primary', name: 'Broadway' },
      geometry: [line],
    };

    const layers = pruneLayers({ transportation_name: [label] }, 12);

    expect(layers.transportation_name[0].geometry).toEqual([
      [line[0], line[6]],
    ]);
  });

  it('joins consecutive equal lines without losing geometry or order', () => {
    const transportation = ['minor', 'minor', 'primary', 'minor'].map(
      (roadClass, y) => buildLine({ class: roadClass }, y)
    );

    const layers = decodeTile(encodeTile(pruneLayers({ transportation }, 14)));

    const rowsByFeature = layers.transportation.map(feature =>
      feature.geometry.map(line => line[0].y)
    );
    expect(rowsByFeature).toEqual([[0, 1], [2], [3]]);
  });
});
