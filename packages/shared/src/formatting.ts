// Distances, durations and times in US conventions.
import type { Coordinates } from './geometry';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const COORDINATE_DECIMALS = 5;

export interface DistanceParts {
  value: string;
  unit: 'ft' | 'mi';
}

/** Feet below 1,000 ft, tenths of a mile below 100 mi, then whole miles. */
export function formatDistanceParts(distanceM: number): DistanceParts {
  const exactFeet = Math.max(0, distanceM) / METERS_PER_FOOT;
  const incrementFt = exactFeet < 100 ? 10 : 50;
  const feet = Math.round(exactFeet / incrementFt) * incrementFt;
  if (feet < 1000) return { value: String(feet), unit: 'ft' };

  const miles = distanceM / METERS_PER_MILE;
  const value =
    miles < 99.95
      ? miles.toFixed(1)
      : String(Math.round(miles)).replace(/\B(?=(\d{3})+$)/g, ',');
  return { value, unit: 'mi' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = formatDistanceParts(distanceM);
  return `${value} ${unit}`;
}

/** "18 min" or "2 hr 5 min", and never less than "1 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "9:59 AM", in the device's time zone. */
export function formatClockTime(timestampMs: number): string {
  const date = new Date(timestampMs);
  const minutes = String(date.getMinutes()).padStart(2, '0');
  return `${date.getHours() % 12 || 12}:${minutes} ${date.getHours() < 12 ? 'AM' : 'PM'}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

export function formatMegabytes(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / 1_000_000);
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}
