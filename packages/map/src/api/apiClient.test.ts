import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { FAKE_PLACES, startFakeApi } from '../../../../test/fakeApi';
import { createApiClient, createServerConnection } from '.';

const START = [-110.97, 32.22];
const END = [-110.95, 32.23];
const SHARED_ROUTE = {
  start: { lat: 32.22, lon: -110.97, label: 'Stone Ave' },
  end: { lat: 32.23, lon: -110.95, label: 'Café & "Bar"' },
};

let fakeApi;
let connection;
let api;

beforeEach(async () => {
  fakeApi = await startFakeApi();
  connection = createServerConnection(fakeApi.url);
  api = createApiClient(connection);
});

afterEach(async () => {
  connection.close();
  await fakeApi.close();
});

function getLatestQuery() {
  const { searchParams } = new URL(fakeApi.requests.at(-1).url, fakeApi.url);
  return Object.fromEntries(searchParams);
}

test('searchPlaces returns the places that match', async () => {
  const [place] = FAKE_PLACES;
  const result = await api.searchPlaces({ query: place.name, center: START });
  expect(result.places).toContainEqual(place);
});

test('searchPlaces sends query text as text', async () => {
  const query = 'a&category=gas #5 100%+';
  await api.searchPlaces({ query, center: START });
  expect(getLatestQuery()).toEqual({ q: query, center: '-110.97000,32.22000' });
});

test('findRoutes sends the stop, the heading and the avoided classes', async () => {
  await api.findRoutes({
    start: START,
    end: END,
    stop: [-110.96, 32.225],
    headingDeg: 359.7,
    avoid: ['toll', 'ferry'],
  });
  expect(getLatestQuery()).toMatchObject({
    stop: '-110.96000,32.22500',
    heading: '0',
    avoid: 'toll,ferry',
  });
});

test('findRoutes omits the options that are absent', async () => {
  await api.findRoutes({ start: START, end: END, avoid: [] });
  expect(Object.keys(getLatestQuery())).toEqual(['start', 'end']);
});

test('findStreet returns a street name', async () => {
  const { street } = await api.findStreet({ point: START });
  expect(street).toEqual(expect.any(String));
});

test('getSharedRoute returns what createSharedRoute stored', async () => {
  const { id } = await api.createSharedRoute(SHARED_ROUTE);
  expect(await api.getSharedRoute({ id })).toEqual(SHARED_ROUTE);
});

test('getSharedRoute makes no request for a malformed id', async () => {
  await expect(api.getSharedRoute({ id: '../health' })).rejects.toMatchObject({
    code: 'expired',
  });
  expect(fakeApi.requests).toEqual([]);
});

test.each(['no_route', 'rate_limited', 'upstream_unavailable'])(
  'the API error %s keeps its code and the online state',
  async code => {
    fakeApi.setFailure(code);
    await expect(api.checkHealth({})).rejects.toMatchObject({ code });
    expect(connection.isOnline()).toBe(true);
  }
);

test.each(['disconnect', 'garbage'])(
  'the failure %s is an offline error and ends the online state',
  async failure => {
    fakeApi.setFailure(failure);
    await expect(api.checkHealth({})).rejects.toMatchObject({
      code: 'offline',
    });
    await expect.poll(connection.isOnline, { timeout: 20_000 }).toBe(false);
  }
);

test('an aborted signal cancels the request', async () => {
  fakeApi.setFailure('hang');
  const controller = new AbortController();
  const request = api.checkHealth({}, controller.signal);
  controller.abort();
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('a request uses neither credentials nor the HTTP cache', async () => {
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  await api.checkHealth({});
  expect(fetchSpy.mock.calls[0][1]).toMatchObject({
    cache: 'no-store',
    credentials: 'omit',
  });
});
