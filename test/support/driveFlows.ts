// Plans and drives a route in the app as a user does.
import type { AppDriver } from './appDriver';

const FIXES_PER_CHECK = 3;

export function getButton(app: AppDriver, name: string | RegExp) {
  return app.screen.getByRole('button', { name, exact: true });
}

/** The banner's accessible name: "In 500 ft: Turn left onto Main St". */
export async function getBannerLabel(app: AppDriver): Promise<string> {
  const banner = app.screen.getByRole('heading', { name: /^In \d/ });
  return (await banner.getAttribute('aria-label')) ?? '';
}

/** Types `query` into the open search field, and taps the result that it names. */
export async function chooseResult(
  app: AppDriver,
  query: string
): Promise<void> {
  await app.screen.getByRole('searchbox').fill(query);
  await app.screen.getByRole('button', { name: query }).first().click();
}

/** From the Map screen, before the position is known. */
export async function openDirections(
  app: AppDriver,
  destination: string
): Promise<void> {
  await getButton(app, 'Search places or addresses').click();
  await chooseResult(app, destination);
  await getButton(app, 'Directions').click();
}

/** Previews the route from the phone's position. */
export async function previewRoute(
  app: AppDriver,
  destination: string
): Promise<void> {
  await openDirections(app, destination);
  await getButton(app, 'Use my location').click();
  await getButton(app, 'Start drive').waitFor();
}

/** Waits until the previewed route's corridor is complete. */
export async function waitUntilCached(app: AppDriver): Promise<void> {
  await app.screen
    .getByText(/^(Route cached 100%|First .* cached)$/)
    .waitFor({ timeout: 90_000 });
}

export async function startDrive(app: AppDriver): Promise<void> {
  await getButton(app, 'Start drive').click();
  await getButton(app, 'End').waitFor();
}

export async function startCachedDrive(
  app: AppDriver,
  destination: string
): Promise<void> {
  await previewRoute(app, destination);
  await waitUntilCached(app);
  await startDrive(app);
}

export function driveUntilBanner(
  app: AppDriver,
  pattern: RegExp
): Promise<void> {
  return app.car.driveUntil(
    async () => pattern.test(await getBannerLabel(app)),
    FIXES_PER_CHECK
  );
}

export function driveUntilText(app: AppDriver, text: string): Promise<void> {
  return app.car.driveUntil(
    () => app.screen.getByText(text, { exact: true }).isVisible(),
    FIXES_PER_CHECK
  );
}
