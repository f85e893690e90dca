import { expect, test } from 'vitest';
import {
  bookmarkAt,
  currentPlace,
  describeShift,
  describeWait,
  FRESH_SHOW,
  liveClock,
  shiftedTime,
  venueClock,
} from './show';

const TIMES = { entrance: '18:30', dance: '19:00', parents: '19:00', toasts: '19:30', last: '00:20' };
const night = {
  date: '2027-06-12',
  startTime: '18:00',
  endTime: '00:30',
  startsAt: '2027-06-12T22:00:00Z',
  endsAt: '2027-06-13T04:30:00Z',
  timeline: Object.entries(TIMES).map(([id, time], order) => ({ id, time, order })),
};
const clockAt = (venueTime) => liveClock(night, venueClock(night.date, night, new Date(`2027-06-${venueTime}-04:00`)));
const onNow = (plan, progress, clock) => plan.timeline[currentPlace(plan, { ...FRESH_SHOW, ...progress }, clock)]?.id;
const without = (gone) => ({ ...night, timeline: night.timeline.filter(({ id }) => id !== gone) });

test.each([
  ['01T19:45', undefined],
  ['12T18:29:59', undefined],
  ['12T18:30', 'entrance'],
  ['12T19:01', 'dance'],
  ['13T00:19', 'toasts'],
  ['13T00:20', 'last'],
])('until the first step, at %s the moment is %s', (time, moment) => {
  expect(onNow(night, {}, clockAt(time))).toBe(moment);
});

test('it is a rehearsal until three hours before the first thing planned', () => {
  expect([clockAt('11T19:00'), clockAt('12T14:59'), clockAt('12T15:00')]).toEqual([null, null, 900]);
  expect(liveClock({ ...night, timeline: [{ time: '14:00' }] }, 660)).toBe(660);
});

test('a shift moves what is to come, also across midnight', () => {
  expect(onNow(night, { lateMin: 5 }, clockAt('12T19:02'))).toBe('entrance');
  expect([shiftedTime('23:55', 10), shiftedTime('00:00', -5)]).toEqual(['12:05 AM', '11:55 PM']);
  const waits = ['12T23:20', '13T00:30', '13T00:33'].map((time) => describeWait('00:20', night, 10, clockAt(time)));
  expect(waits).toEqual(['in 1 h 10 min', 'due now', '3 min overdue']);
  expect([0, 10, -5].map(describeShift)).toEqual(['On time', 'Running 10 min late', 'Running 5 min early']);
});

test('after a step the clock no longer moves the night on', () => {
  const steppedTo = (place) => onNow(night, { bookmark: bookmarkAt(night, place) }, clockAt('12T22:00'));
  expect([-1, 0, 2, 9].map(steppedTo)).toEqual([undefined, 'entrance', 'parents', 'last']);
});

test('an edit to the plan skips no moment', () => {
  const progress = { bookmark: bookmarkAt(night, 1) };
  expect(onNow(without('entrance'), progress, null)).toBe('dance');
  expect(onNow(without('dance'), progress, null)).toBe('entrance');
  expect(onNow({ ...night, timeline: [] }, progress, null)).toBeUndefined();
});

test.each([
  ['2027-03-13', '-05:00', '2027-03-14', '-04:00'],
  ['2027-11-06', '-04:00', '2027-11-07', '-05:00'],
])('the clock changes with the venue’s on the night of %s', (date, before, morning, after) => {
  const instants = { startsAt: `${date}T22:00${before}`, endsAt: `${morning}T04:00${after}` };
  const party = { date, startTime: '22:00', endTime: '04:00', ...instants };
  const hoursAt = (time) => venueClock(date, party, new Date(`${morning}T${time}`)) / 60;
  expect([`01:30${before}`, `03:30${after}`].map(hoursAt)).toEqual([25.5, 27.5]);
});

test('the clock runs on while a new date waits in the outbox', () => {
  expect(venueClock('2027-06-11', night, new Date('2027-06-11T19:00-04:00'))).toBe(19 * 60);
  expect(venueClock(night.date, undefined, new Date())).toBeNull();
});
