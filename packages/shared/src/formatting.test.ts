import { expect, it } from 'vitest';
import {
  formatClockTime,
  formatDistance,
  formatDuration,
  formatMegabytes,
} from './formatting';

it.each([
  [0, '0 ft'],
  [12, '40 ft'],
  [150, '500 ft'],
  [296, '950 ft'],
  [300, '0.2 mi'],
  [18_830, '11.7 mi'],
  [160_900, '100 mi'],
  [4_524_000, '2,811 mi'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [0, '1 min'],
  [1080, '18 min'],
  [3590, '1 hr'],
  [7500, '2 hr 5 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [0, '12:05 AM'],
  [9, '9:05 AM'],
  [12, '12:05 PM'],
  [23, '11:05 PM'],
])('formats hour %d as %s', (hour, expected) => {
  expect(formatClockTime(new Date(2027, 0, 11, hour, 5).getTime())).toBe(
    expected
  );
});

it.each([
  [900, '0.1 MB'],
  [2_440_000, '2.4 MB'],
  [41_600_000, '42 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatMegabytes(byteCount)).toBe(expected);
});
