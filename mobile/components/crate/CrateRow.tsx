import type { CrateSong } from '@dancecard/domain/library';
import type { ReactNode } from 'react';
import { SongRow } from '@/components/music/SongRow';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Chip, Text } from '@/components/ui';

export function CrateRow({ song, onOpen }: { song: CrateSong; onOpen(): void }): ReactNode {
  const { status, versions, versionId } = song;
  const exported = versions.find(({ id }) => id === versionId);
  if (!exported) return <SongRow song={song} />;
  if (status === 'several') {
    const chip =
      versions.length > 1 ? (
        <Chip tone="success" label={`${versions.length} versions`} />
      ) : (
        <Chip tone="warning" label="Other version" />
      );
    return <SongRow song={{ ...song, durationMs: null }} chip={chip} onPress={onOpen} />;
  }
  const needsNaming = versions.length > 1 || exported.title !== song.title;
  return (
    <SongRow
      song={{ ...song, durationMs: exported.durationMs }}
      chip={<QueuedMark subject={song.id} />}
      onPress={onOpen}
    >
      {needsNaming && (
        <Text variant="caption" tone="brand" numberOfLines={2}>
          {exported.fileName}
        </Text>
      )}
    </SongRow>
  );
}
