const CLOCK = /^(?:(\d{1,2}):)?(\d{1,4}):(\d\d(?:[.,]\d+)?)$/;
const WITH_UNITS = /^(?:(\d+) ?m(?:in)? ?)?(?:(\d+) ?s(?:ec)?)?$/i;
const GROUPED = /^\d{1,3}(?:[,.'\s]\d{3})+$/;
const DAY_MS = 24 * 60 * 60 * 1000;
/** Ten hours. A bare number above it is in milliseconds, whatever its header says. */
const MAX_BARE_SECONDS = 36_000;
/** A track played this often is as popular as can be. */
const FAVOURITE_PLAYS = 100;

const decimal = (text: string): number => (text.trim() ? Number(text.replace(',', '.')) : NaN);
const whole = (text: string): number => (GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : decimal(text));
const plausible = (ms: number): number | null => (ms >= 1 && ms <= DAY_MS ? Math.round(ms) : null);

export const fromMilliseconds = (text = ''): number | null => plausible(whole(text.replace(/\s?ms$/, '')));

export const fromSeconds = (text = ''): number | null => plausible(decimal(text) * 1000);

/** "3:45", "00:03:45", "225", "225s" or "3m 45s", in milliseconds. */
export function fromLength(text: string): number | null {
  const clock = CLOCK.exec(text);
  if (clock) return plausible((Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + decimal(clock[3]!)) * 1000);
  const units = WITH_UNITS.exec(text);
  if (units) return plausible((Number(units[1] ?? 0) * 60 + Number(units[2] ?? 0)) * 1000);
  return decimal(text) > MAX_BARE_SECONDS ? fromMilliseconds(text) : fromSeconds(text);
}

const score = (value: number): number | null => (value >= 0 ? Math.min(100, Math.round(value)) : null);

export const fromPopularity = (text: string): number | null => score(decimal(text));

/** On a log scale, since the first few plays say the most. */
export const fromPlayCount = (text = ''): number | null =>
  score((100 * Math.log1p(whole(text))) / Math.log1p(FAVOURITE_PLAYS));
