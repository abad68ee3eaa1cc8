// An in-memory implementation of the API on loopback, with a settable clock and
// injectable failures. contract.test.ts checks that it agrees with the server.
import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  API_ERROR_STATUS,
  RequestError,
  type ApiErrorCode,
  type Place,
  type Route,
} from '@throughline/shared';
import { startHttpServer } from '../server/httpServer';
import { callEndpoint, type FakeApiState } from './endpoints';
import { FAKE_PLACES } from './fixtures';

export * from './fixtures';

/** `garbage` is a 200 with an HTML body, as a captive portal sends. */
export type Failure = ApiErrorCode | 'hang' | 'disconnect' | 'garbage';

export interface FakeApi {
  url: string;
  requests: { method: string; url: string }[];
  /** Applies to every request until it is set to null. */
  setFailure(failure: Failure | null): void;
  advanceTime(durationMs: number): void;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, {
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-store',
  });
  response.end(JSON.stringify(body));
}

function sendFailure(response: ServerResponse, failure: Failure) {
  if (failure === 'disconnect') {
    response.destroy();
  } else if (failure === 'garbage') {
    response.writeHead(200, { 'content-type': 'text/html' });
    response.end('<h1>Sign in to this network</h1>');
  } else if (failure !== 'hang') {
    sendJson(response, API_ERROR_STATUS[failure], {
      error: failure,
      message: `the request failed with ${failure}`,
    });
  }
}

export async function startFakeApi({
  places = FAKE_PLACES,
  routes,
}: { places?: Place[]; routes?: Route[] } = {}): Promise<FakeApi> {
  const state: FakeApiState = {
    places,
    routes,
    sharedRoutes: new Map(),
    nowMs: 0,
  };
  const requests: FakeApi['requests'] = [];
  let failure: Failure | null = null;

  const server = await startHttpServer(async (request, response) => {
    const { method = 'GET', url = '/' } = request;
    requests.push({ method, url });
    if (failure) return sendFailure(response, failure);
    try {
      const body = await text(request);
      const result = callEndpoint(
        state,
        method,
        new URL(url, server.url),
        body
      );
      sendJson(response, method === 'POST' ? 201 : 200, result);
    } catch (error) {
      const code =
        error instanceof RequestError ? error.code : 'invalid_request';
      sendFailure(response, code as ApiErrorCode);
    }
  });

  return {
    url: server.url,
    requests,
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    advanceTime(durationMs) {
      state.nowMs += durationMs;
    },
    close: server.close,
  };
}
