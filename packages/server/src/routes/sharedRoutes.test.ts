import { expect, test } from 'vitest';
import { SHARED_ROUTE } from '../../../../test/fakeApi/fixtures';
import { createTestApp } from '../../../../test/server/testApp';

function withEndLabel(label: string) {
  return { ...SHARED_ROUTE, end: { ...SHARED_ROUTE.end, label } };
}

async function shareRoute(body: object) {
  const { app } = await createTestApp();
  const response = await app.inject({ method: 'POST', url: '/routes', body });
  return { app, response, id: response.json().id };
}

test.each([`'); DROP TABLE x; -- <b>Café</b> 🚗`, '\u0001'.repeat(120), ''])(
  'returns the label %j unchanged',
  async label => {
    const { app, id } = await shareRoute(withEndLabel(label));
    expect((await app.inject(`/routes/${id}`)).json().end.label).toBe(label);
  }
);

test('stores only the endpoints', async () => {
  const { app, id } = await shareRoute({ ...SHARED_ROUTE, stop: [-98, 39] });
  expect((await app.inject(`/routes/${id}`)).json()).toEqual(SHARED_ROUTE);
});

test.each(['.', ').', '%E2%80%9D', '?utm_source=chat'])(
  'opens an id followed by %s',
  async suffix => {
    const { app, id } = await shareRoute(SHARED_ROUTE);
    expect((await app.inject(`/routes/${id}${suffix}`)).statusCode).toBe(200);
  }
);

test('refuses a label with a null character', async () => {
  const { response } = await shareRoute(withEndLabel('a\0b'));
  expect(response.json().message).toContain('U+0000');
});

test('answers "expired" before the expired record is deleted', async () => {
  const { app, services } = await createTestApp();
  const id = await services.sharedRouteStore.createRoute(
    SHARED_ROUTE,
    new Date('2020-01-01')
  );
  const response = await app.inject(`/routes/${id}`);
  expect(response.statusCode).toBe(404);
  expect(response.json().error).toBe('expired');
});
