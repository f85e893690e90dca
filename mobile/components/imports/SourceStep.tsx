import type { EventRecord } from '@dancecard/domain/events';
import type { PlaylistPreview } from '@dancecard/domain/library';
import { MAX_IMPORT } from '@dancecard/domain/limits';
import type { ReactNode } from 'react';
import { Banner, Button, Field, Screen, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import type { PastedList } from '@/hooks/usePastedList';
import { useTrackUpload } from '@/hooks/useTrackUpload';
import { NEEDS_CONNECTION } from '@/services/apiError';
import type { PickedFile } from '@/services/device';

interface Props {
  event: EventRecord;
  pasted: PastedList;
  isLocked: boolean;
  onRead(preview: PlaylistPreview, source: PickedFile | string): void;
  children: ReactNode;
}

export function SourceStep({ event, pasted, isLocked, onRead, children }: Props): ReactNode {
  const { sending, failure, pick, send } = useTrackUpload<PlaylistPreview>(
    'POST',
    '/playlists/preview',
    MAX_IMPORT.playlist.bytes,
  );
  const isOnline = useOnline();
  const isBarred = isLocked || !isOnline || sending !== null;
  const isReadingFile = sending?.fileName !== undefined;

  async function read(content: PickedFile | string | null) {
    const preview = content && (await send(content));
    if (preview) onRead(preview, content);
  }

  return (
    <Screen
      back={`/events/${event.id}/music`}
      title="Import songs"
      subtitle={event.name}
      footer={
        <>
          {failure && (
            <Banner
              tone="danger"
              title={failure.fileName && `Couldn’t read ${failure.fileName}.`}
              message={failure.message}
            />
          )}
          <Button
            label={isOnline ? 'Review songs' : NEEDS_CONNECTION}
            disabled={isBarred || pasted.text.trim() === ''}
            loading={sending !== null && !isReadingFile}
            onPress={() => read(pasted.text)}
          />
        </>
      }
    >
      {children}
      <Field
        label="Paste your list"
        hint="One song a line. You’ll check them next."
        placeholder={'For example:\nAt Last - Etta James\nABBA - Dancing Queen\nHalo by Beyoncé'}
        multiline
        numberOfLines={7}
        autoCorrect={false}
        value={pasted.text}
        onChange={pasted.setText}
      />
      <Button
        label="Choose a file"
        variant="outline"
        icon="document-outline"
        disabled={isBarred}
        loading={isReadingFile}
        onPress={async () => read(await pick())}
      />
      <Text variant="detail" tone="muted">
        Have a playlist on Spotify or Apple Music? Save it as a CSV with Exportify, TuneMyMusic or Soundiiz. Your own
        spreadsheet as a CSV, a text file or an M3U works too.
      </Text>
    </Screen>
  );
}
