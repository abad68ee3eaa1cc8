// The Startup screen, while it loads and without a connection.
import {
  getButton,
  previewRoute,
  startDrive,
} from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

export const startupScenes: Scenes = {
  async startup({ server, launchApp, capture }) {
    server.setSignal('hanging');
    const app = await launchApp();
    await app.screen.getByLabel('Loading the map').waitFor();
    await capture('startup-loading', { hasMap: false });

    await app.setSignal('offline');
    await getButton(app, 'Retry').waitFor();
    await capture('startup-no-connection', { hasMap: false });
  },

  async startupWithTrip({ region, launchApp, capture }) {
    const app = await launchApp();
    await previewRoute(app, region.nearbyDestination);
    await startDrive(app);
    await app.forceStop();
    await app.setSignal('offline');
    await app.launch();
    await getButton(app, 'Retry').waitFor();
    await capture('startup-trip-waiting', {
      hasMap: false,
      hasLandscape: true,
    });
  },
};
