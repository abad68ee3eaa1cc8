// Acceptance check 12. Recognizable values go through every endpoint, in success
// and in failure, and must then be in no log and no database but a live link's.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { startFaultProxy } from '../server/faultProxy';
import {
  createTestDatabase,
  END,
  queryPostgres,
  START,
  startTestServer,
} from '../server/fixtures';
import { buildServerBundle, postSharedRoute } from '../server/serverProcess';
import { readVariable } from './environment';

const QUERY = '4471 Quixotic';
const TILE_ADDRESS = '14/3141/6641';
const UNKNOWN_ID = 'ZzUnknown9';
const CLIENT_ADDRESS = '203.0.113.77';
const SHARED_ROUTE = {
  start: { lat: 32.243217, lon: -110.943217, label: 'Xylophone Street' },
  end: { lat: 32.208763, lon: -110.938763, label: 'Zeppelin Cafe' },
};
/** Four decimals also find a value that was rounded or reformatted. */
const REQUEST_MARKERS = [
  ...['110.9712', '32.2212', '110.9556', '32.2356'],
  ...['quixotic', TILE_ADDRESS, UNKNOWN_ID, CLIENT_ADDRESS],
];
const LINK_MARKERS = [
  ...['32.2432', '110.9432', '32.2087', '110.9387'],
  ...['xylophone', 'zeppelin'],
];
const SEARCH_PATH = `/search?q=${QUERY}&center=${START}`;
const REVERSE_PATH = `/reverse?point=${START}`;
const ENGINE_PATHS = [
  `/route?start=${START}&end=${END}&heading=90&avoid=toll`,
  SEARCH_PATH,
  REVERSE_PATH,
];

beforeAll(buildServerBundle);

function findMarkers(content: string, markers: string[]) {
  return markers.filter(marker =>
    content.toLowerCase().includes(marker.toLowerCase())
  );
}

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory)
    .filter(name => namePattern.test(name))
    .map(name => readFileSync(path.join(directory, name), 'latin1'));
}

function readEngineLogs() {
  return readFiles(
    readVariable('ENGINE_LOG_DIRECTORY'),
    /^(osrm|nominatim|postgres)\.log$/
  );
}

async function getStatuses(serverUrl: string, paths: string[]) {
  const headers = { 'x-forwarded-for': CLIENT_ADDRESS, 'user-agent': QUERY };
  return Promise.all(
    paths.map(async requestPath => {
      const response = await fetch(serverUrl + requestPath, { headers });
      await response.arrayBuffer();
      return response.status;
    })
  );
}

async function sendEveryRequest(serverUrl: string) {
  const { id } = await (await postSharedRoute(serverUrl, SHARED_ROUTE)).json();
  await postSharedRoute(serverUrl, { start: START, end: QUERY });
  await postSharedRoute(serverUrl, QUERY.repeat(1000));
  const statuses = await getStatuses(serverUrl, [
    ...ENGINE_PATHS,
    `/search?q=${QUERY}%00'&center=${START}&bbox=${START},${END}`,
    `/search?q=${QUERY}&center=${START}&bbox=${START},-100,40`,
    `/search?q=${QUERY}&center=${START},1`,
    `/route?start=${START}&end=-113.5,33`,
    `/route?start=${START}&end=-79.38,43.65`,
    `/route?start=${START}&end=${QUERY}`,
    `/tiles/${TILE_ADDRESS}.pbf`,
    `/tiles/${TILE_ADDRESS}.png`,
    `/routes/${id}`,
    `/routes/${UNKNOWN_ID}`,
    `/routes/${UNKNOWN_ID}%E0%A4%A`,
    `/r/${id}`,
    `/p?point=${START}`,
    `/health?q=${QUERY}`,
    `/${START}?q=${QUERY}`,
  ]);
  expect(statuses).toEqual(expect.arrayContaining([200, 400, 404, 422]));
  return id;
}

async function runScenario(variables: Record<string, string>) {
  const proxies = [
    await startFaultProxy(readVariable('OSRM_URL')),
    await startFaultProxy(readVariable('NOMINATIM_URL')),
  ];
  const server = await startTestServer({
    OSRM_URL: proxies[0].url,
    NOMINATIM_URL: proxies[1].url,
    LINK_RATE_LIMIT: '3',
    ...variables,
  });
  const linkId = await sendEveryRequest(server.url);
  expect((await postSharedRoute(server.url, SHARED_ROUTE)).status).toBe(429);

  for (const fault of ['garbage', 'status500', 'truncate', 'hang'] as const) {
    proxies.forEach(proxy => proxy.setFault(fault));
    expect(await getStatuses(server.url, ENGINE_PATHS)).toContain(
      fault === 'hang' ? 504 : 502
    );
  }
  // To the server, this is the same as engines that crash during a request.
  const interruptedStatuses = getStatuses(server.url, ENGINE_PATHS);
  await expect.poll(proxies[0].getOpenRequestCount).toBe(1);
  await Promise.all(proxies.map(proxy => proxy.stop()));
  expect(await interruptedStatuses).toContain(502);

  await server.kill('SIGTERM');
  return { server, linkId };
}

test('no log holds a location, a link id or a client address', async () => {
  const { server, linkId } = await runScenario({
    DATABASE_URL: await createTestDatabase(),
  });
  const serverLog = server.readLog();
  const engineLogs = readEngineLogs();
  const markers = [...REQUEST_MARKERS, ...LINK_MARKERS, linkId];

  expect(serverLog).toContain('"route":"/route"');
  expect(engineLogs).toHaveLength(3);
  expect(findMarkers(serverLog, [...markers, '127.0.0.1'])).toEqual([]);
  expect(findMarkers(engineLogs.join(), markers)).toEqual([]);
});

test.each([SEARCH_PATH, REVERSE_PATH])(
  'no log holds the values of %s when Nominatim loses its database',
  async requestPath => {
    const { url } = await startTestServer();
    expect(await getStatuses(url, [requestPath])).toEqual([200]);
    await queryPostgres(
      readVariable('DATABASE_URL'),
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE application_name = 'nominatim'`
    );

    // Its pool can reach a terminated connection on a later request.
    await expect.poll(() => getStatuses(url, [requestPath])).toEqual([502]);
    expect(findMarkers(readEngineLogs().join(), REQUEST_MARKERS)).toEqual([]);
  }
);

test('SQLite holds nothing but the live link', async () => {
  const { server } = await runScenario({});
  const content = readFiles(server.dataDirectory, /^shared-routes/).join();
  // SQLite stores a coordinate as a big-endian double.
  const encodedCoordinates = `${START},${END}`.split(',').map(value => {
    const bytes = Buffer.alloc(8);
    bytes.writeDoubleBE(Number(value));
    return bytes.toString('latin1');
  });

  expect(content).toContain(SHARED_ROUTE.end.label);
  expect(
    findMarkers(content, [...REQUEST_MARKERS, ...encodedCoordinates])
  ).toEqual([]);
});

test('PostgreSQL holds nothing but the live link', async () => {
  const DATABASE_URL = await createTestDatabase();
  const { url } = await startTestServer({ DATABASE_URL });
  await sendEveryRequest(url);

  const [{ content }] = await queryPostgres(
    DATABASE_URL,
    "SELECT database_to_xml(true, false, '') AS content"
  );

  expect(content).toContain(SHARED_ROUTE.end.label);
  expect(findMarkers(content, REQUEST_MARKERS)).toEqual([]);
});
