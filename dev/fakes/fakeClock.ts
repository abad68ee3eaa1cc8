// The phone's clock. It follows the system clock, except during a simulated
// drive, when it advances only with the position fixes.
export interface FakeClock {
  getTimeMs(): number;
  setTimeMs(timeMs: number): void;
  advance(durationMs: number): void;
  /** A frozen clock changes only through `setTimeMs` and `advance`. */
  setFrozen(isFrozen: boolean): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let frozenSystemTimeMs: number | null = null;

  const getSystemTimeMs = (): number => frozenSystemTimeMs ?? Date.now();
  const getTimeMs = (): number => getSystemTimeMs() + offsetMs;
  const setTimeMs = (timeMs: number): void => {
    offsetMs = timeMs - getSystemTimeMs();
  };

  return {
    getTimeMs,
    setTimeMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setFrozen(isFrozen) {
      const timeMs = getTimeMs();
      frozenSystemTimeMs = isFrozen ? Date.now() : null;
      setTimeMs(timeMs);
    },
  };
}
