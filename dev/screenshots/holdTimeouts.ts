// Keeps toasts and pending requests on screen while a state is being captured.
import type { Page } from 'playwright-core';

declare global {
  interface Window {
    areTimeoutsHeld?: boolean;
  }
}

/** Runs in each frame. A long timeout that expires while held starts again. */
function makeTimeoutsHoldable(): void {
  const MIN_HELD_DELAY_MS = 2000;
  const setNativeTimeout = window.setTimeout.bind(window);

  function setHoldableTimeout(
    callback: (...parameters: unknown[]) => void,
    delayMs = 0,
    ...parameters: unknown[]
  ): number {
    if (delayMs < MIN_HELD_DELAY_MS) {
      return setNativeTimeout(callback, delayMs, ...parameters);
    }
    // clearTimeout also cancels an interval.
    const timerId = window.setInterval(() => {
      if (window.top?.areTimeoutsHeld) return;
      clearInterval(timerId);
      callback(...parameters);
    }, delayMs);
    return timerId;
  }
  Object.assign(window, { setTimeout: setHoldableTimeout });
}

export const HOLDABLE_TIMEOUTS_SCRIPT = `(${makeTimeoutsHoldable})()`;

export function setTimeoutsHeld(page: Page, isHeld: boolean): Promise<void> {
  return page.evaluate(isHeld => {
    window.areTimeoutsHeld = isHeld;
  }, isHeld);
}
