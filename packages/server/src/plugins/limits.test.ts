import { expect, test } from 'vitest';
import { SHARED_ROUTE } from '../../../../test/fakeApi/fixtures';
import { createTestApp } from '../../../../test/server/testApp';

const rateLimits = { api: 2, tiles: 2, linkCreation: 1 };
const REVERSE_PATH = '/reverse?point=-98,39';
const TILE_PATH = '/tiles/2/1/0.pbf';

async function getStatuses(app, requests) {
  const statuses = [];
  for (const request of requests) {
    statuses.push((await app.inject(request)).statusCode);
  }
  return statuses;
}

function forwardFor(addresses: string) {
  return { url: TILE_PATH, headers: { 'x-forwarded-for': addresses } };
}

test('answers rate_limited with Retry-After past the limit', async () => {
  const { app } = await createTestApp({ rateLimits });
  await getStatuses(app, [REVERSE_PATH, REVERSE_PATH]);
  const response = await app.inject(REVERSE_PATH);
  expect(response.statusCode).toBe(429);
  expect(response.json().error).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('counts tiles apart from API requests', async () => {
  const { app } = await createTestApp({ rateLimits });
  expect(
    await getStatuses(app, [TILE_PATH, TILE_PATH, TILE_PATH, REVERSE_PATH])
  ).toEqual([200, 200, 429, 200]);
});

test('has a separate limit for creating links', async () => {
  const { app } = await createTestApp({ rateLimits });
  const creation = { method: 'POST', url: '/routes', body: SHARED_ROUTE };
  expect(await getStatuses(app, [creation, creation])).toEqual([201, 429]);
});

test('does not limit health checks', async () => {
  const { app } = await createTestApp({ rateLimits });
  expect(await getStatuses(app, Array(3).fill('/health'))).not.toContain(429);
});

test('allows the burst of a full corridor by default', async () => {
  const { app } = await createTestApp();
  expect(await getStatuses(app, Array(2500).fill(TILE_PATH))).not.toContain(
    429
  );
});

test('counts each client of a trusted proxy separately', async () => {
  const { app } = await createTestApp({
    rateLimits,
    trustedProxies: ['loopback'],
  });
  const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];
  expect(await getStatuses(app, clients.map(forwardFor))).toEqual([
    200, 200, 429, 200,
  ]);
});

test('ignores addresses that a client prepends to the header', async () => {
  const { app } = await createTestApp({
    rateLimits,
    trustedProxies: ['loopback'],
  });
  const requests = [1, 2, 3].map(host =>
    forwardFor(`198.51.100.${host}, 192.0.2.1`)
  );
  expect(await getStatuses(app, requests)).toEqual([200, 200, 429]);
});

test('ignores the header of an untrusted peer', async () => {
  const { app } = await createTestApp({ rateLimits });
  const requests = [1, 2, 3].map(host => forwardFor(`192.0.2.${host}`));
  expect(await getStatuses(app, requests)).toEqual([200, 200, 429]);
});

test('states the URL length limit', async () => {
  const { app } = await createTestApp();
  const response = await app.inject(`/search?q=${'a'.repeat(3000)}`);
  expect(response.json().message).toBe(
    'URL must be at most 2048 characters, received 3010'
  );
});

test('states the body size limit', async () => {
  const { app } = await createTestApp();
  const response = await app.inject({
    method: 'POST',
    url: '/routes',
    body: { ...SHARED_ROUTE, padding: 'a'.repeat(5000) },
  });
  expect(response.json()).toEqual({
    error: 'invalid_request',
    message: 'body must be at most 4096 bytes',
  });
});
