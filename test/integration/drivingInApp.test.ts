import { routeResponseSchema, toLonLat } from '@throughline/shared';
import { expect } from 'vitest';
import {
  driveUntilText,
  getButton,
  previewRoute,
  startDrive,
} from '../support/driveFlows';
import { createTest } from '../support/fixtures';

const test = createTest({ data: 'real' });
/** North-west of downtown Tucson; Cafe Desta is south of it. */
const START = { lat: 32.2305, lon: -110.9765 };

test('a drive across downtown to Cafe Desta speaks each turn in order and arrives', async ({
  server,
  launchApp,
}) => {
  const app = await launchApp({ position: START });
  await previewRoute(app, 'Cafe Desta');
  const [routeLine] = (await app.getLatestMessage('setRoutes'))!.routes;
  const response = await fetch(
    `${server.url}/route?start=${toLonLat(START)}&end=${routeLine!.end}`
  );
  const { routes } = routeResponseSchema.parse(await response.json());
  const turns = routes[0]!.steps.filter(({ maneuver }) =>
    maneuver.startsWith('turn_')
  );

  await startDrive(app);
  await driveUntilText(app, 'You have arrived');

  const expectedLines = turns.map(turn => turn.spokenInstruction);
  const spokenTurns = (await app.getSpokenLines())
    .map(line => line.replace(/, then .*/, ''))
    .filter(line => expectedLines.includes(line));
  expect(expectedLines.length).toBeGreaterThan(1);
  expect(spokenTurns).toEqual(expectedLines);
  await expect
    .poll(async () => (await app.getSpokenLines()).at(-1))
    .toMatch(/^You have arrived/);
  await getButton(app, 'Search places or addresses').waitFor();
});
