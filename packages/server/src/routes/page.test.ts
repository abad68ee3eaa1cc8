import { expect, test } from 'vitest';
import { createTestApp, PAGE_HTML } from '../../../../test/server/testApp';

test.each([
  '/',
  '/r/AbCdE12345',
  '/r/AbCdE12345).',
  '/r/AbCdE12345/',
  '/p?a=1',
])('serves the page at %s with a strict policy and no referrer', async url => {
  const { app } = await createTestApp();
  const response = await app.inject(url);
  expect(response.body).toBe(PAGE_HTML);
  expect(response.headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'referrer-policy': 'no-referrer',
  });
});

test.each([
  ['/', 'no-cache'],
  ['/serviceWorker.js', 'no-cache'],
  ['/assets/index-1a2b3c.js', 'public, max-age=31536000, immutable'],
  ['/assets/missing.js', 'no-store'],
  ['/r/AbCdE12345', 'no-store'],
])('sends %s with Cache-Control: %s', async (url, expectedValue) => {
  const { app } = await createTestApp();
  expect((await app.inject(url)).headers['cache-control']).toBe(expectedValue);
});

test('answers 304 for an unchanged page', async () => {
  const { app } = await createTestApp();
  const { etag } = (await app.inject('/')).headers;
  const response = await app.inject({
    url: '/',
    headers: { 'if-none-match': etag },
  });
  expect(response.statusCode).toBe(304);
});

test('sends the precompressed form of an asset', async () => {
  const { app } = await createTestApp();
  const response = await app.inject({
    url: '/assets/index-1a2b3c.js',
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(response.headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('requires HTTPS when the public URL uses it', async () => {
  const { app } = await createTestApp({ publicUrl: 'https://example.org' });
  const { headers } = await app.inject('/');
  expect(headers['strict-transport-security']).toMatch(/^max-age=/);
});

test('does not apply its policy to a route that an entry point adds', async () => {
  const { app } = await createTestApp();
  app.get('/added', async () => 'text');
  const { headers } = await app.inject('/added');
  expect(headers).not.toHaveProperty('content-security-policy');
});
