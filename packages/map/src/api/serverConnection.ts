// Sends requests to the server, and derives connectivity from their results.
import { healthResponseSchema, RequestError } from '@throughline/shared';
import {
  createConnectivityMonitor,
  type Connectivity,
} from './connectivityMonitor';
import {
  fetchWithTimeout,
  isApiError,
  type ServerRequest,
} from './fetchWithTimeout';

/** A request with no response for this long triggers a probe. */
const STALL_THRESHOLD_MS = 2000;

export const HEALTH_PATH = '/health';

export interface ServerConnection extends Connectivity {
  /** Is attempted while offline too. Rejects with a `RequestError`. */
  sendRequest<Result>(request: ServerRequest<Result>): Promise<Result>;
}

export function createServerConnection(origin: string): ServerConnection {
  const monitor = createConnectivityMonitor(() => sendProbe(origin));

  async function sendRequest<Result>(
    request: ServerRequest<Result>
  ): Promise<Result> {
    let responseCount = monitor.getResponseCount();
    let stallTimer = setTimeout(monitor.verify, STALL_THRESHOLD_MS);

    function recordProgress(): void {
      monitor.recordResponse();
      responseCount = monitor.getResponseCount();
      clearTimeout(stallTimer);
      stallTimer = setTimeout(monitor.verify, STALL_THRESHOLD_MS);
    }

    try {
      const result = await fetchWithTimeout(origin, {
        ...request,
        readResponse: (response, restartTimeout) =>
          request.readResponse(response, () => {
            restartTimeout();
            recordProgress();
          }),
      });
      monitor.recordResponse();
      return result;
    } catch (error) {
      throw recordFailure(error as RequestError, responseCount);
    } finally {
      clearTimeout(stallTimer);
    }
  }

  /** Returns the error to report to the caller. */
  function recordFailure(
    error: RequestError,
    responseCount: number
  ): RequestError {
    if (isApiError(error)) monitor.recordResponse();
    if (error.code === 'offline') monitor.verify();
    if (error.code === 'timeout') {
      // If the probe had no response either, the whole connection hangs.
      monitor.recordNoResponseSince(responseCount);
      if (!monitor.isOnline()) {
        return new RequestError('offline', error.message);
      }
    }
    return error;
  }

  const { isOnline, subscribe, setHeartbeatEnabled, close } = monitor;
  return { isOnline, subscribe, setHeartbeatEnabled, close, sendRequest };
}

/** An error response, such as `rate_limited`, also proves reachability. */
async function sendProbe(origin: string): Promise<void> {
  try {
    await fetchWithTimeout(origin, {
      path: HEALTH_PATH,
      readResponse: async response =>
        healthResponseSchema.parse(await response.json()),
    });
  } catch (error) {
    if (!isApiError(error)) throw error;
  }
}
