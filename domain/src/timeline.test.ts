import { expect, test } from 'vitest';
import { formatMomentTime, moveEarlier, sortTimeline } from './timeline';
import { describeOverlap, withOverlaps } from './timelineOverlaps';
import { suggestMomentTime } from './timelinePresets';
import { timelineText } from './timelineText';

const lateNight = { startTime: '18:00', endTime: '01:00' };
const timelineOf = (...rows) =>
  rows.map(([title, time, durationMin = 5, more], order) => ({
    id: title,
    title,
    time,
    durationMin,
    notes: '',
    songId: null,
    order,
    ...more,
  }));

test.each([
  ['18:00', '01:00', '16:00', '4:00 PM'],
  ['18:00', '01:00', '00:30', '12:30 AM, next day'],
  ['18:00', '23:00', '04:59', '4:59 AM, next day'],
  ['18:00', '23:00', '05:00', '5:00 AM'],
  ['22:00', '06:00', '06:00', '6:00 AM, next day'],
  ['09:00', '13:00', '04:00', '4:00 AM'],
])('at an event from %s to %s, %s reads %s', (startTime, endTime, time, label) => {
  expect(formatMomentTime(time, { startTime, endTime })).toBe(label);
});

test('moments sort across midnight, and the later of two that overlap names the earlier', () => {
  const timeline = timelineOf(['Last Dance', '00:30', 10], ['Sparklers', '23:50', 45], ['Set-up', '16:00', 60]);
  expect(withOverlaps({ ...lateNight, timeline }).map(({ moment, overlap }) => [moment.time, overlap])).toEqual([
    ['16:00', null],
    ['23:50', null],
    ['00:30', 'Overlaps Sparklers by 5 min'],
  ]);
});

test.each([
  ['starting as the others end', '20:30', 10, null],
  ['ending as the others start', '18:50', 10, null],
  ['inside a long one', '19:05', 5, 'Overlaps Dinner by 5 min'],
  ['running into a later one', '18:55', 10, 'Overlaps Dinner by 5 min'],
  ['across two', '19:20', 70, 'Overlaps Dinner by 1 h 10 min, and 1 more'],
  ['of no length', '19:35', 0, null],
])('a moment %s', (_, time, durationMin, warning) => {
  const others = timelineOf(['Toasts', '19:30', 25], ['Dinner', '19:00', 90]);
  expect(describeOverlap({ time, durationMin }, others, lateNight)).toBe(warning);
});

test.each([[[0, 1, 2]], [[4, 9, 30]], [[7, 7, 7]]])('a moment moves ahead among equal times, ordered %j', (orders) => {
  const tied = ['a', 'b', 'c'].map((title, index) => [title, '19:00', 5, { order: orders[index] }]);
  const timeline = timelineOf(['first', '18:00'], ...tied);
  const edits = moveEarlier(timeline[3], timeline);
  const edited = timeline.map((moment) => ({ ...moment, ...edits.find(({ id }) => id === moment.id) }));
  expect(sortTimeline(edited, lateNight).map(({ id }) => id)).toEqual(['first', 'a', 'c', 'b']);
  expect(moveEarlier(timeline[1], timeline)).toEqual([]);
});

test('a new moment is suggested for the start, then for the end of the latest addition', () => {
  expect(suggestMomentTime({ ...lateNight, timeline: [] })).toBe('18:00');
  const timeline = timelineOf(['Last Dance', '00:50'], ['Sparklers', '23:50', 20]);
  expect(suggestMomentTime({ ...lateNight, timeline })).toBe('00:10');
});

test('the export lists moments in order, with their songs and notes', () => {
  const text = timelineText({
    ...lateNight,
    name: 'Maya & Jordan',
    date: '2027-06-12',
    venueName: 'Oak Barn',
    venueAddress: '',
    songs: [{ id: 'song', title: 'At Last', artist: 'Etta James', note: 'Acoustic version' }],
    timeline: timelineOf(
      ['Lights up', '00:30', 0],
      ['Toasts', '23:50', 25, { notes: 'Two microphones.\r\n\r\nDad goes first.' }],
      ['First Dance', '16:00', 5, { songId: 'song' }],
    ),
  });
  expect(text).toBe(`Maya & Jordan
Saturday, June 12, 2027 · 6:00 PM – 1:00 AM
Oak Barn

4:00 PM – First Dance (5 min)
  Song: At Last · Etta James
  Song note: Acoustic version

11:50 PM – Toasts (25 min)
  Notes: Two microphones.
    Dad goes first.

12:30 AM, next day – Lights up`);
});
