// Downloads the missing tiles of the stored corridor, in driving order.
import pMap from 'p-map';
import pRetry from 'p-retry';
import type { ServerConnection } from '../api';
import { fetchTile } from './fetchTile';
import type { StoredCorridor } from './storedCorridor';
import type { TileKey } from './tileGrid';

/** Keeps the link busy while other tiles wait for their write. */
const DOWNLOAD_CONCURRENCY = 8;

/** The delay doubles from `minTimeout` to `maxTimeout`, in milliseconds. */
const RETRY_OPTIONS = {
  retries: Infinity,
  minTimeout: 500,
  maxTimeout: 30_000,
  randomize: true,
};

export interface DownloadOptions {
  connection: ServerConnection;
  storedCorridor: StoredCorridor;
  signal: AbortSignal;
  onProgress(): void;
}

/** Rejects when `signal` aborts, and when the storage fails. */
export async function downloadTiles({
  connection,
  storedCorridor,
  signal,
  onProgress,
}: DownloadOptions): Promise<void> {
  async function downloadTile(key: TileKey): Promise<void> {
    if (!storedCorridor.canStoreTile(key)) return;
    const data = await pRetry(() => fetchTile(connection, key, signal, 'low'), {
      ...RETRY_OPTIONS,
      signal,
    });
    await storedCorridor.storeTile(key, data);
    onProgress();
  }

  await pMap(storedCorridor.listTilesToDownload(), downloadTile, {
    concurrency: DOWNLOAD_CONCURRENCY,
    signal,
  });
}
