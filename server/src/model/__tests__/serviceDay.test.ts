import { describe, expect, it } from 'vitest';
import { readTestFeed } from '../../../test/gtfsFiles.js';
import {
  getServiceDayStart,
  isServiceActive,
  parseGtfsTime,
  parseServiceDay,
} from '../serviceDay.js';

describe('getServiceDayStart', () => {
  it.each([
    ['2027-03-28', '2027-03-28T06:00:00.000Z'],
    ['2027-10-31', '2027-10-31T07:00:00.000Z'],
  ])('puts 08:00:00 in Paris on %s at %s', (date, expectedInstant) => {
    const startSeconds = getServiceDayStart(
      parseServiceDay(date),
      'Europe/Paris',
    );

    expect(new Date((startSeconds + 8 * 3600) * 1000).toISOString()).toBe(
      expectedInstant,
    );
  });
});

describe('parseGtfsTime', () => {
  it.each([
    ['8:05:00', 29_100],
    ['25:35:00', 92_100],
    ['08:05', 29_100],
    ['08:65:00', null],
    ['8h05', null],
  ])('parses %s as %s', (text, expectedSeconds) => {
    expect(parseGtfsTime(text)).toBe(expectedSeconds);
  });
});

describe('parseServiceDay', () => {
  it.each(['20270230', '20271301', '01/03/2027', ''])('refuses "%s"', text => {
    expect(parseServiceDay(text)).toBeNull();
  });
});

describe('isServiceActive', () => {
  const weekdayCalendar = `
    service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    S,1,1,1,1,1,0,0,20270301,20270312`;
  const calendarDates = `
    service_id,date,exception_type
    S,20270302,2
    S,20270306,1`;

  it.each([
    ['start_date', '2027-03-01', true],
    ['a removed weekday', '2027-03-02', false],
    ['an added Saturday', '2027-03-06', true],
    ['a Sunday', '2027-03-07', false],
    ['end_date', '2027-03-12', true],
    ['a weekday after end_date', '2027-03-15', false],
  ])('on %s, %s, is %s', async (_, date, expected) => {
    const feed = await readTestFeed({
      'calendar.txt': weekdayCalendar,
      'calendar_dates.txt': calendarDates,
    });

    expect(isServiceActive(feed.services.get('S'), parseServiceDay(date))).toBe(
      expected,
    );
  });

  it('needs no calendar.txt', async () => {
    const feed = await readTestFeed({
      'calendar.txt': null,
      'calendar_dates.txt': calendarDates,
    });

    expect(
      isServiceActive(feed.trips[0].service, parseServiceDay('2027-03-06')),
    ).toBe(true);
  });
});
