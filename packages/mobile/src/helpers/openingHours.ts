// Open or closed now, and the week's hours, from an OSM `opening_hours` value.
// The library reads the local fields of a Date, so every Date in this file has
// the place's wall clock in those fields, whatever the phone's time zone.
import type { Place } from '@throughline/shared';
// Pinned to 3.14: 3.15 compiles about 500 Unicode regular expressions per value.
import OpeningHours, { type nominatim_object } from 'opening_hours';

type PlaceHours = Pick<Place, 'hours' | 'timeZone'>;

export interface OpeningStatus {
  isOpen: boolean;
  /** "Closes 9 PM", "Opens 8 AM Mon" or "24 hours". */
  detail?: string;
}

export interface WeeklyHoursRow {
  /** "Every day", "Mon–Fri" or "Sat". */
  days: string;
  /** "11 AM – 9 PM", "24 hours" or "Closed". */
  hours: string;
}

interface Interval {
  start: Date;
  end: Date;
  /** The value has a comment or an open end in place of a definite state. */
  isUncertain: boolean;
}

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const DAY_MS = 86_400_000;

/** `PH` throws without a country. Without a state it means federal holidays. */
const UNITED_STATES = { address: { country_code: 'us' } } as nominatim_object;

/** The library computes solar times in the phone's time zone. */
const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/i;
/** The library reads "9-5" and "9:00-5:00" as 9 AM to 5 AM. */
const TWELVE_HOUR_RANGE_PATTERN =
  /(^|[a-z,;]\s*)\d\d?(:\d\d)?\s*-\s*[1-9](:\d\d)?\s*($|[,;])/i;

const clockFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClock(timestampMs: number, timeZone: string): Date {
  const clockFormat =
    clockFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clockFormatsByTimeZone.set(timeZone, clockFormat);
  const [month, day, year, hour, minute] = clockFormat
    .format(timestampMs)
    .match(/\d+/g)!
    .map(Number);
  // Engines print midnight as hour 0 or as hour 24.
  return new Date(year!, month! - 1, day, hour! % 24, minute);
}

function getMidnight(date: Date, dayOffset: number): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset
  );
}

/** The open intervals from yesterday to 8 days ahead, or null if unknown. */
function evaluateHours(
  { hours, timeZone }: PlaceHours,
  nowMs: number
): { now: Date; intervals: Interval[] } | null {
  if (!hours || !timeZone) return null;
  if (SOLAR_TIME_PATTERN.test(hours) || TWELVE_HOUR_RANGE_PATTERN.test(hours)) {
    return null;
  }
  try {
    const now = getWallClock(nowMs, timeZone);
    const intervals = new OpeningHours(hours, UNITED_STATES)
      .getOpenIntervals(getMidnight(now, -1), getMidnight(now, 9))
      .map(([start, end, isUncertain]) => ({ start, end, isUncertain }));
    return { now, intervals };
  } catch {
    // The value does not parse, or the phone does not know the time zone.
    return null;
  }
}

function formatTime(date: Date): string {
  const minutes = String(date.getMinutes()).padStart(2, '0');
  const hour = date.getHours() % 12 || 12;
  const period = date.getHours() < 12 ? 'AM' : 'PM';
  return minutes === '00'
    ? `${hour} ${period}`
    : `${hour}:${minutes} ${period}`;
}

function describeClosing(now: Date, closing: Date): string {
  return closing.getTime() - now.getTime() >= DAY_MS
    ? '24 hours'
    : `Closes ${formatTime(closing)}`;
}

function describeOpening(now: Date, opening: Date): string {
  return opening < getMidnight(now, 1)
    ? `Opens ${formatTime(opening)}`
    : `Opens ${formatTime(opening)} ${WEEKDAY_NAMES[opening.getDay()]}`;
}

/** Null when the hours are absent, do not parse, or are uncertain at `nowMs`. */
export function getOpeningStatus(
  place: PlaceHours,
  nowMs: number
): OpeningStatus | null {
  const schedule = evaluateHours(place, nowMs);
  if (!schedule) return null;
  const { now, intervals } = schedule;

  const interval = intervals.find(({ end }) => end > now);
  if (interval && interval.start <= now) {
    if (interval.isUncertain) return null;
    const isOpenEnded = intervals.some(
      ({ start }) => start.getTime() === interval.end.getTime()
    );
    if (isOpenEnded) return { isOpen: true };
    return { isOpen: true, detail: describeClosing(now, interval.end) };
  }
  // A weekday name identifies a date only within the next week.
  if (
    !interval ||
    interval.isUncertain ||
    interval.start >= getMidnight(now, 8)
  ) {
    return { isOpen: false };
  }
  return { isOpen: false, detail: describeOpening(now, interval.start) };
}

/** An interval that ends after midnight is listed under the day it starts. */
function describeDay(intervals: Interval[], midnight: Date): string {
  const nextMidnight = getMidnight(midnight, 1);
  const ranges = intervals.flatMap(({ start, end }) => {
    if (end <= midnight || start >= nextMidnight) return [];
    if (start <= midnight && end >= nextMidnight) return ['24 hours'];
    const spansWholeDay = end.getTime() - start.getTime() >= DAY_MS;
    if (start < midnight && !spansWholeDay) return [];
    const shownStart = start < midnight ? midnight : start;
    const shownEnd = spansWholeDay && end > nextMidnight ? nextMidnight : end;
    return [`${formatTime(shownStart)} – ${formatTime(shownEnd)}`];
  });
  return ranges.join(', ') || 'Closed';
}

function describeWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAY_NAMES.length) return 'Every day';
  const names = weekdays.map(weekday => WEEKDAY_NAMES[weekday]);
  return names.length === 1 ? `${names[0]}` : `${names[0]}–${names.at(-1)}`;
}

/**
 * The seven days from today, ordered from Monday, with consecutive days of
 * equal hours in one row. Null when the hours are absent, do not parse, or are
 * uncertain at any time in those days.
 */
export function describeWeeklyHours(
  place: PlaceHours,
  nowMs: number
): WeeklyHoursRow[] | null {
  const schedule = evaluateHours(place, nowMs);
  if (!schedule) return null;
  const { now, intervals } = schedule;
  if (intervals.some(({ isUncertain }) => isUncertain)) return null;

  const rows: { weekdays: number[]; hours: string }[] = [];
  for (const weekday of MONDAY_FIRST_WEEKDAYS) {
    const dayOffset = (weekday - now.getDay() + 7) % 7;
    const hours = describeDay(intervals, getMidnight(now, dayOffset));
    const lastRow = rows.at(-1);
    if (lastRow?.hours === hours) lastRow.weekdays.push(weekday);
    else rows.push({ weekdays: [weekday], hours });
  }
  return rows.map(({ weekdays, hours }) => ({
    days: describeWeekdays(weekdays),
    hours,
  }));
}
