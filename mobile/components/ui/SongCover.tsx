import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { songCoverColors } from '@/constants/theme';
import { Deferred } from './Deferred';
import { RecordArt } from './RecordArt';

interface Props {
  song: { title: string; artworkUrl?: string | null };
  size?: number;
}

/** The song's artwork, or a drawn record when there is none or it can't be fetched. */
export function SongCover({ song, size = 48 }: Props): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const seed = [...song.title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { ground, disc } = songCoverColors[seed % songCoverColors.length] ?? songCoverColors[0];
  const shift = (steps: number) => ((seed % steps) / (steps - 1) - 0.4) * size * 0.35;
  return (
    <View
      aria-hidden
      className="self-start overflow-hidden rounded-lg"
      style={{ width: size, height: size, backgroundColor: ground }}
    >
      {song.artworkUrl && song.artworkUrl !== failedUrl ? (
        <Deferred>
          <Image
            source={song.artworkUrl}
            recyclingKey={song.artworkUrl}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
            onError={() => setFailedUrl(song.artworkUrl)}
          />
        </Deferred>
      ) : (
        <View className="absolute" style={{ left: shift(5), top: shift(7) }}>
          <RecordArt size={size * 0.92} disc={disc} label={ground} />
        </View>
      )}
    </View>
  );
}
