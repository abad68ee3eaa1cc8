// Decides whether the server is reachable, from the results of requests.
// `navigator.onLine` is not used: it is always true in an Android WebView that
// lacks ACCESS_NETWORK_STATE, and it cannot detect a hanging connection.

export const HEARTBEAT_INTERVAL_MS = 10_000;
const MIN_PROBE_DELAY_MS = 500;
export const MAX_PROBE_DELAY_MS = 4000;

export interface Connectivity {
  /** True until a request result shows otherwise. */
  isOnline(): boolean;
  /** `listener` is called on each change. */
  subscribe(listener: (isOnline: boolean) => void): void;
  /** Probes an idle connection, so that its loss is detected with no traffic. */
  setHeartbeatEnabled(isEnabled: boolean): void;
  /** Stops all timers. */
  close(): void;
}

export interface ConnectivityMonitor extends Connectivity {
  /** Changes with each `recordResponse` call. */
  getResponseCount(): number;
  recordResponse(): void;
  /** Goes offline, unless the server answered since `responseCount` was read. */
  recordNoResponseSince(responseCount: number): void;
  /** Probes after a failed or stalled request, which alone proves nothing. */
  verify(): void;
}

/** `sendProbe` rejects if the server does not answer. */
export function createConnectivityMonitor(
  sendProbe: () => Promise<unknown>
): ConnectivityMonitor {
  const listeners: ((isOnline: boolean) => void)[] = [];
  let isOnline = true;
  let isHeartbeatEnabled = false;
  let isVerifying = false;
  let isClosed = false;
  let responseCount = 0;
  let probeDelayMs = MIN_PROBE_DELAY_MS;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(nextIsOnline: boolean): void {
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    probeDelayMs = MIN_PROBE_DELAY_MS;
    scheduleProbe();
    for (const listener of listeners) listener(isOnline);
  }

  function recordResponse(): void {
    responseCount++;
    setOnline(true);
    scheduleProbe();
  }

  function recordNoResponseSince(earlierResponseCount: number): void {
    if (responseCount === earlierResponseCount) setOnline(false);
  }

  async function probeServer(): Promise<void> {
    const earlierResponseCount = responseCount;
    await sendProbe().then(recordResponse, () =>
      recordNoResponseSince(earlierResponseCount)
    );
  }

  /** Probes overlap, so that a hanging one does not delay the reconnection. */
  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    if (isClosed || (isOnline && !isHeartbeatEnabled)) return;
    probeTimer = setTimeout(
      () => {
        void probeServer();
        probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
        scheduleProbe();
      },
      isOnline ? HEARTBEAT_INTERVAL_MS : probeDelayMs
    );
  }

  return {
    isOnline: () => isOnline,
    getResponseCount: () => responseCount,
    recordResponse,
    recordNoResponseSince,
    subscribe(listener) {
      listeners.push(listener);
    },
    verify() {
      if (isVerifying || !isOnline || isClosed) return;
      isVerifying = true;
      void probeServer().finally(() => {
        isVerifying = false;
      });
    },
    setHeartbeatEnabled(isEnabled) {
      if (isEnabled === isHeartbeatEnabled) return;
      isHeartbeatEnabled = isEnabled;
      scheduleProbe();
    },
    close() {
      isClosed = true;
      clearTimeout(probeTimer);
    },
  };
}
