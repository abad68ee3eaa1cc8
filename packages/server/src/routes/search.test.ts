import { expect, test } from 'vitest';
import { createTestApp } from '../../../../test/server/testApp';

test('finds a business with a query that has surrounding spaces', async () => {
  const { app } = await createTestApp();
  const response = await app.inject('/search?q=+corner+&center=-98,39');
  expect(response.json().places).toMatchObject([{ name: 'Corner Cafe' }]);
});

test('states the width of a box that is too wide', async () => {
  const { app } = await createTestApp();
  const response = await app.inject(
    '/search?q=cafe&center=-98,39&bbox=-100,38,-96,40'
  );
  expect(response.json()).toEqual({
    error: 'area_too_large',
    message: 'bbox width must be at most 300 km, received 346 km',
  });
});

test('accepts a box across the antimeridian', async () => {
  const { app } = await createTestApp();
  const response = await app.inject(
    '/search?q=cafe&center=180,52&bbox=179.5,51,-179.5,53'
  );
  expect(response.json()).toEqual({ places: [] });
});

test('refuses a box whose south exceeds its north', async () => {
  const { app } = await createTestApp();
  const response = await app.inject(
    '/search?q=cafe&center=-98,39&bbox=-98.1,40,-98,39'
  );
  expect(response.json().message).toBe('bbox: south must not exceed north');
});

test('accepts the longest query in its longest encoding', async () => {
  const { app } = await createTestApp();
  const query = encodeURIComponent('食'.repeat(120));
  const response = await app.inject(`/search?q=${query}&center=-98,39`);
  expect(response.statusCode).toBe(200);
});
