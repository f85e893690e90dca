import { expect, test } from 'vitest';
import { checkPlanEditable, describeLock } from './locks';

const locksAt = '2027-03-12T22:00:00.000Z';

test.each([
  ['confirmed', 'client', '2027-03-12T21:59:59.999Z', undefined],
  ['confirmed', 'client', locksAt, 'locked'],
  ['confirmed', 'provider', '2027-03-15T00:00:00Z', undefined],
  ['completed', 'client', '2027-03-15T00:00:00Z', 'read_only'],
  ['completed', 'provider', '2027-03-15T00:00:00Z', 'read_only'],
])('the plan of a %s event, for the %s at %s: %s', (status, role, now, code) => {
  expect(checkPlanEditable({ status, locksAt }, role, new Date(now))?.code).toBe(code);
});

test.each([
  ['confirmed', 'client', '2027-03-01', 'edits lock Mar 12'],
  ['confirmed', 'provider', locksAt, 'client edits locked'],
  ['cancelled', 'client', '2027-03-01', null],
])('the lock of a %s event reads, for the %s at %s: %s', (status, role, now, words) => {
  expect(describeLock({ status, locksAt, locksOn: '2027-03-12' }, role, new Date(now))).toBe(words);
});
