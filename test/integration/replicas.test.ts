// Two server processes that share one real PostgreSQL database.
import { beforeAll, expect, test } from 'vitest';
import { SHARED_ROUTE } from '../fakeApi/fixtures';
import {
  createTestDatabase,
  queryPostgres,
  startTestServer,
} from '../server/fixtures';
import { buildServerBundle, postSharedRoute } from '../server/serverProcess';

beforeAll(buildServerBundle);

async function createLink(serverUrl: string, route = SHARED_ROUTE) {
  return (await (await postSharedRoute(serverUrl, route)).json()).id;
}

test('replicas that start together open each other’s links', async () => {
  const DATABASE_URL = await createTestDatabase();
  const replicas = await Promise.all([
    startTestServer({ DATABASE_URL }),
    startTestServer({ DATABASE_URL }),
  ]);
  const route = {
    ...SHARED_ROUTE,
    end: { lat: 32.1234567890123, lon: -110.9, label: `Joe's Café 🚗 $1` },
  };

  for (const [writer, reader] of [replicas, replicas.toReversed()]) {
    const id = await createLink(writer.url, route);
    const response = await fetch(`${reader.url}/routes/${id}`);
    expect(await response.json()).toEqual(route);
  }
});

test('a starting replica deletes expired routes', async () => {
  const DATABASE_URL = await createTestDatabase();
  const { url } = await startTestServer({ DATABASE_URL });
  await createLink(url);
  await queryPostgres(
    DATABASE_URL,
    "UPDATE shared_routes SET expires_at = '2020-01-01T00:00:00.000Z'"
  );
  const liveId = await createLink(url);

  await startTestServer({ DATABASE_URL });

  expect(
    await queryPostgres(DATABASE_URL, 'SELECT id FROM shared_routes')
  ).toEqual([{ id: liveId }]);
});

test('a replica recovers after its database connections are terminated', async () => {
  const DATABASE_URL = await createTestDatabase();
  const { url } = await startTestServer({ DATABASE_URL });
  const id = await createLink(url);

  await queryPostgres(
    DATABASE_URL,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`
  );

  await expect
    .poll(async () => (await fetch(`${url}/routes/${id}`)).status)
    .toBe(200);
});
