// Downloads one tile and validates its body.
import type { ServerConnection } from '../api';
import { getTilePath, type TileKey } from './tileGrid';
import { assertCompleteTile } from './vectorTile';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';

/** An empty tile (204) has zero bytes. Rejects with a `RequestError`. */
export function fetchTile(
  connection: ServerConnection,
  key: TileKey,
  signal: AbortSignal,
  priority: RequestPriority
): Promise<ArrayBuffer> {
  return connection.sendRequest({
    path: getTilePath(key),
    init: { priority },
    signal,
    readResponse: readTile,
  });
}

/** Reports each chunk, so that a large tile completes on a slow connection. */
async function readTile(
  response: Response,
  reportProgress: () => void
): Promise<ArrayBuffer> {
  if (response.status === 204) return new ArrayBuffer(0);
  const contentType = response.headers.get('Content-Type');
  if (!response.body || !contentType?.startsWith(TILE_CONTENT_TYPE)) {
    throw new Error(
      `Content-Type must be ${TILE_CONTENT_TYPE}, received ${contentType}`
    );
  }

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    reportProgress();
  }
  const data = concatenateChunks(chunks);
  assertCompleteTile(data);
  return data;
}

function concatenateChunks(chunks: Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0)
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}
