// Settings and the pages that it opens.
import { getButton } from '../../../test/support/driveFlows';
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
};
