// Searches in the app as a user does.
import type { LonLat, Place, Viewport } from '@throughline/shared';
import type { AppDriver } from './appDriver';

/** Searches for "station" in the gas category with "This area only" on. */
export async function searchGasInArea(
  app: AppDriver,
  center: LonLat,
  zoom: number
): Promise<{ places: Place[]; viewport: Viewport }> {
  const { screen } = app;
  await screen.getByRole('switch', { name: 'This area only' }).click();
  await app.map.setView(center, zoom);
  await screen
    .getByRole('button', { name: 'Search places or addresses' })
    .click();
  await screen.getByRole('searchbox').fill('station');
  await screen.getByRole('button', { name: 'Gas', exact: true }).click();
  await app.map.waitUntilDrawn();
  await screen.getByText(/^\d+ places$/).waitFor();
  await screen.getByLabel('Searching').waitFor({ state: 'detached' });

  const markers = await app.getLatestMessage('setResultMarkers');
  const change = await app.getLatestMessage('viewportChanged');
  return { places: markers!.places, viewport: change!.viewport };
}
