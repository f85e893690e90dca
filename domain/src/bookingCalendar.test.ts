import { expect, test } from 'vitest';
import { markDays, monthAround } from './bookingCalendar';

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['2028-02-15', '2028-02-01', '2028-02-29'],
  ['2027-12-31', '2027-12-01', '2027-12-31'],
])('the month around %s', (date, from, to) => {
  expect(monthAround(date)).toEqual({ from, to });
});

test('only what takes a date marks it', () => {
  const events = [
    { date: '2027-06-05', status: 'confirmed', holdsDate: true },
    { date: '2027-06-05', status: 'completed', holdsDate: true },
    { date: '2027-06-12', status: 'requested', holdsDate: true },
    { date: '2027-06-13', status: 'requested', holdsDate: false },
    { date: '2027-06-26', status: 'draft', holdsDate: false },
  ];
  const unavailable = ['2027-06-05', '2027-06-12', '2027-06-19', '2027-06-26'];
  expect(markDays({ events, blocked: ['2027-06-12', '2027-06-19'], unavailable })).toEqual({
    '2027-06-05': ['booked'],
    '2027-06-12': ['held', 'blocked'],
    '2027-06-19': ['blocked'],
    '2027-06-26': ['held'],
  });
});
