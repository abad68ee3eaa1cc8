// For Jest: a WebView whose page is played by the test.
import { act } from '@testing-library/react-native';
import {
  appMessageSchema,
  BRIDGE_METHODS,
  RequestError,
  type AppMessage,
  type BridgeMethod,
  type BridgeParams,
  type BridgeResult,
  type PageMessage,
} from '@throughline/shared';
import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import type { MapWebViewProps } from '../../packages/mobile/src/services/platform';

/** Throws a `RequestError` to fail the request. */
export type RequestHandler<Method extends BridgeMethod> = (
  params: BridgeParams<Method>
) => BridgeResult<Method> | Promise<BridgeResult<Method>>;

export type RequestHandlers = {
  [Method in BridgeMethod]?: RequestHandler<Method>;
};

type MessageOfType<Type> = Extract<AppMessage, { type: Type }>;

export interface ScriptedPage {
  WebView: ComponentType<MapWebViewProps>;
  /** Everything that the app posted, in order. */
  messages: AppMessage[];
  /** The URL of each mount of the WebView. */
  loadedUrls: string[];
  getLatest<Type extends AppMessage['type']>(
    type: Type
  ): MessageOfType<Type> | undefined;
  getRequests<Method extends BridgeMethod>(
    method: Method
  ): BridgeParams<Method>[];
  /** A request for a method that has no handler stays unanswered. */
  handle<Method extends BridgeMethod>(
    method: Method,
    handler: RequestHandler<Method>
  ): void;
  /** Resolves after the app has rendered, and its requests are answered. */
  send(message: PageMessage): Promise<void>;
  /** Sends the messages with which the real page starts. */
  finishLoading(): Promise<void>;
  failLoading(): Promise<void>;
  killRenderer(): Promise<void>;
}

export const TEST_ATTRIBUTION = '© OpenStreetMap contributors';

export function createScriptedPage(
  initialHandlers: RequestHandlers = {}
): ScriptedPage {
  const handlers: RequestHandlers = {
    checkHealth: () => ({ status: 'ok', attribution: TEST_ATTRIBUTION }),
    ...initialHandlers,
  };
  const messages: AppMessage[] = [];
  const loadedUrls: string[] = [];
  let mountedProps: MapWebViewProps | undefined;

  function getProps(): MapWebViewProps {
    if (!mountedProps) throw new Error('The app has not rendered its WebView');
    return mountedProps;
  }

  function post(message: PageMessage): void {
    getProps().onMessage(JSON.stringify(message));
  }

  async function answerRequest({
    id,
    method,
    params,
  }: MessageOfType<'request'>): Promise<void> {
    const handler = handlers[method as BridgeMethod];
    if (!handler) return;
    const validParams =
      BRIDGE_METHODS[method as BridgeMethod].params.parse(params);
    // The real page never answers within the app's postMessage call.
    await Promise.resolve();
    try {
      post({
        type: 'response',
        id,
        result: await handler(validParams as never),
      });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      post({
        type: 'requestFailed',
        id,
        code: error.code,
        message: error.message,
      });
    }
  }

  function receiveMessage(json: string): void {
    const message = appMessageSchema.parse(JSON.parse(json));
    messages.push(message);
    if (message.type === 'request') void answerRequest(message);
  }

  function WebView(props: MapWebViewProps): null {
    useImperativeHandle(props.ref, () => ({ postMessage: receiveMessage }), []);
    useEffect(() => {
      mountedProps = props;
    });
    useEffect(() => {
      loadedUrls.push(props.url);
    }, [props.url]);
    return null;
  }

  function getMessages<Type>(type: Type): MessageOfType<Type>[] {
    return messages.filter(
      (message): message is MessageOfType<Type> => message.type === type
    );
  }

  return {
    WebView,
    messages,
    loadedUrls,
    getLatest: type => getMessages(type).at(-1),
    getRequests: method =>
      getMessages('request' as const)
        .filter(request => request.method === method)
        .map(request => request.params as BridgeParams<typeof method>),
    handle(method, handler) {
      Object.assign(handlers, { [method]: handler });
    },
    send: message => act(async () => post(message)),
    finishLoading: () =>
      act(async () => {
        post({ type: 'pageReady' });
        post({ type: 'corridorChanged', status: null });
        post({
          type: 'viewportChanged',
          viewport: {
            center: [-110.97, 32.22],
            bbox: [-110.99, 32.19, -110.95, 32.25],
            zoom: 14,
          },
          isUserGesture: false,
        });
      }),
    failLoading: () => act(async () => getProps().onLoadError()),
    killRenderer: () => act(async () => getProps().onRendererGone()),
  };
}
