import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../services/logger';
import type { SharedRouteStore } from '../services/types';
import { EXPIRY_INTERVAL_MS, startExpiryJob } from './expireSharedRoutes';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startJob(deleteExpiredRoutes = vi.fn(async () => 0)) {
  const store = { deleteExpiredRoutes } as unknown as SharedRouteStore;
  const stopJob = await startExpiryJob(store, createLogger('silent'));
  return { deleteExpiredRoutes, stopJob };
}

test('deletes at start', async () => {
  const { deleteExpiredRoutes } = await startJob();
  expect(deleteExpiredRoutes).toHaveBeenCalledOnce();
});

test('deletes daily until it is stopped', async () => {
  const { deleteExpiredRoutes, stopJob } = await startJob();
  await vi.advanceTimersByTimeAsync(2 * EXPIRY_INTERVAL_MS);
  stopJob();
  await vi.advanceTimersByTimeAsync(EXPIRY_INTERVAL_MS);
  expect(deleteExpiredRoutes).toHaveBeenCalledTimes(3);
});

test('runs again after a failure', async () => {
  const { deleteExpiredRoutes } = await startJob(
    vi.fn().mockRejectedValue(new Error('database is locked'))
  );
  await vi.advanceTimersByTimeAsync(EXPIRY_INTERVAL_MS);
  expect(deleteExpiredRoutes).toHaveBeenCalledTimes(2);
});
