import { afterEach, expect, test, vi } from 'vitest';
import { currentDate, overtimeNotice } from './business';
import { addDays, daysBetween, formatDate, formatHours, formatMinutes, fromMinutes, lengthInMinutes } from './time';

afterEach(vi.unstubAllEnvs);

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
  'dates read the same in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatDate('2027-06-12', 'long')).toBe('Saturday, June 12, 2027');
    const year = Array.from({ length: 366 }, (_, days) => addDays('2027-01-01', days));
    expect(year).toEqual(year.map((_, days) => new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10)));
    expect(year.map((date) => daysBetween('2027-01-01', date))).toEqual([...year.keys()]);
  },
);

test('an end before the start crosses midnight', () => {
  const hours = { startTime: '18:00', endTime: '00:30' };
  expect([lengthInMinutes(hours), formatHours(hours)]).toEqual([390, '6:00 PM – 12:30 AM']);
  expect(overtimeNotice(hours, 6)).toBe('This event runs 30 min longer than the 6 hours included.');
  expect(overtimeNotice(hours, 6.5)).toBeNull();
});

test('minutes wrap around midnight and read as hours', () => {
  expect([-5, 0, 1445].map(fromMinutes)).toEqual(['23:55', '00:00', '00:05']);
  expect([5, 120, 92].map(formatMinutes)).toEqual(['5 min', '2 h', '1 h 32 min']);
});

test("the business's date moves on while the phone is offline", () => {
  const lastHeard = { today: '2027-06-12', todayEndsAt: '2027-06-13T04:00:00Z' };
  const instants = ['2027-06-13T03:59Z', '2027-06-13T04:00Z', '2027-06-15T12:00Z'];
  expect(instants.map((now) => currentDate(lastHeard, new Date(now)))).toEqual([
    '2027-06-12',
    '2027-06-13',
    '2027-06-15',
  ]);
});
