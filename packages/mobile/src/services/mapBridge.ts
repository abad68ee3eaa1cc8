// The app's side of the bridge to the map page: commands, requests and events.
import {
  BRIDGE_METHODS,
  pageMessageSchema,
  parseJson,
  REQUEST_TIMEOUT_MS,
  RequestError,
  type ActionCommand,
  type AppMessage,
  type BridgeMethod,
  type BridgeParams,
  type BridgeResult,
  type PageMessage,
  type RequestErrorCode,
  type StateCommand,
} from '@throughline/shared';
import { HeldCommands } from './heldCommands';
import type { Unsubscribe } from './platform';

export type PageMessageOfType<Type extends PageMessage['type']> = Extract<
  PageMessage,
  { type: Type }
>;

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: RequestError): void;
}

export class MapBridge {
  private readonly heldCommands = new HeldCommands();
  private readonly listeners = new Set<(message: PageMessage) => void>();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly postMessage: (json: string) => void;
  private queuedMessages: AppMessage[] = [];
  private nextRequestId = 1;
  private isPageReady = false;

  constructor(postMessage: (json: string) => void) {
    this.postMessage = postMessage;
  }

  /** Applies `command` until it is released, across page reloads. */
  hold(command: StateCommand): Unsubscribe {
    const release = this.heldCommands.hold(command);
    this.scheduleFlush();
    return () => {
      release();
      this.scheduleFlush();
    };
  }

  /** Sends `command` once the page is ready, after any changed held command. */
  send(command: ActionCommand): void {
    this.enqueue(command);
  }

  /** Rejects with a `RequestError`. */
  async request<Method extends BridgeMethod>(
    method: Method,
    params: BridgeParams<Method>,
    signal?: AbortSignal
  ): Promise<BridgeResult<Method>> {
    if (signal?.aborted)
      throw new RequestError('cancelled', `${method} was cancelled`);
    const id = this.nextRequestId++;
    const response = new Promise<unknown>((resolve, reject) => {
      this.pendingRequests.set(id, { resolve, reject });
    });
    const abortRequest = (code: RequestErrorCode, message: string): void => {
      this.pendingRequests.get(id)?.reject(new RequestError(code, message));
      this.enqueue({ type: 'cancelRequest', id });
    };
    const cancelRequest = (): void =>
      abortRequest('cancelled', `${method} was cancelled`);
    const timer = setTimeout(
      () =>
        abortRequest(
          'timeout',
          `${method} had no response within ${REQUEST_TIMEOUT_MS} ms`
        ),
      REQUEST_TIMEOUT_MS
    );
    signal?.addEventListener('abort', cancelRequest);
    this.enqueue({ type: 'request', id, method, params });

    try {
      const result = BRIDGE_METHODS[method].result.safeParse(await response);
      if (result.success) return result.data as BridgeResult<Method>;
      throw new RequestError(
        'internal_error',
        `the result of ${method} does not match its schema`
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelRequest);
      this.pendingRequests.delete(id);
    }
  }

  subscribe<Type extends PageMessage['type']>(
    type: Type,
    listener: (message: PageMessageOfType<Type>) => void
  ): Unsubscribe {
    const filteredListener = (message: PageMessage): void => {
      if (message.type === type) listener(message as PageMessageOfType<Type>);
    };
    this.listeners.add(filteredListener);
    return () => void this.listeners.delete(filteredListener);
  }

  /** Handles a message from the page. Unknown messages are ignored. */
  receive(json: string): void {
    const message = parseJson(pageMessageSchema, json);
    if (!message) return;

    if (message.type === 'pageReady') {
      this.isPageReady = true;
      this.heldCommands.markAllChanged();
      this.flush();
    } else if (message.type === 'response') {
      this.pendingRequests.get(message.id)?.resolve(message.result);
    } else if (message.type === 'requestFailed') {
      const error = new RequestError(
        message.code as RequestErrorCode,
        message.message
      );
      this.pendingRequests.get(message.id)?.reject(error);
    }
    for (const listener of [...this.listeners]) listener(message);
  }

  /** Fails the requests in flight and queues messages until the next page. */
  disconnect(): void {
    this.isPageReady = false;
    this.queuedMessages = this.queuedMessages.filter(
      ({ type }) => type !== 'request'
    );
    for (const request of this.pendingRequests.values()) {
      request.reject(new RequestError('offline', 'the map page was unloaded'));
    }
  }

  isDriving(): boolean {
    return this.heldCommands.getCurrent('setDriveProgress').progress !== null;
  }

  private enqueue(message: AppMessage): void {
    this.queuedMessages.push(message);
    this.scheduleFlush();
  }

  // Deferred, so that a release and a hold in one React commit send one message.
  private scheduleFlush(): void {
    void Promise.resolve().then(() => this.flush());
  }

  private flush(): void {
    if (!this.isPageReady) return;
    const messages = [
      ...this.heldCommands.takeChanged(),
      ...this.queuedMessages.splice(0),
    ];
    for (const message of messages) this.postMessage(JSON.stringify(message));
  }
}
