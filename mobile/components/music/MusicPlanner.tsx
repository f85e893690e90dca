import type { Dedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import { LIST_IDEA_TAGS } from '@dancecard/domain/ideas';
import { LIST_LABELS, type Song } from '@dancecard/domain/music';
import { summarizeList } from '@dancecard/domain/songLists';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useEditor } from '@/hooks/useEditor';
import { usePlanLock } from '@/hooks/usePlanLock';
import { useSongActions } from '@/hooks/useSongActions';
import { DedicationSheet } from './DedicationSheet';
import { MusicLists } from './MusicLists';
import type { Segment } from './segments';
import { SongSearchSheet } from './SongSearchSheet';
import { SongSheet } from './SongSheet';

/** The lists, and the sheets that open over them. */
export function MusicPlanner({ event, segment }: { event: EventDetail; segment: Segment }): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const search = useCallback(() => setIsSearching(true), []);
  const lock = usePlanLock(event);
  const songs = useSongActions(event);
  const song = useEditor<Song>();
  const dedication = useEditor<Dedication | null>();
  // An added song is ticked in the sheet first, and the list behind it follows.
  const listedEvent = useDeferredValue(event);

  return (
    <>
      <MusicLists
        event={listedEvent}
        segment={segment}
        onSearch={search}
        onOpenSong={song.edit}
        onDeleteSong={songs.remove}
        onOpenDedication={dedication.edit}
      />
      {segment !== 'dedications' && (
        <SongSearchSheet
          open={isSearching && !lock}
          onClose={() => setIsSearching(false)}
          title={`Add to ${LIST_LABELS[segment]}`}
          subtitle={summarizeList(segment, event.songs)}
          ideas={LIST_IDEA_TAGS[segment]}
          listed={event.songs}
          list={segment}
          onPick={(picked) => songs.add(picked, segment)}
        />
      )}
      {song.props && <SongSheet key={song.key} {...song.props} event={event} onDelete={songs.remove} />}
      {dedication.props && <DedicationSheet key={dedication.key} {...dedication.props} event={event} />}
    </>
  );
}
