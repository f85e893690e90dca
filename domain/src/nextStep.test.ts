import { expect, test } from 'vitest';
import { nextStep } from './nextStep';

const TODAY = '2027-01-08';
const draft = {
  status: 'draft',
  type: 'wedding',
  date: '2027-06-12',
  packageId: 'golden',
  depositCents: 30000,
  paidCents: 0,
  pendingCents: 0,
  balanceCents: 150000,
  holdsDate: false,
};
const booked = { ...draft, status: 'confirmed', paidCents: 30000, balanceCents: 120000, holdsDate: true };
const planned = { ...booked, hasSongs: true, hasTimeline: true };
const paidUp = { paidCents: 150000, balanceCents: 0 };

test.each([
  ['a new draft', { ...draft, packageId: null }, 'Choose a package', 'package'],
  ['a draft with a package', draft, 'Pay deposit', 'pay'],
  ['a draft for today', { ...draft, date: TODAY }, 'Pay deposit', 'pay'],
  ['a draft whose date has passed', { ...draft, date: '2027-01-07' }, 'Choose a new date', 'edit'],
  ['a rejected deposit', { ...draft, status: 'requested' }, 'Pay deposit', 'pay'],
  ['a part-paid deposit', { ...booked, paidCents: 10000, balanceCents: 140000 }, 'Pay deposit', 'pay'],
  [
    'a pending deposit',
    { ...draft, status: 'requested', pendingCents: 30000, holdsDate: true },
    'Pick your music',
    'music',
  ],
  ['a date conflict', { ...booked, status: 'requested', dateConflict: true }, 'Message your DJ', 'chat'],
  ['a wedding with songs', { ...booked, hasSongs: true }, 'Choose your first dance', 'timeline'],
  ['a birthday with songs', { ...booked, hasSongs: true, type: 'birthday' }, 'Plan the timeline', 'timeline'],
  ['a finished plan', planned, 'Pay balance', 'pay'],
  ['a pending balance', { ...planned, pendingCents: 120000 }, 'See the timeline', 'timeline'],
  ['15 days to go', { ...booked, date: '2027-01-23' }, 'Pick your music', 'music'],
  ['14 days to go', { ...booked, date: '2027-01-22' }, 'Pay balance', 'pay'],
  ['a plan that has locked', { ...booked, ...paidUp, date: '2027-01-09' }, 'See the timeline', 'timeline'],
  ['a completed event with a balance', { ...booked, status: 'completed', date: '2027-01-02' }, 'Pay balance', 'pay'],
  ['a settled event', { ...booked, ...paidUp, status: 'completed', date: '2027-01-02' }, 'View details', 'detail'],
  ['a declined request', { ...draft, status: 'declined' }, 'See why', 'detail'],
  ['an old cancelled draft', { ...draft, status: 'cancelled', date: '2026-01-01' }, 'View details', 'detail'],
])('the next step for %s', (_, event, label, place) => {
  expect(nextStep(event, TODAY)).toEqual({ label, place });
});
