// An in-memory Cache API with a settable quota.
interface Entry {
  request: Request;
  body: ArrayBuffer;
  headers: Headers;
}

const BASE_URL = 'https://page.test';

function toRequest(input: Request | string) {
  return typeof input === 'string'
    ? new Request(new URL(input, BASE_URL))
    : input;
}

/** Holds a single cache, whatever name it is opened with. */
export function createFakeCacheStorage() {
  const entries = new Map<string, Entry>();
  const state = {
    quotaBytes: Infinity,
    writeError: null as Error | null,
    readCount: 0,
  };

  const cache = {
    keys: async () => [...entries.values()].map(entry => entry.request),
    delete: async (input: string) => entries.delete(toRequest(input).url),
    async match(input: string) {
      state.readCount++;
      const entry = entries.get(toRequest(input).url);
      return entry && new Response(entry.body, { headers: entry.headers });
    },
    async put(input: Request | string, response: Response) {
      const request = toRequest(input);
      const body = await response.arrayBuffer();
      if (state.writeError) throw state.writeError;
      let usedBytes = body.byteLength;
      for (const entry of entries.values()) usedBytes += entry.body.byteLength;
      if (usedBytes > state.quotaBytes) {
        throw new DOMException('Quota exceeded.', 'QuotaExceededError');
      }
      entries.set(request.url, { request, body, headers: response.headers });
    },
  };

  return {
    cacheStorage: { open: async () => cache } as unknown as CacheStorage,
    entries,
    state,
    listTileKeys: () =>
      [...entries.keys()].flatMap(url => url.split('/tiles/')[1] ?? []),
  };
}
