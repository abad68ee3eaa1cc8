// Lets the app reload the running page with no connection.
import pRetry from 'p-retry';
import type { ServerConnection } from '../api';
import { ASSET_LIST_ELEMENT_ID, SERVICE_WORKER_FILE_NAME } from './pageCache';
import { savePage } from './savePage';

const SAVE_TIMEOUT_MS = 60_000;

/** The delay doubles from `minTimeout`, in milliseconds. */
const RETRY_OPTIONS = { retries: 5, minTimeout: 1000 };

/** Does nothing where the browser has no service worker. Never rejects. */
export function enableOfflineRecovery(connection: ServerConnection): void {
  if (!('serviceWorker' in navigator)) return;
  const assetListJson = document.getElementById(
    ASSET_LIST_ELEMENT_ID
  )!.textContent;
  let isSaved = false;

  async function installPage(): Promise<void> {
    if (isSaved) return;
    await savePage(caches, assetListJson, AbortSignal.timeout(SAVE_TIMEOUT_MS));
    await navigator.serviceWorker.register(`/${SERVICE_WORKER_FILE_NAME}`);
    isSaved = true;
  }

  function installPageWithRetry(): void {
    // After the last retry, the next reconnection starts again.
    pRetry(installPage, RETRY_OPTIONS).catch(() => undefined);
  }

  installPageWithRetry();
  connection.subscribe(isOnline => {
    if (isOnline) installPageWithRetry();
  });
}
