import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SHARED_ROUTE_ID_PATTERN } from '@throughline/shared';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { SHARED_ROUTE } from '../../../../../test/fakeApi/fixtures';
import { createTemporaryDirectory } from '../../../../../test/server/temporaryDirectory';
import { connectToSqlite } from './connections';
import { openSharedRouteStore } from './sharedRouteStore';

const CREATED_AT = new Date('2030-03-01T12:00:00Z');
const EXPIRES_AT = new Date('2030-03-31T12:00:00Z');

async function openStore(directory = createTemporaryDirectory()) {
  const file = path.join(directory, 'routes.sqlite');
  const store = await openSharedRouteStore(connectToSqlite(file));
  onTestFinished(store.close);
  return { store, directory, file };
}

test('creates a different 10-character id each time', async () => {
  const { store } = await openStore();
  const firstId = await store.createRoute(SHARED_ROUTE, CREATED_AT);
  expect(firstId).toMatch(SHARED_ROUTE_ID_PATTERN);
  expect(await store.createRoute(SHARED_ROUTE, CREATED_AT)).not.toBe(firstId);
});

test('finds a route until exactly 30 days after its creation', async () => {
  const { store } = await openStore();
  const id = await store.createRoute(SHARED_ROUTE, CREATED_AT);
  const lastValidTime = new Date(EXPIRES_AT.getTime() - 1);
  expect(await store.findRoute(id, lastValidTime)).toEqual(SHARED_ROUTE);
  expect(await store.findRoute(id, EXPIRES_AT)).toBeUndefined();
});

test('deletes expired routes only', async () => {
  const { store } = await openStore();
  await store.createRoute(SHARED_ROUTE, CREATED_AT);
  const liveId = await store.createRoute(SHARED_ROUTE, EXPIRES_AT);
  expect(await store.deleteExpiredRoutes(EXPIRES_AT)).toBe(1);
  expect(await store.findRoute(liveId, EXPIRES_AT)).toEqual(SHARED_ROUTE);
});

test('leaves no bytes of a deleted route in the database or its WAL', async () => {
  const { store, directory } = await openStore();
  const start = { lat: 41.31337, lon: -99.5, label: 'Deleted Street' };
  const encodedLatitude = Buffer.alloc(8);
  encodedLatitude.writeDoubleBE(start.lat);
  const findResidue = () => {
    const bytes = Buffer.concat(
      readdirSync(directory).map(name =>
        readFileSync(path.join(directory, name))
      )
    );
    return [start.label, encodedLatitude].filter(value =>
      bytes.includes(value)
    );
  };
  for (let index = 0; index < 100; index++) {
    await store.createRoute({ ...SHARED_ROUTE, start }, CREATED_AT);
    await store.createRoute(SHARED_ROUTE, EXPIRES_AT);
  }
  expect(findResidue()).toHaveLength(2);

  await store.deleteExpiredRoutes(EXPIRES_AT);

  expect(findResidue()).toEqual([]);
});

test('keeps its routes after a crash before the migration was recorded', async () => {
  const { store, directory, file } = await openStore();
  const id = await store.createRoute(SHARED_ROUTE, CREATED_AT);
  await store.close();
  new Database(file).exec('DELETE FROM kysely_migration').close();

  const { store: reopenedStore } = await openStore(directory);

  expect(await reopenedStore.findRoute(id, CREATED_AT)).toEqual(SHARED_ROUTE);
});

test('reports a failed query as upstream_unavailable', async () => {
  const { store } = await openStore();
  await store.close();
  await expect(
    store.createRoute(SHARED_ROUTE, CREATED_AT)
  ).rejects.toMatchObject({ code: 'upstream_unavailable' });
});
