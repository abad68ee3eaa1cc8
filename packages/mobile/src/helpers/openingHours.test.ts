import { describe, expect, it } from '@jest/globals';
import { describeWeeklyHours, getOpeningStatus } from './openingHours';

/** 2026-02-02 is a Monday. Phoenix is at UTC-7 all year. */
function getPhoenixTimeMs(date: string, time: string) {
  return Date.parse(`2026-${date}T${time}:00-07:00`);
}

function buildPlace(hours?: string) {
  return { hours, timeZone: 'America/Phoenix' };
}

const MONDAY_NOON_MS = getPhoenixTimeMs('02-02', '12:00');

describe('getOpeningStatus', () => {
  it.each([
    ['Mo-Su 11:00-21:00', '02-02', '12:00', 'Closes 9 PM'],
    ['Mo-Su 11:00-21:30', '02-02', '11:00', 'Closes 9:30 PM'],
    ['Mo-Su 06:00-24:00', '02-02', '23:59', 'Closes 12 AM'],
    ['Fr-Sa 18:00-02:00', '02-08', '01:00', 'Closes 2 AM'],
    ['Mo-Fr 7:30-18:00', '02-02', '08:00', 'Closes 6 PM'],
    ['Mo-Fr 9am-5pm', '02-02', '16:00', 'Closes 5 PM'],
    ['24/7', '02-02', '00:10', '24 hours'],
    ['11:00-22:00+', '02-02', '12:00', undefined],
  ])('reports %s as open on %s at %s', (hours, date, time, detail) => {
    expect(
      getOpeningStatus(buildPlace(hours), getPhoenixTimeMs(date, time))
    ).toEqual({ isOpen: true, detail });
  });

  it.each([
    ['Mo-Su 11:00-21:00', '02-02', '09:00', 'Opens 11 AM'],
    ['Mo-Su 11:00-21:00', '02-02', '21:00', 'Opens 11 AM Tue'],
    ['Mo-Fr 11:00-14:00,17:00-22:00', '02-02', '15:00', 'Opens 5 PM'],
    ['Mo-Sa 08:00-20:00; Su,PH off', '02-08', '12:00', 'Opens 8 AM Mon'],
    ['Mo-Sa 08:00-20:00; Su,PH off', '12-25', '12:00', 'Opens 8 AM Sat'],
    ['Jun-Aug 09:00-17:00', '02-02', '12:00', undefined],
    ['Fr 08:00-16:00 "once a month"', '02-02', '12:00', undefined],
    ['closed', '02-02', '12:00', undefined],
  ])('reports %s as closed on %s at %s', (hours, date, time, detail) => {
    expect(
      getOpeningStatus(buildPlace(hours), getPhoenixTimeMs(date, time))
    ).toEqual({ isOpen: false, detail });
  });

  it.each([
    ['America/New_York', false],
    ['America/Los_Angeles', true],
  ])('evaluates 3 PM Pacific time in %s', (timeZone, isOpen) => {
    const nowMs = Date.parse('2026-07-01T15:00:00-07:00');
    expect(
      getOpeningStatus({ hours: 'Mo-Su 09:00-17:00', timeZone }, nowMs)
    ).toMatchObject({ isOpen });
  });

  it.each([
    undefined,
    'call ahead',
    '"by appointment"',
    'sunrise-sunset',
    'Mo-Fr 9-5',
    'Mo-Fr 9:00-5:00; Sa off',
  ])('makes no claim for %s', hours => {
    expect(getOpeningStatus(buildPlace(hours), MONDAY_NOON_MS)).toBeNull();
  });

  it.each([undefined, 'Mars/Olympus'])(
    'makes no claim for time zone %s',
    timeZone => {
      expect(
        getOpeningStatus({ hours: '09:00-17:00', timeZone }, MONDAY_NOON_MS)
      ).toBeNull();
    }
  );
});

describe('describeWeeklyHours', () => {
  it.each([
    ['11:00-21:00', [['Every day', '11 AM – 9 PM']]],
    ['24/7', [['Every day', '24 hours']]],
    [
      'Mo-Fr 11:00-14:00,17:00-22:30; Sa 12:00-24:00',
      [
        ['Mon–Fri', '11 AM – 2 PM, 5 PM – 10:30 PM'],
        ['Sat', '12 PM – 12 AM'],
        ['Sun', 'Closed'],
      ],
    ],
    [
      'Fr-Su 18:00-02:00',
      [
        ['Mon–Thu', 'Closed'],
        ['Fri–Sun', '6 PM – 2 AM'],
      ],
    ],
    [
      'Mo 06:00-24:00; Tu-Fr 00:00-24:00; Sa 00:00-22:00',
      [
        ['Mon', '6 AM – 12 AM'],
        ['Tue–Fri', '24 hours'],
        ['Sat', '12 AM – 10 PM'],
        ['Sun', 'Closed'],
      ],
    ],
  ])('groups the days of %s', (value, expectedRows) => {
    const rows = describeWeeklyHours(buildPlace(value), MONDAY_NOON_MS);
    expect(rows?.map(({ days, hours }) => [days, hours])).toEqual(expectedRows);
  });

  it('shows a holiday in the coming week', () => {
    expect(
      describeWeeklyHours(
        buildPlace('09:00-17:00; PH off'),
        getPhoenixTimeMs('12-22', '12:00')
      )
    ).toContainEqual({ days: 'Fri', hours: 'Closed' });
  });

  it.each([undefined, 'call ahead', 'Mo-Fr 17:00+'])(
    'returns null for %s',
    hours => {
      expect(describeWeeklyHours(buildPlace(hours), MONDAY_NOON_MS)).toBeNull();
    }
  );
});
