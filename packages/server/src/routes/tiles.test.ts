import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createTestApp, TILE_CONTENT } from '../../../../test/server/testApp';

test('sends the stored gzip bytes of an XYZ address', async () => {
  const { app } = await createTestApp();
  const response = await app.inject('/tiles/2/1/0.pbf');
  expect(response.headers).toMatchObject({
    'content-type': 'application/vnd.mapbox-vector-tile',
    'content-encoding': 'gzip',
  });
  expect(gunzipSync(response.rawPayload).toString()).toBe(TILE_CONTENT);
});

test('decompresses for a client that does not accept gzip', async () => {
  const { app } = await createTestApp();
  const response = await app.inject({
    url: '/tiles/2/1/0.pbf',
    headers: { 'accept-encoding': 'identity' },
  });
  expect(response.body).toBe(TILE_CONTENT);
});

test('answers 204 for an empty tile', async () => {
  const { app } = await createTestApp();
  expect((await app.inject('/tiles/2/1/3.pbf')).statusCode).toBe(204);
});

test.each(['2/4/0', '2/0/4', '23/0/0', '2/-1/0', '2/1.5/0', 'a/b/c'])(
  'refuses the address %s',
  async address => {
    const { app } = await createTestApp();
    expect((await app.inject(`/tiles/${address}.pbf`)).statusCode).toBe(400);
  }
);
