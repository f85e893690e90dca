import type { SongName } from '@dancecard/domain/songIdentity';
import { formatSongLength } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowBody, SongCover, Text } from '@/components/ui';

interface Props {
  song: SongName & { artworkUrl?: string | null; durationMs?: number | null };
  /** Before the length, such as a Chip. It drops under the title where they don't both fit. */
  chip?: ReactNode;
  /** After the length, such as an icon. */
  trailing?: ReactNode;
  /** Further lines under the artist. */
  children?: ReactNode;
  onPress?(): void;
}

export function SongRow({ song, chip, trailing, children, onPress }: Props): ReactNode {
  return (
    <RowBody onPress={onPress} className="min-h-[70px] flex-row items-center gap-3 border-b border-hairline py-2.5">
      <SongCover song={song} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="max-w-full">
              <Text weight="medium" numberOfLines={2}>
                {song.title}
              </Text>
              {song.artist !== '' && (
                <Text variant="detail" tone="muted" numberOfLines={1}>
                  {song.artist}
                </Text>
              )}
            </View>
            {chip}
          </View>
          {song.durationMs ? (
            <Text variant="detail" tone="muted">
              {formatSongLength(song.durationMs)}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {trailing}
    </RowBody>
  );
}
