import type { EventRecord } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useEventFile } from '@/hooks/useEventFile';
import { useOnline } from '@/hooks/useOnline';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { touches } from '@/stores/commands';
import { isQueued } from '@/stores/outbox';

export function CrateExports({ event, hasPlaylist }: { event: EventRecord; hasPlaylist: boolean }): ReactNode {
  const spreadsheet = useEventFile(event, 'crate.csv');
  const playlist = useEventFile(event, 'crate.m3u8');
  const isOnline = useOnline();
  // The server makes the files, so it must first have the version that was just chosen.
  const isSaving = useStore(useAccount().outbox.store, ({ entries }) =>
    entries.some((entry) => isQueued(entry) && touches(entry.command, event.id)),
  );
  if (!isOnline) return <Button label={NEEDS_CONNECTION} icon="share-outline" disabled onPress={playlist.share} />;
  return (
    <View className="flex-row gap-3">
      <Button
        label="Spreadsheet"
        variant="outline"
        loading={spreadsheet.isBusy}
        disabled={isSaving}
        onPress={spreadsheet.share}
        className="shrink grow"
      />
      <Button
        label="Export playlist"
        disabled={isSaving || !hasPlaylist}
        loading={playlist.isBusy}
        onPress={playlist.share}
        className="shrink grow"
      />
    </View>
  );
}
