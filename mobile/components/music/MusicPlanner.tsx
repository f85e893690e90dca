import type { Dedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import { LIST_IDEA_TAGS } from '@dancecard/domain/ideas';
import { LIST_LABELS, type Song } from '@dancecard/domain/music';
import { songOf, songsOn, songUses } from '@dancecard/domain/songLists';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, ListScreen, Segments, Text, TextLink } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { usePlanItems } from '@/hooks/usePlanItems';
import { usePlanLock } from '@/hooks/usePlanLock';
import { useSongActions } from '@/hooks/useSongActions';
import { AddButton } from './AddButton';
import { DedicationRow } from './DedicationRow';
import { DedicationSheet } from './DedicationSheet';
import { ListedSong } from './ListedSong';
import { LockNotice } from './LockNotice';
import { checkRoomIn, EMPTY_SEGMENTS, SEGMENT_OPTIONS, summarizeSegment, type Segment } from './segments';
import { SongSearchSheet } from './SongSearchSheet';
import { SongSheet } from './SongSheet';

export function MusicPlanner({ event }: { event: EventDetail }): ReactNode {
  const asked = useLocalSearchParams<{ list?: string }>().list;
  const segment = SEGMENT_OPTIONS.find(({ value }) => value === asked)?.value ?? 'must';
  const setSegment = (next: Segment) => router.setParams({ list: next });
  const [isSearching, setIsSearching] = useState(false);
  const lock = usePlanLock(event);
  const songs = useSongActions(event);
  const dedications = usePlanItems('dedication', event);
  const songEditor = useEditor<Song>();
  const dedicationEditor = useEditor<Dedication | null>();

  const list = segment === 'dedications' ? null : segment;
  const rows: (Song | Dedication)[] = list ? songsOn(list, event.songs) : event.dedications;
  const summary = summarizeSegment(segment, event);
  const uses = songUses(event);

  function renderRow({ item }: { item: Song | Dedication }) {
    if (!('list' in item)) {
      return (
        <DedicationRow
          dedication={item}
          song={songOf(item, event)}
          editable={!lock}
          onOpen={dedicationEditor.edit}
          onDelete={dedications.remove}
        />
      );
    }
    return (
      <ListedSong
        song={item}
        use={uses.get(item.id)?.join(', ')}
        editable={!lock}
        onOpen={songEditor.edit}
        onDelete={songs.remove}
      />
    );
  }

  const adding = list
    ? ({ label: 'Add a song', icon: 'search', onPress: () => setIsSearching(true) } as const)
    : ({ label: 'Add a dedication', icon: 'add', onPress: () => dedicationEditor.edit(null) } as const);

  return (
    <>
      <ListScreen
        back={`/events/${event.id}`}
        title="Music"
        subtitle={event.name}
        actions={
          list &&
          !lock && <TextLink label="Import" onPress={() => router.push(`/events/${event.id}/import?list=${list}`)} />
        }
        footer={<AddButton {...adding} lock={lock} full={checkRoomIn(segment, rows.length)} />}
        list={{
          data: rows,
          renderItem: renderRow,
          windowSize: 7,
          ListEmptyComponent: <EmptyState {...EMPTY_SEGMENTS[segment]} />,
        }}
      >
        <LockNotice event={event} lock={lock} />
        <Segments<Segment> label="Lists" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
        {rows.length > 0 && (
          <Text variant="detail" tone="muted" className="-mb-2">
            {summary}
          </Text>
        )}
      </ListScreen>
      {list && (
        <SongSearchSheet
          open={isSearching && !lock}
          onClose={() => setIsSearching(false)}
          title={`Add to ${LIST_LABELS[list]}`}
          subtitle={summary}
          ideas={LIST_IDEA_TAGS[list]}
          listed={event.songs}
          list={list}
          onPick={(song) => songs.add(song, list)}
        />
      )}
      {songEditor.props && (
        <SongSheet key={songEditor.key} {...songEditor.props} event={event} onDelete={songs.remove} />
      )}
      {dedicationEditor.props && (
        <DedicationSheet key={dedicationEditor.key} {...dedicationEditor.props} event={event} />
      )}
    </>
  );
}
