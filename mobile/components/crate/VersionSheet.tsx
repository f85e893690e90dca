import type { CrateSong, TrackVersion } from '@dancecard/domain/library';
import { formatSongLength } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow, Sheet } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';

interface Props {
  eventId: string;
  /** The sheet is open while there is one. */
  song: CrateSong | undefined;
  onClose(): void;
}

function describeVersion({ artist, durationMs, fileName }: TrackVersion): string {
  const credit = [artist, durationMs && formatSongLength(durationMs)].filter(Boolean).join(' · ');
  return `${credit}\n${fileName}`.trim();
}

export function VersionSheet({ eventId, song, onClose }: Props): ReactNode {
  const { outbox } = useAccount();
  const isSettled = song?.status === 'found';

  function choose(itemId: string, versionId: string) {
    outbox.enqueue({ type: 'crate.choose', eventId, itemId, body: { versionId } });
    onClose();
  }

  return (
    <Sheet
      open={Boolean(song)}
      onClose={onClose}
      title={song?.title ?? ''}
      subtitle={isSettled ? 'The file that goes in the playlist.' : 'Until you choose, the playlist takes the first.'}
    >
      <View role="radiogroup" aria-label="Versions">
        {song?.versions.map((version) => (
          <RadioRow
            key={version.id}
            title={version.title}
            subtitle={describeVersion(version)}
            selected={isSettled && version.id === song.versionId}
            onPress={() => choose(song.id, version.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
