import type { EventDetail } from '@dancecard/domain/events';
import { describeSkipped, type PlaylistPreview } from '@dancecard/domain/library';
import { MAX_COUNT } from '@dancecard/domain/limits';
import { formatCount } from '@dancecard/domain/money';
import { LIST_LABELS, type SongList } from '@dancecard/domain/music';
import { countOf } from '@dancecard/domain/words';
import { useState, type ReactNode } from 'react';
import { Banner, Button, ChoiceChips, ListScreen, Text, TextLink } from '@/components/ui';
import { useImportLineMenu } from '@/hooks/useImportLineMenu';
import { useImportReview } from '@/hooks/useImportReview';
import { groupRows, type ReviewGroup } from './reviewGroups';
import { ReviewRow } from './ReviewRow';

interface Props {
  event: EventDetail;
  list: SongList;
  preview: PlaylistPreview;
  isLocked: boolean;
  onBack(): void;
  onAdded(isNoneLeft: boolean): void;
  children: ReactNode;
}

export function ReviewStep({ event, list, preview, isLocked, onBack, onAdded, children }: Props): ReactNode {
  const review = useImportReview(event, list, preview.tracks);
  const openMenu = useImportLineMenu(review);
  const [group, setGroup] = useState<ReviewGroup>('All');
  const groups = groupRows(review.rows);
  const { tickedCount } = review;
  const overflow = review.rows.filter(({ verdict }) => verdict === 'full').length;
  const skipped = describeSkipped(preview.skipped).join('\n');
  const filters = (Object.keys(groups) as ReviewGroup[])
    .filter((value) => value === group || groups[value].length > 0)
    .map((value) => ({ value, label: `${value} ${formatCount(groups[value].length)}` }));

  async function add() {
    const added = await review.add();
    if (added) onAdded(added.isNoneLeft);
  }

  return (
    <ListScreen
      back
      onBack={onBack}
      title="Review"
      subtitle={`${countOf(review.rows.length, 'song')} found`}
      actions={
        <TextLink
          label={tickedCount > 0 ? 'Select none' : 'Select all'}
          onPress={() => review.tickAll(tickedCount === 0)}
        />
      }
      footer={
        <>
          {review.error && <Banner tone="danger" message={review.error} />}
          <Button
            label={tickedCount > 0 ? `Add ${countOf(tickedCount, 'song')} to ${LIST_LABELS[list]}` : 'Nothing to add'}
            disabled={isLocked || tickedCount === 0}
            loading={review.isAdding}
            onPress={add}
          />
        </>
      }
      list={{
        data: groups[group],
        windowSize: 5,
        keyExtractor: ({ line }) => String(line.index),
        renderItem: ({ item }) => <ReviewRow {...item} onToggle={review.toggle} onMenu={openMenu} />,
        ListEmptyComponent: (
          <Text tone="muted" className="py-8 text-center">
            None of these are left.
          </Text>
        ),
      }}
    >
      {children}
      {overflow > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(overflow, 'song')} won’t fit.`}
          message={`A list holds ${MAX_COUNT.songsPerList}. Leave one out to pick another.`}
        />
      )}
      {skipped !== '' && <Banner message={skipped} />}
      <ChoiceChips<ReviewGroup> scroll label="Show" options={filters} value={group} onChange={setGroup} />
    </ListScreen>
  );
}
