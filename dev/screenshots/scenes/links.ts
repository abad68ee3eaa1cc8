// Links that open the app.
import { buildCoordinatesLink, buildRouteLink } from '@throughline/shared';
import {
  getButton,
  previewRoute,
  startDrive,
} from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

const UNKNOWN_ROUTE_ID = 'A1b2C3d4E5';
const LONG_LABEL =
  'Meet at the north entrance of the Community Foundation Conference and Performing Arts Center';

export const linkScenes: Scenes = {
  async links({ server, region, launchApp, capture }) {
    const routeLink = buildRouteLink(server.url, UNKNOWN_ROUTE_ID);
    const app = await launchApp({ initialUrl: routeLink });
    await app.screen.getByText('This link has expired').waitFor();
    await capture('link-expired');

    await app.screen
      .getByText('This link has expired')
      .waitFor({ state: 'hidden' });
    await app.openLink(
      buildCoordinatesLink(server.url, { ...region.start, label: LONG_LABEL })
    );
    await getButton(app, 'Remove pin').waitFor();
    await capture('link-pin-long-label');

    await app.setSignal('offline');
    await app.openLink(routeLink);
    await getButton(app, 'Retry').waitFor();
    await capture('link-offline');
  },

  async linkDuringDrive({ server, region, launchApp, capture }) {
    const app = await launchApp();
    await previewRoute(app, region.nearbyDestination);
    await startDrive(app);
    await app.car.driveFixes(5);
    await app.openLink(buildCoordinatesLink(server.url, region.start));
    await getButton(app, 'Keep driving').waitFor();
    await capture('link-during-drive', { hasLandscape: true });
  },
};
