import { describe, expect, it } from '@jest/globals';
import type { Place, Viewport } from '@throughline/shared';
import { frameResults } from './places';

const TOWN_VIEWPORT: Viewport = {
  center: [-100, 38],
  bbox: [-100.02, 37.98, -99.98, 38.02],
  zoom: 14,
};
const COUNTRY_VIEWPORT: Viewport = {
  center: [-96, 38],
  bbox: [-125, 24, -67, 50],
  zoom: 3,
};

function buildShop(lon: number, lat: number): Place {
  return { id: `n${lon}`, name: 'Shop', category: 'retail', lon, lat };
}

describe('frameResults', () => {
  it('leaves the camera where the best results are visible', () => {
    expect(
      frameResults(
        [buildShop(-100, 38), buildShop(-100.01, 38.01)],
        TOWN_VIEWPORT
      )
    ).toBeNull();
  });

  it('zooms in from the whole country to the results near the best one', () => {
    const places = [
      buildShop(-100, 38),
      buildShop(-100.01, 38.01),
      buildShop(-80, 40),
    ];
    expect(frameResults(places, COUNTRY_VIEWPORT)).toEqual({
      type: 'showBounds',
      bbox: [-100.01, 38, -100, 38.01],
    });
  });

  it('shows a city at the scale of a city', () => {
    const city = { id: 'n1', name: 'Tucson', kind: 'City', lon: -111, lat: 32 };
    expect(frameResults([city], TOWN_VIEWPORT)).toMatchObject({
      point: [-111, 32],
      zoom: 11,
    });
  });
});
