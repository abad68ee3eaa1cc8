import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { addRequestQueue, REQUESTS_PER_ITERATION } from './requestQueue';

test('lets the event loop run between the batches of a burst', async () => {
  const app = Fastify();
  addRequestQueue(app);
  let startedCount = 0;
  let countAtNextIteration = 0;
  app.get('/', async () => {
    if (++startedCount === 1) {
      setImmediate(() => (countAtNextIteration = startedCount));
    }
    return 'text';
  });
  await app.ready();

  await Promise.all(Array.from({ length: 100 }, () => app.inject('/')));

  expect(countAtNextIteration).toBeGreaterThan(0);
  expect(countAtNextIteration).toBeLessThanOrEqual(2 * REQUESTS_PER_ITERATION);
});
