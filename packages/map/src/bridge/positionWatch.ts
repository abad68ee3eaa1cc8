// Watches the browser's geolocation, and only while the app asks for it.
import type { PositionFix } from '@throughline/shared';

export type GeolocationSource = Pick<
  Geolocation,
  'watchPosition' | 'clearWatch'
>;

export interface PositionListener {
  onFix(fix: PositionFix): void;
  onFailure(reason: 'denied' | 'unavailable'): void;
}

export interface PositionWatch {
  setEnabled(isEnabled: boolean): void;
}

const PERMISSION_DENIED_CODE = 1;

/** Without a timeout, a receiver that finds no position reports nothing. */
const WATCH_OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: 1000,
  timeout: 15_000,
};

/** Receivers report an unknown speed or heading as null, NaN or -1. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toPositionFix({
  coords,
  timestamp,
}: GeolocationPosition): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    speedMps: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
  };
}

export function createPositionWatch(
  geolocation: GeolocationSource,
  listener: PositionListener
): PositionWatch {
  let watchId: number | null = null;

  function stopWatch(): void {
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  function handleError({ code }: GeolocationPositionError): void {
    const isDenied = code === PERMISSION_DENIED_CODE;
    if (isDenied) stopWatch();
    listener.onFailure(isDenied ? 'denied' : 'unavailable');
  }

  return {
    setEnabled(isEnabled) {
      if (!isEnabled) return stopWatch();
      watchId ??= geolocation.watchPosition(
        position => listener.onFix(toPositionFix(position)),
        handleError,
        WATCH_OPTIONS
      );
    },
  };
}
