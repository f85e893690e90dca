import type { Dedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import type { Song } from '@dancecard/domain/music';
import { songOf, songsOn, songUses } from '@dancecard/domain/songLists';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { EmptyState, ListScreen, LONG_LIST, Segments, Text, TextLink } from '@/components/ui';
import { usePlanItems } from '@/hooks/usePlanItems';
import { usePlanLock } from '@/hooks/usePlanLock';
import { eventHref } from '@/utils/eventHref';
import { AddButton } from './AddButton';
import { DedicationRow } from './DedicationRow';
import { ListedSong } from './ListedSong';
import { LockNotice } from './LockNotice';
import { checkRoomIn, EMPTY_SEGMENTS, SEGMENT_OPTIONS, summarizeSegment, type Segment } from './segments';

interface Props {
  event: EventDetail;
  segment: Segment;
  onSearch(): void;
  onOpenSong(song: Song): void;
  onDeleteSong(song: Song): void;
  /** Null is a new one. */
  onOpenDedication(dedication: Dedication | null): void;
}

export const MusicLists = memo(function MusicLists(props: Props): ReactNode {
  const { event, segment, onSearch, onOpenSong, onDeleteSong, onOpenDedication } = props;
  const lock = usePlanLock(event);
  const dedications = usePlanItems('dedication', event);
  const list = segment === 'dedications' ? null : segment;
  const rows: (Song | Dedication)[] = list ? songsOn(list, event.songs) : event.dedications;
  // A list that has just been chosen draws one screenful first, instead of as many rows as the last one had drawn.
  const isFresh = useDeferredValue(segment) !== segment;
  const uses = songUses(event);

  function renderRow({ item }: { item: Song | Dedication }) {
    if ('list' in item) {
      const use = uses.get(item.id)?.join(', ');
      return <ListedSong song={item} use={use} editable={!lock} onOpen={onOpenSong} onDelete={onDeleteSong} />;
    }
    return (
      <DedicationRow
        dedication={item}
        song={songOf(item, event)}
        editable={!lock}
        onOpen={onOpenDedication}
        onDelete={dedications.remove}
      />
    );
  }

  const adding = list
    ? ({ label: 'Add a song', icon: 'search', onPress: onSearch } as const)
    : ({ label: 'Add a dedication', icon: 'add', onPress: () => onOpenDedication(null) } as const);
  const openImport = () => router.push(`/events/${event.id}/import?list=${segment}`);

  return (
    <ListScreen
      back={eventHref(event.id)}
      title="Music"
      subtitle={event.name}
      actions={list && !lock && <TextLink label="Import" onPress={openImport} />}
      footer={<AddButton {...adding} lock={lock} full={checkRoomIn(segment, rows.length)} />}
      list={{
        data: isFresh ? rows.slice(0, LONG_LIST.initialNumToRender) : rows,
        renderItem: renderRow,
        ListEmptyComponent: <EmptyState {...EMPTY_SEGMENTS[segment]} />,
      }}
    >
      <LockNotice event={event} lock={lock} />
      <Segments
        label="Lists"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(next) => router.setParams({ list: next })}
      />
      {rows.length > 0 && (
        <Text variant="detail" tone="muted" className="-mb-2">
          {summarizeSegment(segment, event)}
        </Text>
      )}
    </ListScreen>
  );
});
