// The browser's geolocation, reporting the fixes that it is given.
import type { PositionFix } from '@throughline/shared';

const PERMISSION_DENIED = 1;

interface Watch {
  onPosition: PositionCallback;
  onError?: PositionErrorCallback | null;
}

export interface FakeGeolocation extends Pick<
  Geolocation,
  'watchPosition' | 'clearWatch'
> {
  reportFix(fix: PositionFix): void;
  /** A denial also ends the current watches. */
  setDenied(isDenied: boolean): void;
  /** Ends the watches of a page that no longer exists. */
  clearAllWatches(): void;
  /** How many watches were ever started. The first prompts for permission. */
  getRequestCount(): number;
}

export function createFakeGeolocation(): FakeGeolocation {
  const watches = new Map<number, Watch>();
  let requestCount = 0;
  let isDenied = false;
  let latestFix: PositionFix | null = null;

  function notifyWatch(watchId: number): void {
    const watch = watches.get(watchId);
    if (isDenied) {
      watches.delete(watchId);
      watch?.onError?.(createDenialError());
    } else if (latestFix) {
      watch?.onPosition(toGeolocationPosition(latestFix));
    }
  }

  return {
    watchPosition(onPosition, onError) {
      const watchId = ++requestCount;
      watches.set(watchId, { onPosition, onError });
      setTimeout(() => notifyWatch(watchId));
      return watchId;
    },
    clearWatch(watchId) {
      watches.delete(watchId);
    },
    reportFix(fix) {
      latestFix = fix;
      [...watches.keys()].forEach(notifyWatch);
    },
    setDenied(value) {
      isDenied = value;
      if (isDenied) [...watches.keys()].forEach(notifyWatch);
    },
    clearAllWatches: () => watches.clear(),
    getRequestCount: () => requestCount,
  };
}

function toGeolocationPosition(fix: PositionFix): GeolocationPosition {
  const coordinates = {
    latitude: fix.lat,
    longitude: fix.lon,
    accuracy: fix.accuracyM,
    speed: fix.speedMps,
    heading: fix.headingDeg,
    altitude: null,
    altitudeAccuracy: null,
  };
  return {
    timestamp: fix.timestampMs,
    coords: { ...coordinates, toJSON: () => coordinates },
    toJSON: () => ({ timestamp: fix.timestampMs, coords: coordinates }),
  };
}

function createDenialError(): GeolocationPositionError {
  return {
    code: PERMISSION_DENIED,
    message: 'User denied Geolocation',
    PERMISSION_DENIED,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };
}
