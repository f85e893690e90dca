import { expect, test } from 'vitest';
import { checkPlanEditable } from './locks';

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
