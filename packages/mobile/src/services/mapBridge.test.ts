import { afterEach, describe, expect, it, jest } from '@jest/globals';
import type {
  AppMessage,
  PageMessage,
  StateCommand,
} from '@throughline/shared';
import { MapBridge } from './mapBridge';

const GAS_FILTER: StateCommand = { type: 'setCategoryFilter', category: 'gas' };
const RETAIL_FILTER: StateCommand = {
  type: 'setCategoryFilter',
  category: 'retail',
};

function createBridge({ isPageReady = true } = {}) {
  const sentMessages: AppMessage[] = [];
  const bridge = new MapBridge(json => sentMessages.push(JSON.parse(json)));
  const receiveMessage = (message: PageMessage) =>
    bridge.receive(JSON.stringify(message));
  const takeMessages = async () => {
    await Promise.resolve();
    return sentMessages.splice(0);
  };
  if (isPageReady) receiveMessage({ type: 'pageReady' });
  sentMessages.length = 0;
  return { bridge, receiveMessage, takeMessages };
}

afterEach(() => {
  jest.useRealTimers();
});

describe('commands', () => {
  it('queues an action until the page is ready', async () => {
    const { bridge, receiveMessage, takeMessages } = createBridge({
      isPageReady: false,
    });
    bridge.send({ type: 'showPoint', point: [-100, 38] });
    expect(await takeMessages()).toEqual([]);

    receiveMessage({ type: 'pageReady' });
    expect((await takeMessages()).at(-1)).toEqual({
      type: 'showPoint',
      point: [-100, 38],
    });
  });

  it('restores the earlier command when the later one is released', async () => {
    const { bridge, takeMessages } = createBridge();
    bridge.hold(GAS_FILTER);
    const release = bridge.hold(RETAIL_FILTER);
    await takeMessages();

    release();
    expect(await takeMessages()).toEqual([GAS_FILTER]);
  });

  it('sends one message for a release that is followed by a hold', async () => {
    const { bridge, takeMessages } = createBridge();
    const release = bridge.hold(GAS_FILTER);
    await takeMessages();

    release();
    bridge.hold(RETAIL_FILTER);
    expect(await takeMessages()).toEqual([RETAIL_FILTER]);
  });

  it('resends held commands to a reloaded page', async () => {
    const { bridge, receiveMessage, takeMessages } = createBridge();
    bridge.hold(GAS_FILTER);
    await takeMessages();

    bridge.disconnect();
    receiveMessage({ type: 'pageReady' });
    expect(await takeMessages()).toContainEqual(GAS_FILTER);
  });
});

describe('requests', () => {
  const params = { point: [-100, 38] as [number, number] };

  it('matches responses to requests by id', async () => {
    const { bridge, receiveMessage } = createBridge();
    const responses = Promise.all([
      bridge.request('findStreet', params),
      bridge.request('findStreet', params),
    ]);
    receiveMessage({ type: 'response', id: 2, result: { street: 'Second' } });
    receiveMessage({ type: 'response', id: 1, result: { street: 'First' } });

    expect(await responses).toEqual([
      { street: 'First' },
      { street: 'Second' },
    ]);
  });

  it('times out after 10 seconds', async () => {
    jest.useFakeTimers();
    const response = createBridge().bridge.request('findStreet', params);
    jest.advanceTimersByTime(10_000);

    await expect(response).rejects.toMatchObject({ code: 'timeout' });
  });

  it('tells the page when a request is cancelled', async () => {
    const { bridge, takeMessages } = createBridge();
    const controller = new AbortController();
    const response = bridge.request('findStreet', params, controller.signal);
    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
    expect(await takeMessages()).toContainEqual({
      type: 'cancelRequest',
      id: 1,
    });
  });

  it('rejects a result that does not match its schema', async () => {
    const { bridge, receiveMessage } = createBridge();
    const response = bridge.request('findStreet', params);
    receiveMessage({ type: 'response', id: 1, result: { street: 7 } });

    await expect(response).rejects.toMatchObject({ code: 'internal_error' });
  });

  it('fails the requests in flight when the page unloads', async () => {
    const { bridge } = createBridge();
    const response = bridge.request('findStreet', params);
    bridge.disconnect();

    await expect(response).rejects.toMatchObject({ code: 'offline' });
  });
});

it.each(['{"type":"addedInALaterRelease"}', '{"type":', 'null'])(
  'ignores the message %s',
  json => {
    expect(() => createBridge().bridge.receive(json)).not.toThrow();
  }
);
