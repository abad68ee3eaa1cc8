// JSON GET requests to OSRM and Nominatim, with a timeout and error mapping.
// No error from here contains the URL or the body, since both hold locations.
import { REQUEST_TIMEOUT_MS, RequestError } from '@throughline/shared';
import { Agent, interceptors, request } from 'undici';

/** Below the client's timeout, so that the client receives the 504. */
export const UPSTREAM_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 500;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

export interface UpstreamRequest {
  /** Names the engine in error messages. */
  engineName: string;
  url: URL | string;
  signal: AbortSignal;
  timeoutMs?: number;
  /** Statuses whose body is returned. OSRM reports "no route" with a 400. */
  acceptedStatuses?: readonly number[];
}

const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES }).compose(
  // An engine can close a keep-alive connection just as it is reused.
  interceptors.retry({
    maxRetries: 1,
    minTimeout: 1,
    statusCodes: [],
    errorCodes: ['ECONNRESET', 'EPIPE', 'UND_ERR_SOCKET'],
  })
);

/** Rejects with `upstream_timeout`, `upstream_unavailable` or `cancelled`. */
export async function fetchJson({
  engineName,
  url,
  signal,
  timeoutMs = UPSTREAM_TIMEOUT_MS,
  acceptedStatuses = [200],
}: UpstreamRequest): Promise<unknown> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    signal.throwIfAborted();
    const { statusCode, body } = await request(url, {
      dispatcher,
      signal: controller.signal,
    });
    if (acceptedStatuses.includes(statusCode)) return await body.json();
    await body.dump();
    throw new RequestError(
      'upstream_unavailable',
      `${engineName} responded with status ${statusCode}`
    );
  } catch (error) {
    if (signal.aborted) {
      throw new RequestError('cancelled', `${engineName} request was aborted`);
    }
    if (controller.signal.aborted) {
      throw new RequestError(
        'upstream_timeout',
        `${engineName} did not respond within ${timeoutMs} ms`
      );
    }
    if (error instanceof RequestError) throw error;
    throw new RequestError(
      'upstream_unavailable',
      `${engineName} is unreachable or its response is not JSON`
    );
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
