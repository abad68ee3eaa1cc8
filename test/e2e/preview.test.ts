// `npm run dev` as a new developer meets it: the printed URL and the controls.
import { spawn } from 'node:child_process';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { launchBrowser, openMonitoredPage } from '../support/browser';
import { previewRoute, startDrive } from '../support/driveFlows';
import { openMapPage } from '../support/openMapPage';

let serverProcess;
let previewUrl;
let browser;

beforeAll(async () => {
  serverProcess = spawn(process.execPath, ['--import=tsx', 'dev/server.ts'], {
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  previewUrl = await new Promise((resolve, reject) => {
    serverProcess.once('exit', code =>
      reject(new Error(`dev/server.ts exited with code ${code}`))
    );
    serverProcess.stdout.on('data', output => {
      const [url] = /http:\S+/.exec(output) ?? [];
      if (url) resolve(url);
    });
  });
  browser = await launchBrowser();
});

afterAll(async () => {
  serverProcess.kill();
  await browser?.close();
});

async function openPreview() {
  const { page, close } = await openMonitoredPage(browser, {
    viewport: { width: 1200, height: 900 },
    deviceScaleFactor: 0.5,
    reducedMotion: 'reduce',
    // An emulated scheme would override the preview's own control.
    colorScheme: null,
  });
  onTestFinished(close);
  await page.goto(previewUrl);
  const screen = page.frameLocator('iframe[name=app]');
  await screen.getByText(/^Fictional sample region/).waitFor();
  const pressControl = name =>
    page.getByRole('button', { name, exact: true }).click();
  return { page, screen, pressControl };
}

test('the simulated drive speaks its way to the destination', async () => {
  const preview = await openPreview();
  await previewRoute(preview, LANDMARKS.nearbyDestination.name);
  await startDrive(preview);
  await preview.pressControl('50×');
  await preview.pressControl('Drive');

  const spokenLines = preview.page.getByRole('region', { name: 'Spoken' });
  await expect
    .poll(() => spokenLines.textContent())
    .toContain('You have arrived');
});

test('the signal control makes the server unreachable', async () => {
  const { screen, pressControl } = await openPreview();
  await pressControl('None');
  await pressControl('Force-stop');
  await pressControl('Launch');
  await expect
    .poll(() => screen.getByText('A connection is needed to start').isVisible())
    .toBe(true);
  await pressControl('Good');
});

test("the theme control sets the app's appearance", async () => {
  const { page, pressControl } = await openPreview();
  await pressControl('Dark');
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          window.simulatedPhone.bridge.getLatest('setAppearance').colorScheme
      )
    )
    .toBe('dark');
});

test('the text size control honours maxFontSizeMultiplier', async () => {
  const { screen, pressControl } = await openPreview();
  const getFontSize = text =>
    screen
      .getByText(text, { exact: true })
      .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  const normalSize = await getFontSize('Search places or addresses');
  await pressControl('200%');
  expect(await getFontSize('Search places')).toBe(normalSize * 1.5);
});

test("outside the preview the page uses the device's own position and host", async () => {
  const mapPage = await openMapPage(
    browser,
    { url: new URL(previewUrl).origin },
    {
      geolocation: { latitude: 32.2, longitude: -110.9 },
      permissions: ['geolocation'],
    }
  );
  onTestFinished(mapPage.close);
  await mapPage.send({ type: 'setPositionWatch', isEnabled: true });
  const { fix } = await mapPage.waitForMessage('positionChanged');
  expect(fix).toMatchObject({ lat: 32.2, lon: -110.9 });
});
