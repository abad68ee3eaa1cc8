// Route Preview in each state.
import {
  getButton,
  openDirections,
  previewRoute,
  waitUntilCached,
} from '../../../test/support/driveFlows';
import { LANDMARKS } from '../../sampleRegion/landmarks';
import type { Scenes } from '../scene';

const WITH_LANDSCAPE = { hasLandscape: true };
const HERMOSILLO_MEXICO = { lat: 29.07, lon: -110.96 };

export const routePreviewScenes: Scenes = {
  async route({ region, launchApp, capture }) {
    const app = await launchApp();
    await openDirections(app, region.nearbyDestination);
    await getButton(app, 'Use my location').waitFor();
    await capture('route-needs-start', WITH_LANDSCAPE);

    await getButton(app, 'Use my location').click();
    await waitUntilCached(app);
    await capture('route-preview', WITH_LANDSCAPE);

    await getButton(app, 'Show more').click();
    await capture('route-steps');

    await getButton(app, 'Restaurants').click();
    await app.screen.getByText('Restaurants ahead').waitFor();
    await capture('route-stops-ahead', WITH_LANDSCAPE);

    await getButton(app, /^Add stop/)
      .first()
      .click();
    await getButton(app, 'Show less').click();
    await waitUntilCached(app);
    await capture('route-with-stop', WITH_LANDSCAPE);
  },

  async routeFailures({ region, launchApp, capture }) {
    const app = await launchApp();
    await previewRoute(app, region.nearbyDestination);
    await app.setSignal('offline');
    await getButton(app, 'Share route').click();
    await getButton(app, 'Share coordinates').waitFor();
    await capture('route-share-failed');

    await getButton(app, 'Cancel').click();
    await getButton(app, 'Swap start and destination').click();
    await getButton(app, 'Retry').waitFor();
    await capture('route-failed', WITH_LANDSCAPE);

    await app.setSignal('hanging');
    await getButton(app, 'Retry').click();
    await capture('route-loading', { hasMap: false });
  },

  async routeOutsideCoverage({ region, launchApp, capture }) {
    const app = await launchApp();
    await openDirections(app, region.nearbyDestination);
    await app.car.parkAt(HERMOSILLO_MEXICO);
    await getButton(app, 'Use my location').click();
    await app.screen.getByText('Outside coverage').waitFor();
    await capture('route-outside-coverage');
  },

  async roadTrip({ region, launchApp, capture }) {
    // Only the sample region has a toll road and a long stretch without gas.
    if (region.data !== 'sample') return;
    const app = await launchApp();
    await previewRoute(app, LANDMARKS.secondTown.name);
    await app.screen.getByText(/^Caching route… [1-9]/).waitFor();
    await app.setSignal('offline');
    await app.screen.getByText('Waiting for signal').waitFor();
    await capture('route-caching-paused');

    await app.setSignal('online');
    await waitUntilCached(app);
    await app.screen.getByText(/^No mapped gas/).waitFor();
    await capture('route-road-trip', WITH_LANDSCAPE);
  },
};
