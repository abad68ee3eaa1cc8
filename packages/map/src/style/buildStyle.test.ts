import {
  Color,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import {
  BASE_TILE_SCHEMA,
  BUSINESS_LAYER_NAME,
  CATEGORY_LABEL_COLORS,
} from '@throughline/shared';
import { describe, expect, it } from 'vitest';
import { NOT_CACHED_LAYER_NAME } from '../corridor';
import { buildStyle } from './buildStyle';
import { BUSINESS_LAYER, DRIVE_BUSINESS_LAYER } from './markerLayers';
import { PALETTE } from './palette';

const style = buildStyle('light');

/** Every array inside `value`, at any depth. */
function listExpressions(value) {
  if (typeof value !== 'object' || value === null) return [];
  const nested = Object.values(value).flatMap(listExpressions);
  return Array.isArray(value) ? [value, ...nested] : nested;
}

function listTileLayerExpressions(name) {
  return listExpressions(
    style.layers.filter(layer => layer['source-layer'] === name)
  );
}

function computeContrastRatio(...colors) {
  const luminances = colors.map(color => {
    const [red, green, blue] = Color.parse(color).rgb.map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

it('is valid', () => {
  expect(validateStyleMin(style)).toEqual([]);
});

it('requests no glyphs or sprites', () => {
  expect([style.glyphs, style.sprite]).toEqual([undefined, undefined]);
});

describe('the tile schema', () => {
  it('lists exactly the tile layers that are drawn', () => {
    const names = style.layers.flatMap(layer => layer['source-layer'] ?? []);
    expect(new Set(names)).toEqual(
      new Set([
        ...Object.keys(BASE_TILE_SCHEMA),
        BUSINESS_LAYER_NAME,
        NOT_CACHED_LAYER_NAME,
      ])
    );
  });

  it('stores each tile layer from the zoom at which it is drawn', () => {
    const earlyLayers = style.layers.filter(
      layer =>
        (layer.minzoom ?? 0) <
        (BASE_TILE_SCHEMA[layer['source-layer']]?.minZoom ?? 0)
    );
    expect(earlyLayers).toEqual([]);
  });

  describe.each(Object.entries(BASE_TILE_SCHEMA))('%s', (name, schema) => {
    const expressions = listTileLayerExpressions(name);

    it('lists exactly the attributes that are read', () => {
      const attributes = expressions
        .filter(([operator]) => operator === 'get' || operator === 'has')
        .filter(expression => expression.length === 2)
        .map(([, attribute]) => attribute);
      expect(new Set(attributes)).toEqual(new Set(schema.attributes));
    });

    it('lists exactly the classes that are drawn', () => {
      const classes = expressions
        .filter(
          ([operator, input]) => `${operator} ${input}` === 'match get,class'
        )
        .flatMap(([, , labels]) => labels);
      expect(new Set(classes)).toEqual(new Set(schema.classes));
    });
  });
});

describe.each(['light', 'dark'])('the %s scheme', colorScheme => {
  const index = colorScheme === 'light' ? 0 : 1;

  it('has labels with a contrast of at least 4.5 on land', () => {
    const colors = Object.entries(PALETTE)
      .filter(([name]) => name.endsWith('Label'))
      .map(([, pair]) => pair[index])
      .concat(Object.values(CATEGORY_LABEL_COLORS[colorScheme]));
    expect(
      colors.filter(
        color => computeContrastRatio(color, PALETTE.land[index]) < 4.5
      )
    ).toEqual([]);
  });
});

describe('business markers', () => {
  function isShown(properties, zoom, state = {}) {
    const globalState = {
      category: null,
      hasResults: false,
      isDriving: false,
      ...state,
    };
    return [BUSINESS_LAYER, DRIVE_BUSINESS_LAYER].some(layer =>
      featureFilter(layer.filter, 'filter', globalState).filter(
        { zoom, globalState },
        { type: 1, properties: { category: 'retail', rank: 1, ...properties } }
      )
    );
  }

  it('adds lower ranks as the zoom increases', () => {
    const shownByZoom = [14, 15, 16].map(zoom => isShown({ rank: 4 }, zoom));
    expect(shownByZoom).toEqual([false, false, true]);
  });

  it('shows every rank of the filtered category', () => {
    expect(isShown({ rank: 4 }, 14, { category: 'retail' })).toBe(true);
  });

  it('hides the other categories', () => {
    expect(isShown({}, 17, { category: 'gas' })).toBe(false);
  });

  it('gives way to search results', () => {
    expect(isShown({}, 17, { hasResults: true })).toBe(false);
  });

  it('gives way to the stops ahead during a drive', () => {
    const state = { isDriving: true, hasResults: true };
    expect(isShown({ category: 'gas' }, 16, state)).toBe(false);
  });

  it('shows only gas stations during a drive', () => {
    const shownByCategory = ['gas', 'retail'].map(category =>
      isShown({ category }, 16, { isDriving: true })
    );
    expect(shownByCategory).toEqual([true, false]);
  });
});
