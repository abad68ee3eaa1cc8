// Deletes expired shared routes at start and then daily.
import type { Logger } from '../services/logger';
import type { SharedRouteStore } from '../services/types';

export const EXPIRY_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Resolves after the first run, with a function that stops the job. */
export async function startExpiryJob(
  store: SharedRouteStore,
  logger: Logger
): Promise<() => void> {
  async function deleteExpiredRoutes(): Promise<void> {
    try {
      const deletedCount = await store.deleteExpiredRoutes(new Date());
      logger.info({ deletedCount }, 'deleted expired shared routes');
    } catch (error) {
      logger.error({ error }, 'failed to delete expired shared routes');
    }
  }

  await deleteExpiredRoutes();
  const timer = setInterval(deleteExpiredRoutes, EXPIRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
