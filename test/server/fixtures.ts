// Vitest helpers for tests of the production server process.
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { readVariable } from '../integration/environment';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** Points in downtown Tucson, as query string values. */
export const START = '-110.971234,32.221234';
export const END = '-110.955678,32.235678';

/** The process ends with the current test. */
export async function startTestServer(
  variables?: Record<string, string>
): Promise<ServerProcess> {
  const server = await startServerProcess(variables);
  onTestFinished(server.close);
  return server;
}

export async function queryPostgres(
  databaseUrl: string,
  statement: string
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the URL of an empty database that lasts for the current test. */
export async function createTestDatabase(): Promise<string> {
  const adminUrl = readVariable('DATABASE_URL');
  const name = `throughline_test_${randomBytes(4).toString('hex')}`;
  await queryPostgres(adminUrl, `CREATE DATABASE ${name}`);
  onTestFinished(async () => {
    await queryPostgres(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
  });
  return Object.assign(new URL(adminUrl), { pathname: name }).href;
}
