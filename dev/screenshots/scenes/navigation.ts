// Navigation in each state, and the resume prompt.
import {
  driveUntilBanner,
  driveUntilText,
  getBannerLabel,
  getButton,
  startCachedDrive,
} from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

const WITH_LANDSCAPE = { hasLandscape: true };
const INTERRUPTION_MS = 12 * 60_000;
const FREEWAY_SPEED_MPS = 29;
const GPS_OUTAGE_FIX_COUNT = 15;

export const navigationScenes: Scenes = {
  async drive({ region, launchApp, capture }) {
    const app = await launchApp();
    await startCachedDrive(app, region.distantDestination);
    await app.car.setSpeed(FREEWAY_SPEED_MPS);
    await driveUntilBanner(app, /ft: .*I-\d+/);
    await capture('drive-freeway', WITH_LANDSCAPE);

    await getButton(app, 'Route overview').click();
    await capture('drive-overview', WITH_LANDSCAPE);

    await getButton(app, 'Re-center').click();
    await getButton(app, 'Show more').click();
    await capture('drive-steps', WITH_LANDSCAPE);

    await app.pressBack();
    await getButton(app, 'Stops ahead').click();
    await app.screen.getByText('Gas ahead').waitFor();
    await capture('drive-stops-ahead', WITH_LANDSCAPE);

    await getButton(app, /^Add stop/)
      .nth(1)
      .click();
    await getButton(app, 'Remove stop').waitFor();
    await capture('drive-with-stop', WITH_LANDSCAPE);

    await app.pressBack();
    await getButton(app, 'Keep driving').waitFor();
    await capture('drive-end-confirmation');
  },

  async driveOffline({ region, launchApp, capture }) {
    const app = await launchApp();
    await startCachedDrive(app, region.nearbyDestination);
    await app.setSignal('offline');
    await app.car.driveFixes(5);
    await app.screen.getByText(/^No signal/).waitFor();
    await capture('drive-no-signal', WITH_LANDSCAPE);

    await getButton(app, 'Stops ahead').click();
    await getButton(app, 'Restaurants').click();
    await getButton(app, /^Pin: /)
      .last()
      .click();
    await capture('drive-pinned-place', WITH_LANDSCAPE);

    await getButton(app, 'Remove pin').click();
    await app.car.missNextTurn();
    await driveUntilText(app, 'Off route — reconnect to reroute');
    await capture('drive-off-route', WITH_LANDSCAPE);

    await app.setSignal('online');
    await getBannerLabel(app);
    await driveUntilText(app, 'You have arrived');
    await capture('drive-arrived', WITH_LANDSCAPE);
  },

  async driveRerouting({ region, launchApp, capture }) {
    const app = await launchApp();
    await startCachedDrive(app, region.nearbyDestination);
    await app.car.missNextTurn();
    await app.setSignal('hanging');
    await driveUntilText(app, 'Rerouting…');
    await capture('drive-rerouting', { hasMap: false });
  },

  async driveInterruptions({ region, launchApp, capture }) {
    const app = await launchApp({ hasVoice: false });
    await startCachedDrive(app, region.nearbyDestination);
    await app.screen.getByText('Voice unavailable').waitFor();
    await capture('drive-voice-unavailable');

    await app.car.driveFixes(5);
    await app.car.setGpsReception(false);
    await app.car.driveFixes(GPS_OUTAGE_FIX_COUNT);
    // The app detects the outage on its next timer tick, which runs in real time.
    await app.screen.getByText('Searching for GPS').waitFor();
    await capture('drive-searching-for-gps');

    await app.forceStop();
    await app.advanceClock(INTERRUPTION_MS);
    await app.setLocationDenied(true);
    await app.launch();
    await getButton(app, 'Resume drive').waitFor();
    await capture('resume-prompt', WITH_LANDSCAPE);

    await getButton(app, 'Resume drive').click();
    await app.screen.getByText(/^Location is off/).waitFor();
    await capture('drive-location-denied', WITH_LANDSCAPE);
  },
};
