import type { EventDetail } from '@dancecard/domain/events';
import type { IdeaTag } from '@dancecard/domain/ideas';
import { LIST_LABELS } from '@dancecard/domain/music';
import { describeSong, listForPickedSong, wantedEntry, type PickedSong } from '@dancecard/domain/songLists';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, PickerField } from '@/components/ui';
import type { SongChoice } from '@/hooks/usePlanItems';
import { useSongPrompts } from '@/hooks/useSongPrompts';
import { SongSearchSheet } from './SongSearchSheet';

interface Props {
  event: EventDetail;
  ideas: IdeaTag;
  value: SongChoice;
  onChange(song: SongChoice): void;
}

/** Chooses the song of a moment or a dedication, from the event's own or from search. */
export function SongField({ event, ideas, value, onChange }: Props): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const { askToPlace } = useSongPrompts(event);
  const list = listForPickedSong(event.songs);

  async function pick(song: PickedSong): Promise<boolean> {
    const answer = wantedEntry(song, event.songs) ? {} : await askToPlace(song, list);
    if (!answer) return false;
    onChange({ ...song, ...answer });
    setIsSearching(false);
    return true;
  }

  return (
    <View className="flex-row gap-1">
      <PickerField
        label="Song"
        text={value ? describeSong(value) : ''}
        placeholder="Choose a song"
        icon="musical-notes-outline"
        hint={value && !value.id && !wantedEntry(value, event.songs) ? `Also joins ${LIST_LABELS[list]}` : undefined}
        onPress={() => setIsSearching(true)}
        className="flex-1"
      />
      {value && (
        <IconButton
          icon="close-circle-outline"
          label="Remove the song"
          tone="muted"
          onPress={() => onChange(null)}
          className="-mr-2.5 mt-[7px]"
        />
      )}
      <SongSearchSheet
        open={isSearching}
        onClose={() => setIsSearching(false)}
        title="Choose a song"
        ideas={ideas}
        listed={event.songs}
        onPick={pick}
      />
    </View>
  );
}
