// Search results in each state, and Place Detail.
import { toLonLat } from '@throughline/shared';
import type { AppDriver } from '../../../test/support';
import { chooseResult, getButton } from '../../../test/support/driveFlows';
import type { Scenes } from '../scene';

async function openSearch(app: AppDriver): Promise<void> {
  await getButton(app, 'Locate me').click();
  await app.map.waitUntilDrawn();
  await getButton(app, 'Search places or addresses').click();
}

async function searchUntil(
  app: AppDriver,
  query: string,
  expectedText: string | RegExp
): Promise<void> {
  await app.screen.getByRole('searchbox').fill(query);
  await app.screen.getByText(expectedText).first().waitFor();
}

export const searchScenes: Scenes = {
  async search({ launchApp, capture }) {
    const app = await launchApp();
    await openSearch(app);
    await capture('search-empty-field');

    await searchUntil(app, 'coffee', /^\d+ places$/);
    await capture('search-typing');

    await app.screen.getByRole('searchbox').press('Enter');
    await capture('search-results', { hasLandscape: true });
  },

  async searchFailures({ region, launchApp, capture }) {
    const app = await launchApp();
    await openSearch(app);
    await searchUntil(app, 'coffee', /^\d+ places$/);
    await app.screen.getByRole('switch', { name: 'This area only' }).click();
    await searchUntil(app, 'qqzzxx', /^No matches here/);
    await capture('search-no-matches');

    await app.map.setView(toLonLat(region.start), 5);
    await searchUntil(app, 'pizza', 'Zoom in to search this area');
    await capture('search-area-too-large');
  },

  async searchWithoutSignal({ launchApp, capture }) {
    const app = await launchApp();
    await openSearch(app);
    await app.setSignal('hanging');
    await searchUntil(app, 'bakery', 'Searching…');
    await capture('search-loading', { hasMap: false });

    await app.setSignal('offline');
    await app.screen.getByText('No signal').first().waitFor();
    await capture('search-offline');
  },

  async place({ region, launchApp, capture }) {
    const app = await launchApp();
    await openSearch(app);
    await chooseResult(app, region.nearbyDestination);
    await getButton(app, 'Directions').waitFor();
    await capture('place-detail', { hasLandscape: true });

    await getButton(app, 'Show more').click();
    await capture('place-detail-expanded');

    await getButton(app, 'Close').click();
    await chooseResult(app, region.longPlaceName);
    await getButton(app, 'Directions').waitFor();
    await capture('place-long-name');
  },
};
