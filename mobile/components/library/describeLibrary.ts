import type { Library } from '@dancecard/domain/library';
import { formatDate } from '@dancecard/domain/time';
import { countOf } from '@dancecard/domain/words';
import dayjs from 'dayjs';

/** "18,204 tracks · Jan 4" */
export function describeLibrary({ trackCount, importedAt }: Library): string {
  const day = dayjs(importedAt);
  const style = day.isSame(dayjs(), 'year') ? 'short' : 'medium';
  const unbrokenDate = formatDate(day.format('YYYY-MM-DD'), style).replace(/ /g, '\u00a0');
  return `${countOf(trackCount, 'track')} · ${unbrokenDate}`;
}
