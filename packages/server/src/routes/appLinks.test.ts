import { expect, test } from 'vitest';
import { createTestApp } from '../../../../test/server/testApp';

const ANDROID_PATH = '/.well-known/assetlinks.json';
const APPLE_PATH = '/.well-known/apple-app-site-association';

test('serves the Android statement from the configuration', async () => {
  const android = { packageName: 'a.b', certificateFingerprints: ['AB:CD'] };
  const { app } = await createTestApp({ appLinks: { android } });
  expect((await app.inject(ANDROID_PATH)).json()).toMatchObject([
    { target: { package_name: 'a.b', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test('serves the Apple association as JSON', async () => {
  const appleAppIds = ['ABCDE12345.a.b'];
  const { app } = await createTestApp({ appLinks: { appleAppIds } });
  const response = await app.inject(APPLE_PATH);
  expect(response.headers['content-type']).toContain('application/json');
  expect(response.json().applinks.details[0].appIDs).toEqual(appleAppIds);
});

test.each([ANDROID_PATH, APPLE_PATH])(
  'answers 404 for %s when it is not configured',
  async url => {
    const { app } = await createTestApp();
    expect((await app.inject(url)).statusCode).toBe(404);
  }
);
