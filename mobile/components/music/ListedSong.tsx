import type { Song } from '@dancecard/domain/music';
import { memo, type ReactNode } from 'react';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Chip, SwipeRow, Text } from '@/components/ui';
import type { RowActions } from './planRows';
import { SongRow } from './SongRow';

interface Props extends RowActions<Song> {
  song: Song;
  /** The moments and dedications that have it, in a few words. */
  use?: string;
}

export const ListedSong = memo(function ListedSong({ song, use, editable, onOpen, onDelete }: Props): ReactNode {
  return (
    <SwipeRow name={song.title} disabled={!editable} onDelete={() => onDelete(song)}>
      <SongRow
        song={song}
        chip={use !== undefined && <Chip tone="success" label={use} />}
        onPress={editable ? () => onOpen(song) : undefined}
      >
        {song.note !== '' && (
          <Text variant="detail" tone="brand">
            {song.note}
          </Text>
        )}
        <QueuedMark subject={song.id} className="mt-0.5 self-start" />
      </SongRow>
    </SwipeRow>
  );
});
