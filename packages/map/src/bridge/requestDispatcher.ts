// Runs the app's requests, and answers each one unless the app cancels it.
import {
  BRIDGE_METHODS,
  RequestError,
  type BridgeMethod,
  type BridgeParams,
  type BridgeResult,
  type PageMessage,
} from '@throughline/shared';

export type RequestHandlers = {
  [Method in BridgeMethod]: (
    params: BridgeParams<Method>,
    signal: AbortSignal
  ) => Promise<BridgeResult<Method>>;
};

export interface RequestDispatcher {
  runRequest(id: number, method: string, params: unknown): Promise<void>;
  cancelRequest(id: number): void;
}

function isBridgeMethod(method: string): method is BridgeMethod {
  return Object.keys(BRIDGE_METHODS).includes(method);
}

function callHandler<Method extends BridgeMethod>(
  handlers: RequestHandlers,
  method: Method,
  params: unknown,
  signal: AbortSignal
): Promise<BridgeResult<Method>> {
  const parsed = BRIDGE_METHODS[method].params.safeParse(params);
  if (!parsed.success) {
    const paths = parsed.error.issues.map(issue => issue.path.join('.'));
    throw new RequestError(
      'invalid_request',
      `${method} received invalid params: ${paths.join(', ')}`
    );
  }
  return handlers[method](parsed.data as BridgeParams<Method>, signal);
}

export function createRequestDispatcher(
  handlers: RequestHandlers,
  send: (message: PageMessage) => void
): RequestDispatcher {
  const controllersById = new Map<number, AbortController>();

  async function getAnswer(
    id: number,
    method: string,
    params: unknown,
    signal: AbortSignal
  ): Promise<PageMessage> {
    try {
      if (!isBridgeMethod(method)) {
        throw new RequestError('not_found', `unknown method ${method}`);
      }
      const result = await callHandler(handlers, method, params, signal);
      return { type: 'response', id, result };
    } catch (error) {
      const code =
        error instanceof RequestError ? error.code : 'internal_error';
      const message = error instanceof Error ? error.message : String(error);
      return { type: 'requestFailed', id, code, message };
    }
  }

  return {
    async runRequest(id, method, params) {
      const controller = new AbortController();
      controllersById.set(id, controller);
      const answer = await getAnswer(id, method, params, controller.signal);
      controllersById.delete(id);
      if (!controller.signal.aborted) send(answer);
    },
    cancelRequest(id) {
      controllersById.get(id)?.abort();
    },
  };
}
