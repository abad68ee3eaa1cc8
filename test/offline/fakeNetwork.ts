// Replaces `fetch` and the timers with a scripted tile server and clock.
import { setImmediate } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { buildPaddedTile } from './tileFixtures';

export const FAKE_ORIGIN = 'https://server.test';

export type NetworkMode = 'up' | 'down' | 'hang' | 'captivePortal' | 'proxy502';

export function buildTileResponse(body: BodyInit) {
  return new Response(body, {
    headers: { 'Content-Type': 'application/vnd.mapbox-vector-tile' },
  });
}

export function buildHtmlResponse(status: number) {
  return new Response('<h1>Not the server</h1>', {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}

/** Rejects when `signal` aborts. An infinite delay never resolves. */
function waitForDelay(delayMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    if (delayMs < Infinity) setTimeout(resolve, delayMs);
  });
}

export function installFakeNetwork() {
  const network = {
    mode: 'up' as NetworkMode,
    latencyMs: 100,
    /** The keys of the requested tiles, in request order. */
    tileRequests: [] as string[],
    probeCount: 0,
    /** An undefined response hangs. */
    respondToTile: (_key: string): Response | undefined =>
      buildTileResponse(buildPaddedTile(1000)),
  };

  async function fetchFake(url: string, { signal }: { signal: AbortSignal }) {
    const key = /\/tiles\/(.+)\.pbf$/.exec(url)?.[1];
    if (key) network.tileRequests.push(key);
    else network.probeCount++;

    if (network.mode === 'down') throw new TypeError('Failed to fetch');
    const delayMs = network.mode === 'hang' ? Infinity : network.latencyMs;
    await waitForDelay(delayMs, signal);
    if (network.mode === 'captivePortal') return buildHtmlResponse(200);
    if (network.mode === 'proxy502') return buildHtmlResponse(502);
    if (!key) return Response.json({ status: 'ok', attribution: 'Test data' });
    return network.respondToTile(key) ?? waitForDelay(Infinity, signal);
  }

  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'Date'],
  });
  vi.stubGlobal('fetch', fetchFake);
  onTestFinished(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
  });
  return network;
}

/** Advances in small steps, so that promises settle between the timers. */
export async function advanceTime(durationMs: number) {
  const stepMs = 50;
  await setImmediate();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    vi.advanceTimersByTime(stepMs);
    await setImmediate();
  }
}
