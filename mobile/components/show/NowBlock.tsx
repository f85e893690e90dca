import type { EventDetail } from '@dancecard/domain/events';
import type { Song } from '@dancecard/domain/music';
import { shiftedTime } from '@dancecard/domain/show';
import { songOf } from '@dancecard/domain/songLists';
import { formatSongLength, formatTime } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SongCover, Text } from '@/components/ui';
import type { Show } from '@/hooks/useShow';

const LONG_TITLE = 28;

function CuedSong({ song }: { song: Song }) {
  const credit = [song.artist, song.durationMs && formatSongLength(song.durationMs)].filter(Boolean).join(' · ');
  return (
    <View className="flex-row items-center gap-3">
      <SongCover song={song} />
      <View className="flex-1">
        <Text variant="heading" tone="inverse">
          {song.title}
        </Text>
        {credit !== '' && <Text tone="inverseMuted">{credit}</Text>}
      </View>
    </View>
  );
}

/** The moment that is on. Before the first, the event itself with its special requirements. */
export function NowBlock({ event, show: { current, lateMin } }: { event: EventDetail; show: Show }): ReactNode {
  const song = current && songOf(current, event);
  const title = current?.title ?? event.name;
  const notes = current ? [current.notes, song?.note].filter(Boolean).join('\n') : event.requirements;
  return (
    <View role="region" aria-label="Now" aria-live="polite" className="gap-4">
      <View className="gap-0.5">
        <Text weight="medium" tone="gold">
          {current ? `NOW · ${shiftedTime(current.time, lateMin)}` : `FROM ${formatTime(event.startTime)}`}
        </Text>
        <Text role="heading" variant={title.length > LONG_TITLE ? 'title' : 'display'} tone="inverse" numberOfLines={5}>
          {title}
        </Text>
      </View>
      {song && <CuedSong song={song} />}
      {notes !== '' && (
        <Text variant="heading" weight="regular" tone="inverse">
          {notes}
        </Text>
      )}
    </View>
  );
}
