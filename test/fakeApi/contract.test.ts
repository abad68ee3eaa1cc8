// The same expectations run against the fake API and the real app.
import {
  healthResponseSchema,
  reverseResponseSchema,
  routeResponseSchema,
  searchResponseSchema,
  SHARED_ROUTE_ID_PATTERN,
} from '@throughline/shared';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { postSharedRoute } from '../server/serverProcess';
import { createTestApp } from '../server/testApp';
import { SHARED_ROUTE, startFakeApi } from '.';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startFake() {
  const api = await startFakeApi();
  onTestFinished(api.close);
  return api;
}

async function startReal() {
  const { app } = await createTestApp();
  onTestFinished(() => void vi.useRealTimers());
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    advanceTime: (durationMs: number) =>
      vi.setSystemTime(Date.now() + durationMs),
  };
}

async function summarize(pendingResponse: Promise<Response>) {
  const response = await pendingResponse;
  return `${response.status} ${(await response.json()).error}`;
}

describe.each([
  ['fake API', startFake],
  ['real app', startReal],
])('%s', (_name, startApi) => {
  test.each([
    ['/health', healthResponseSchema],
    ['/search?q=cafe&center=-98,39', searchResponseSchema],
    ['/reverse?point=-98,39', reverseResponseSchema],
    ['/route?start=-98,39&end=-98.1,39.1&avoid=', routeResponseSchema],
  ])('answers %s in its schema', async (path, schema) => {
    const { url } = await startApi();
    const body = await (await fetch(url + path)).json();
    expect(schema.parse(body)).toEqual(body);
  });

  test.each([
    ['', ['Corner Cafe']],
    ['&category=gas', []],
    ['&bbox=-97.5,39,-97,39.5', []],
  ])('filters a search by "%s"', async (filter, expectedNames) => {
    const { url } = await startApi();
    const response = await fetch(
      `${url}/search?q=corner&center=-98,39${filter}`
    );
    const { places } = await response.json();
    expect(places.map(place => place.name)).toEqual(expectedNames);
  });

  test.each([
    ['/search?q=+a+&center=-98,39', '400 invalid_request'],
    ['/search?q=cafe', '400 invalid_request'],
    ['/search?q=cafe&center=-98,39&category=bank', '400 invalid_request'],
    ['/search?q=cafe&center=-98,39&bbox=-100,38,-96,40', '422 area_too_large'],
    ['/route?start=-98,39', '400 invalid_request'],
    ['/route?start=-98,39&end=-79.38,43.65', '422 outside_coverage'],
    ['/reverse?point=-79.38,43.65', '422 outside_coverage'],
    ['/routes/AbCdE12345', '404 expired'],
    ['/routes/x', '404 expired'],
    ['/unknown', '404 not_found'],
  ])('answers %s with %s', async (path, expected) => {
    const { url } = await startApi();
    expect(await summarize(fetch(url + path))).toBe(expected);
  });

  test.each([
    [{ label: 'a'.repeat(121) }, '400 invalid_request'],
    [{ lat: '39' }, '400 invalid_request'],
    [{ lat: 43.65, lon: -79.38 }, '422 outside_coverage'],
  ])('refuses invalid shared endpoint %#', async (change, expected) => {
    const { url } = await startApi();
    const route = { ...SHARED_ROUTE, end: { ...SHARED_ROUTE.end, ...change } };
    expect(await summarize(postSharedRoute(url, route))).toBe(expected);
  });

  test('answers a new shared route with 201 and an id', async () => {
    const { url } = await startApi();
    const response = await postSharedRoute(url, SHARED_ROUTE);
    expect(response.status).toBe(201);
    expect((await response.json()).id).toMatch(SHARED_ROUTE_ID_PATTERN);
  });

  test('keeps a shared route for 30 days', async () => {
    const { url, advanceTime } = await startApi();
    const { id } = await (await postSharedRoute(url, SHARED_ROUTE)).json();
    const openLink = () => fetch(`${url}/routes/${id}`);

    advanceTime(29 * DAY_MS);
    expect(await (await openLink()).json()).toEqual(SHARED_ROUTE);
    advanceTime(DAY_MS);
    expect(await summarize(openLink())).toBe('404 expired');
  });
});
