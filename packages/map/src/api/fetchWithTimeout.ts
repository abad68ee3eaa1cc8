// One HTTP request, with the timeout, cancellation and errors of the API.
import {
  API_ERROR_STATUS,
  errorResponseSchema,
  REQUEST_TIMEOUT_MS,
  RequestError,
  type ApiErrorCode,
} from '@throughline/shared';

export interface ServerRequest<Result> {
  path: string;
  init?: RequestInit;
  signal?: AbortSignal;
  /**
   * Reads a 2xx response, and throws if it is not the expected one.
   * `reportProgress` restarts the timeout, for a body that is still arriving.
   */
  readResponse(response: Response, reportProgress: () => void): Promise<Result>;
}

/**
 * Rejects with a `RequestError`. Its code is `offline` for a network error and
 * for any response that is not the server's, such as a captive portal's page or
 * a proxy's 502 page. No message contains the path, which can be a location.
 */
export async function fetchWithTimeout<Result>(
  origin: string,
  { path, init, signal, readResponse }: ServerRequest<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  signal?.addEventListener('abort', abortRequest);
  try {
    signal?.throwIfAborted();
    const response = await fetch(origin + path, {
      ...init,
      // The HTTP cache would store locations, and could answer while offline.
      cache: 'no-store',
      credentials: 'omit',
      redirect: 'error',
      signal: controller.signal,
    });
    if (!response.ok) throw await readApiError(response);
    return await readResponse(response, restartTimeout);
  } catch (error) {
    if (signal?.aborted) {
      throw new RequestError('cancelled', 'request was cancelled');
    }
    if (controller.signal.aborted) {
      throw new RequestError(
        'timeout',
        `request timed out after ${REQUEST_TIMEOUT_MS} ms`
      );
    }
    if (error instanceof RequestError) throw error;
    throw new RequestError('offline', 'no valid response from the server');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Whether `error` is an error response that the server sent. */
export function isApiError(error: unknown): boolean {
  return error instanceof RequestError && isApiErrorCode(error.code);
}

function isApiErrorCode(code: string): code is ApiErrorCode {
  return Object.hasOwn(API_ERROR_STATUS, code);
}

async function readApiError(response: Response): Promise<RequestError> {
  const { error, message } = errorResponseSchema.parse(await response.json());
  return new RequestError(
    isApiErrorCode(error) ? error : 'internal_error',
    message
  );
}
