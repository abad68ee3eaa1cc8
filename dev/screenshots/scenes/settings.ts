// Settings and the pages that it opens.
import {
  getButton,
  previewRoute,
  waitUntilCached,
} from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

export const settingsScenes: Scenes = {
  async settings({ launchApp, capture }) {
    const app = await launchApp();
    await getButton(app, 'Settings').click();
    await capture('settings', { hasMap: false, hasLandscape: true });

    await getButton(app, 'Attribution and licenses').scrollIntoViewIfNeeded();
    await capture('settings-end', { hasMap: false });

    await getButton(app, 'Privacy').click();
    await capture('settings-privacy', { hasMap: false });

    await app.pressBack();
    await getButton(app, 'Attribution and licenses').click();
    await capture('settings-licenses', { hasMap: false });
  },

  async settingsSavedMap({ region, launchApp, capture }) {
    const app = await launchApp();
    await previewRoute(app, region.nearbyDestination);
    await waitUntilCached(app);
    await getButton(app, 'Back').click();
    await getButton(app, 'Close').click();
    await getButton(app, 'Cancel').click();
    await getButton(app, 'Settings').click();
    await getButton(app, 'Clear saved map').click();
    await getButton(app, 'Clear').waitFor();
    await capture('settings-clear-saved-map', { hasMap: false });
  },
};
