// Recognizes taps and long presses from pointer events. iOS sends no
// `contextmenu` event, and a mouse has no long press of its own.
import type { Vector } from '../camera/pose';

export interface PressListener {
  onTap(pointPx: Vector): void;
  onLongPress(pointPx: Vector): void;
}

export const LONG_PRESS_MS = 500;
/** A tap is reported once it can no longer start a double tap, which zooms. */
export const DOUBLE_TAP_MS = 250;
const MAX_TRAVEL_PX = 10;

export function watchPresses(
  target: EventTarget,
  listener: PressListener
): void {
  /** Where the pointer went down, while it can still be a tap or a long press. */
  let pressPointPx: Vector | null = null;
  let isTapPending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelPress(): void {
    clearTimeout(timer);
    pressPointPx = null;
    isTapPending = false;
  }

  function handlePointerDown(event: PointerEvent): void {
    const isSecondTap = isTapPending;
    cancelPress();
    if (isSecondTap || !event.isPrimary || event.button !== 0) return;
    const pointPx: Vector = [event.clientX, event.clientY];
    pressPointPx = pointPx;
    timer = setTimeout(() => {
      cancelPress();
      listener.onLongPress(pointPx);
    }, LONG_PRESS_MS);
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    if (!pressPointPx) return;
    const [x, y] = pressPointPx;
    if (Math.hypot(clientX - x, clientY - y) > MAX_TRAVEL_PX) cancelPress();
  }

  function handlePointerUp(): void {
    const pointPx = pressPointPx;
    if (!pointPx) return;
    cancelPress();
    isTapPending = true;
    timer = setTimeout(() => {
      isTapPending = false;
      listener.onTap(pointPx);
    }, DOUBLE_TAP_MS);
  }

  const handlers = {
    pointerdown: handlePointerDown,
    pointermove: handlePointerMove,
    pointerup: handlePointerUp,
    pointercancel: cancelPress,
  };
  for (const [type, handler] of Object.entries(handlers)) {
    target.addEventListener(type, event => handler(event as PointerEvent));
  }
  // Android cancels the pointer when it opens its context menu.
  target.addEventListener('contextmenu', event => event.preventDefault());
}
