import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { songCoverColors } from '@/constants/theme';
import { RecordArt } from './RecordArt';

interface Props {
  song: { title: string; artworkUrl?: string | null };
  size?: number;
}

/** The song's artwork over a drawn record, which shows when there is none or it can't be fetched. */
export function SongCover({ song, size = 48 }: Props): ReactNode {
  const seed = [...song.title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { ground, disc } = songCoverColors[seed % songCoverColors.length] ?? songCoverColors[0];
  const shift = (steps: number) => ((seed % steps) / (steps - 1) - 0.4) * size * 0.35;
  return (
    <View
      aria-hidden
      className="self-start overflow-hidden rounded-lg"
      style={{ width: size, height: size, backgroundColor: ground }}
    >
      <View className="absolute" style={{ left: shift(5), top: shift(7) }}>
        <RecordArt size={size * 0.92} disc={disc} label={ground} />
      </View>
      {song.artworkUrl ? (
        <Image
          source={song.artworkUrl}
          recyclingKey={song.artworkUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
