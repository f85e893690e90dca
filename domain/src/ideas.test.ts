import { expect, test } from 'vitest';
import { momentIdeaTag } from './ideas';

test.each([
  ['Grand Entrance', 'entrance'],
  ['First Dance', 'first-dance'],
  ['Cake Cutting', 'cake'],
  ['Toasts', 'toast'],
  ['Bouquet Toss', 'bouquet'],
  ['Last Dance', 'last-dance'],
  ['Father–daughter dance', 'parent-dance'],
  ['Dad’s speech', 'toast'],
  ['Birthday cake', 'birthday'],
  ['Sparkler send-off', 'last-dance'],
  ['Jason’s surprise', 'party'],
  ['', 'party'],
])('a moment called "%s" gets %s ideas', (title, tag) => {
  expect(momentIdeaTag(title)).toBe(tag);
});
