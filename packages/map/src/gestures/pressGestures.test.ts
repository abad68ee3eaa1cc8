import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DOUBLE_TAP_MS, LONG_PRESS_MS, watchPresses } from './pressGestures';

let target;
let gestures;

function dispatchPointer(type, overrides = {}) {
  const fields = { clientX: 10, clientY: 20, button: 0, isPrimary: true };
  target.dispatchEvent(
    Object.assign(new Event(`pointer${type}`), fields, overrides)
  );
}

function finishGestures() {
  vi.runAllTimers();
  return gestures;
}

beforeEach(() => {
  vi.useFakeTimers();
  target = new EventTarget();
  gestures = [];
  watchPresses(target, {
    onTap: point => gestures.push({ tap: point }),
    onLongPress: point => gestures.push({ longPress: point }),
  });
});

afterEach(() => vi.useRealTimers());

it('reports a tap', () => {
  dispatchPointer('down');
  dispatchPointer('up');
  expect(finishGestures()).toEqual([{ tap: [10, 20] }]);
});

it('reports a long press of an unsteady finger, and no tap after it', () => {
  dispatchPointer('down');
  dispatchPointer('move', { clientX: 16 });
  vi.advanceTimersByTime(LONG_PRESS_MS);
  dispatchPointer('up');
  expect(finishGestures()).toEqual([{ longPress: [10, 20] }]);
});

it('reports nothing for a drag', () => {
  dispatchPointer('down');
  dispatchPointer('move', { clientX: 40 });
  expect(finishGestures()).toEqual([]);
});

it('reports nothing for a pinch', () => {
  dispatchPointer('down');
  dispatchPointer('down', { isPrimary: false });
  expect(finishGestures()).toEqual([]);
});

it('reports nothing for a double tap', () => {
  dispatchPointer('down');
  dispatchPointer('up');
  vi.advanceTimersByTime(DOUBLE_TAP_MS - 1);
  dispatchPointer('down');
  dispatchPointer('up');
  expect(finishGestures()).toEqual([]);
});

it('reports nothing for a cancelled pointer', () => {
  dispatchPointer('down');
  dispatchPointer('cancel');
  expect(finishGestures()).toEqual([]);
});
