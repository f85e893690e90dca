import { isLeftOut, type ReviewedLine, type Verdict } from '@dancecard/domain/importReview';

export type ReviewGroup = 'All' | 'Matched' | 'Custom' | 'Conflicts' | 'Duplicates' | 'Left out';

/** The review's filters, in the order shown. Unticking a song leaves it among the matched or the custom ones. */
export function groupRows(rows: ReviewedLine[]): Record<ReviewGroup, ReviewedLine[]> {
  const judged = (...verdicts: Verdict[]): ReviewedLine[] => rows.filter(({ verdict }) => verdicts.includes(verdict));
  const newSongs = judged('add', 'unticked', 'full');
  return {
    All: rows,
    Matched: newSongs.filter(({ line }) => line.usesMatch),
    Custom: newSongs.filter(({ line }) => !line.usesMatch),
    Conflicts: judged('conflict'),
    Duplicates: judged('duplicate'),
    'Left out': rows.filter(isLeftOut),
  };
}
