import { expect, it, vi } from 'vitest';
import { createPositionWatch } from './positionWatch';

function createFixture() {
  const geolocation = { watchPosition: vi.fn(() => 0), clearWatch: vi.fn() };
  const listener = { onFix: vi.fn(), onFailure: vi.fn() };
  return {
    geolocation,
    listener,
    watch: createPositionWatch(geolocation, listener),
    sendPosition: position =>
      geolocation.watchPosition.mock.lastCall[0](position),
    sendError: code => geolocation.watchPosition.mock.lastCall[1]({ code }),
  };
}

it('does not use the geolocation until it is enabled', () => {
  const { geolocation, watch } = createFixture();
  watch.setEnabled(false);
  expect(geolocation.watchPosition).not.toHaveBeenCalled();
});

it('starts one watch however often it is enabled', () => {
  const { geolocation, watch } = createFixture();
  watch.setEnabled(true);
  watch.setEnabled(true);
  expect(geolocation.watchPosition).toHaveBeenCalledOnce();
});

it('clears the watch when it is disabled', () => {
  const { geolocation, watch } = createFixture();
  watch.setEnabled(true);
  watch.setEnabled(false);
  expect(geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it('reports an unknown speed and heading as null', () => {
  const { listener, watch, sendPosition } = createFixture();
  watch.setEnabled(true);
  sendPosition({
    timestamp: 5,
    coords: {
      latitude: 32,
      longitude: -110,
      accuracy: 8,
      speed: -1,
      heading: NaN,
    },
  });
  expect(listener.onFix).toHaveBeenCalledWith({
    lat: 32,
    lon: -110,
    timestampMs: 5,
    accuracyM: 8,
    speedMps: null,
    headingDeg: null,
  });
});

it('asks again when it is enabled after a denial', () => {
  const { geolocation, listener, watch, sendError } = createFixture();
  watch.setEnabled(true);
  sendError(1);
  watch.setEnabled(true);
  expect(listener.onFailure).toHaveBeenCalledWith('denied');
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

it('keeps watching while the position is unavailable', () => {
  const { geolocation, listener, watch, sendError } = createFixture();
  watch.setEnabled(true);
  sendError(3);
  expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
  expect(geolocation.clearWatch).not.toHaveBeenCalled();
});
