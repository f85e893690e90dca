import type { ImportLine } from '@dancecard/domain/importReview';
import { describeSong } from '@dancecard/domain/songLists';
import { useChoice } from './useChoice';
import type { ImportReview } from './useImportReview';
import { useStableCallback } from './useStableCallback';

const isSwappable = ({ usesMatch, track }: ImportLine): boolean => !usesMatch && track.artist !== '';

export const hasLineMenu = (line: ImportLine): boolean => line.track.match !== null || isSwappable(line);

/** Offers the ways to put right a line that was misread. */
export function useImportLineMenu({ rows, reread }: ImportReview): (line: ImportLine) => Promise<void> {
  const ask = useChoice();
  return useStableCallback(async (line: ImportLine) => {
    const { song, track, usesMatch, isSwapped } = line;
    const isThis = ({ index }: ImportLine): boolean => index === line.index;
    const hasCompany = rows.some((row) => isSwappable(row.line) && !isThis(row.line));
    const offers = [
      {
        value: 'match',
        label: usesMatch ? 'Wrong song, keep as written' : 'Use the match',
        when: track.match !== null,
      },
      { value: 'swap', label: 'Swap title and artist', when: isSwappable(line) },
      { value: 'swapAll', label: 'Swap on every custom song', when: isSwappable(line) && hasCompany },
    ] as const;
    const otherReading = usesMatch
      ? `Your list says: ${describeSong(track)}`
      : track.match && `Our match: ${describeSong(track.match)}`;

    const choice = await ask({
      title: song.title,
      message: [song.artist && `By ${song.artist}`, otherReading].filter(Boolean).join('\n'),
      choices: offers.filter(({ when }) => when).map(({ value, label }) => ({ value, label, variant: 'outline' })),
    });
    if (choice === 'match') reread(isThis, { usesMatch: !usesMatch });
    else if (choice) reread(choice === 'swap' ? isThis : isSwappable, { isSwapped: !isSwapped });
  });
}
