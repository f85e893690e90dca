import type { EventRecord } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useEventFile } from '@/hooks/useEventFile';
import { useOnline } from '@/hooks/useOnline';
import { NEEDS_CONNECTION } from '@/services/apiError';

export function CrateExports({ event, hasPlaylist }: { event: EventRecord; hasPlaylist: boolean }): ReactNode {
  const spreadsheet = useEventFile(event, 'crate.csv');
  const playlist = useEventFile(event, 'crate.m3u8');
  const isOnline = useOnline();
  if (!isOnline) return <Button label={NEEDS_CONNECTION} icon="share-outline" disabled onPress={playlist.share} />;
  return (
    <View className="flex-row gap-3">
      <Button
        label="Spreadsheet"
        variant="outline"
        loading={spreadsheet.isBusy}
        onPress={spreadsheet.share}
        className="shrink grow"
      />
      <Button
        label="Export playlist"
        disabled={!hasPlaylist}
        loading={playlist.isBusy}
        onPress={playlist.share}
        className="shrink grow"
      />
    </View>
  );
}
