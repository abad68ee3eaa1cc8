// Opens the production map page alone, with the test in the app's role.
import {
  pageMessageSchema,
  RequestError,
  type AppMessage,
  type BridgeMethod,
  type BridgeParams,
  type BridgeResult,
  type PageMessage,
  type RequestErrorCode,
} from '@throughline/shared';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { SCREEN_MODELS } from '../../dev/preview/phone/screenModels';
import {
  BROWSER_TIMEOUT_MS,
  openMonitoredPage,
  type MonitoredPage,
} from './browser';
import { MapProbe } from './mapProbe';
import type { TestServer } from './testServer';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

export interface MapPageOptions extends BrowserContextOptions {
  path?: string;
  /** False opens the page as a link recipient's browser does. */
  hasHost?: boolean;
}

const POLL_INTERVAL_MS = 20;

export class MapPageDriver {
  readonly page: Page;
  readonly map: MapProbe;
  /** Rejects if the page threw an uncaught error. */
  readonly close: () => Promise<void>;
  /** Everything that the page posted, in order. */
  readonly messages: PageMessage[] = [];
  private requestCount = 0;

  constructor({ page, close }: MonitoredPage) {
    this.page = page;
    this.close = close;
    this.map = new MapProbe(async () => page.mainFrame());
  }

  send(message: AppMessage): Promise<void> {
    return this.page.evaluate(data => {
      window.dispatchEvent(new MessageEvent('message', { data }));
    }, JSON.stringify(message));
  }

  /** Rejects with a `RequestError` if the page reports a failure. */
  async request<Method extends BridgeMethod>(
    method: Method,
    params: BridgeParams<Method>
  ): Promise<BridgeResult<Method>> {
    const id = ++this.requestCount;
    await this.send({ type: 'request', id, method, params });
    const answer = (await this.waitUntilPosted(
      message => 'id' in message && message.id === id,
      `an answer to ${method}`
    )) as MessageOfType<'response' | 'requestFailed'>;
    if (answer.type === 'response') {
      return answer.result as BridgeResult<Method>;
    }
    throw new RequestError(answer.code as RequestErrorCode, answer.message);
  }

  /** Resolves with the latest match, which may precede the call. */
  async waitForMessage<Type extends PageMessage['type']>(
    type: Type,
    isMatch: (message: MessageOfType<Type>) => boolean = () => true
  ): Promise<MessageOfType<Type>> {
    return (await this.waitUntilPosted(
      message =>
        message.type === type && isMatch(message as MessageOfType<Type>),
      `a matching ${type} message`
    )) as MessageOfType<Type>;
  }

  /** Forgets the messages so far, and waits for the new page's `pageReady`. */
  async reload(): Promise<void> {
    this.messages.length = 0;
    await this.page.reload();
    await this.waitForMessage('pageReady');
  }

  private async waitUntilPosted(
    isMatch: (message: PageMessage) => boolean,
    description: string
  ): Promise<PageMessage> {
    const deadlineMs = Date.now() + BROWSER_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const message = this.messages.findLast(isMatch);
      if (message) return message;
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(
      `The page did not post ${description} within ${BROWSER_TIMEOUT_MS} ms`
    );
  }
}

/** With a host, resolves when the page accepts messages. */
export async function openMapPage(
  browser: Browser,
  server: Pick<TestServer, 'url'>,
  { path = '/', hasHost = true, ...contextOptions }: MapPageOptions = {}
): Promise<MapPageDriver> {
  const { width, height } = SCREEN_MODELS.regular;
  const driver = new MapPageDriver(
    await openMonitoredPage(browser, {
      viewport: { width, height },
      deviceScaleFactor: 0.5,
      ...contextOptions,
    })
  );
  if (hasHost) {
    await driver.page.exposeFunction('postToTest', (json: string) => {
      driver.messages.push(pageMessageSchema.parse(JSON.parse(json)));
    });
    await driver.page.addInitScript(
      'window.ReactNativeWebView = { postMessage: json => void postToTest(json) }'
    );
  }
  await driver.page.goto(server.url + path);
  if (hasHost) await driver.waitForMessage('pageReady');
  return driver;
}
