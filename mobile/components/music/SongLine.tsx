import type { Song } from '@dancecard/domain/music';
import { describeSong } from '@dancecard/domain/songLists';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

/** The song of a moment or a dedication. */
export function SongLine({ song }: { song: Song }): ReactNode {
  return (
    <View className="flex-row gap-1">
      <View className="pt-[3px]">
        <Icon name="musical-note" size={14} tone="brand" />
      </View>
      <Text variant="detail" className="flex-1">
        {describeSong(song)}
        {song.note !== '' && <Text variant="detail" tone="muted">{` (${song.note})`}</Text>}
      </Text>
    </View>
  );
}
