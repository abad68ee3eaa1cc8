// The Map screen, from the whole country to a street.
import { offsetPoint, toCoordinates, toLonLat } from '@throughline/shared';
import { getButton } from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

const ZOOM_LEVELS = { state: 7, metro: 10, city: 12, district: 14, street: 18 };

export const mapScenes: Scenes = {
  async map({ region, launchApp, capture }) {
    const app = await launchApp();
    await getButton(app, 'Locate me').waitFor();
    await capture('map-country');

    await getButton(app, 'Locate me').click();
    await capture('map-located', { hasLandscape: true });

    await app.longPressMap(
      toCoordinates(offsetPoint(toLonLat(region.start), 60, 90))
    );
    await getButton(app, 'Directions').waitFor();
    await capture('map-dropped-pin');
  },

  async mapZoomLevels({ region, launchApp, capture }) {
    const app = await launchApp();
    for (const [name, zoom] of Object.entries(ZOOM_LEVELS)) {
      await app.map.setView(toLonLat(region.start), zoom);
      await capture(`map-zoom-${name}`);
    }
  },

  async mapFailures({ region, launchApp, capture }) {
    const app = await launchApp({ isLocationDenied: true });
    await app.map.setView(toLonLat(region.start), 15);
    await getButton(app, 'Locate me').click();
    await app.screen.getByText(/^Location unavailable/).waitFor();
    await capture('map-location-denied');

    await app.screen
      .getByText(/^Location unavailable/)
      .waitFor({ state: 'hidden' });
    await app.setSignal('offline');
    await app.map.setView(offsetPoint(toLonLat(region.start), 0, 9000), 15);
    await capture('map-offline');
  },
};
