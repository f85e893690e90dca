import { expect, test } from 'vitest';
import { joinArabic } from './arabic';

test('each letter takes the shape that its neighbours call for', () => {
  expect(joinArabic('حبيبي نور')).toBe('\ufea3\ufe92\ufef4\ufe92\ufef2 \ufee7\ufeee\ufead');
  expect(joinArabic('הבה')).toBe('הבה');
});
