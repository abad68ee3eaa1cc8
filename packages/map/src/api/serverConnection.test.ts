import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import { expect, test } from 'vitest';
import {
  advanceTime,
  FAKE_ORIGIN,
  installFakeNetwork,
} from '../../../../test/offline/fakeNetwork';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_PROBE_DELAY_MS,
} from './connectivityMonitor';
import { createServerConnection } from './serverConnection';

const FAILURE_MODES = ['down', 'hang', 'captivePortal', 'proxy502'];

function setUpConnection() {
  const network = installFakeNetwork();
  const connection = createServerConnection(FAKE_ORIGIN);
  const changes = [];
  connection.subscribe(isOnline => changes.push(isOnline));

  /** Resolves to the error code, or to "ok". */
  async function sendRequest(path = '/health') {
    const outcome = connection
      .sendRequest({ path, readResponse: response => response.json() })
      .then(
        () => 'ok',
        error => error.code
      );
    await advanceTime(REQUEST_TIMEOUT_MS);
    return outcome;
  }
  return { network, connection, changes, sendRequest };
}

test.each(FAILURE_MODES)('%s is offline within the timeout', async mode => {
  const { network, changes, sendRequest } = setUpConnection();
  network.mode = mode;
  expect(await sendRequest()).toBe('offline');
  expect(changes).toEqual([false]);
});

test.each(FAILURE_MODES)('the end of %s is detected by a probe', async mode => {
  const { network, changes, sendRequest } = setUpConnection();
  network.mode = mode;
  await sendRequest();
  await advanceTime(60_000);

  network.mode = 'up';
  await advanceTime(MAX_PROBE_DELAY_MS + network.latencyMs);
  expect(changes).toEqual([false, true]);

  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(changes).toEqual([false, true]);
});

test('probes back off to the maximum delay', async () => {
  const { network, sendRequest } = setUpConnection();
  network.mode = 'down';
  await sendRequest();
  network.probeCount = 0;
  await advanceTime(10 * MAX_PROBE_DELAY_MS);
  expect(network.probeCount).toBe(10);
});

test('a latency just below the timeout stays online', async () => {
  const { network, connection, changes, sendRequest } = setUpConnection();
  network.latencyMs = REQUEST_TIMEOUT_MS - 500;
  connection.setHeartbeatEnabled(true);
  expect(await sendRequest()).toBe('ok');
  await advanceTime(120_000);
  expect(changes).toEqual([]);
});

test('one hanging request is a timeout while the server answers others', async () => {
  const { network, changes, sendRequest } = setUpConnection();
  network.respondToTile = () => undefined;
  expect(await sendRequest('/tiles/0/0/0.pbf')).toBe('timeout');
  expect(changes).toEqual([]);
});

test('one invalid response does not end the online state', async () => {
  const { changes, sendRequest } = setUpConnection();
  expect(await sendRequest('/tiles/0/0/0.pbf')).toBe('offline');
  expect(changes).toEqual([]);
});

test('an unknown error code of a newer server is an internal error', async () => {
  const { network, sendRequest } = setUpConnection();
  network.respondToTile = () =>
    Response.json({ error: 'new_code', message: 'failed' }, { status: 409 });
  expect(await sendRequest('/tiles/0/0/0.pbf')).toBe('internal_error');
});

test.each(FAILURE_MODES)('the heartbeat detects %s', async mode => {
  const { network, connection, changes } = setUpConnection();
  connection.setHeartbeatEnabled(true);
  network.mode = mode;
  await advanceTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(changes).toEqual([false]);
});

test('an idle connection with no heartbeat sends nothing', async () => {
  const { network, connection } = setUpConnection();
  connection.setHeartbeatEnabled(true);
  connection.setHeartbeatEnabled(false);
  await advanceTime(60_000);
  expect(network.probeCount).toBe(0);
});
