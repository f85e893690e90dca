import { describeSkipped, type LibraryStatus } from '@dancecard/domain/library';
import { countOf } from '@dancecard/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, ListRow, Text } from '@/components/ui';
import { useLibraryImport } from '@/hooks/useLibraryImport';
import { useOnline } from '@/hooks/useOnline';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { describeLibrary } from './describeLibrary';
import { ImportProgress } from './ImportProgress';

/** What is imported, and the way to replace it. */
export function LibraryImporter({ library }: LibraryStatus): ReactNode {
  const { sending, failure, result, start } = useLibraryImport(library);
  const isOnline = useOnline();
  const label = library ? 'Import again' : 'Import library';
  return (
    <View className="gap-3">
      <ListRow
        icon="albums-outline"
        title={library?.source ?? 'No library yet'}
        subtitle={library ? describeLibrary(library) : 'Its songs fill your crates and join search.'}
      />
      {failure && <Banner tone="danger" title={`Couldn’t import ${failure.fileName}.`} message={failure.message} />}
      {result && (
        <Banner
          tone="success"
          title={`${countOf(result.trackCount, 'track')} imported.`}
          message={describeSkipped(result.skipped).join(' · ')}
        />
      )}
      {sending ? (
        <ImportProgress {...sending} />
      ) : (
        <Button
          variant="outline"
          icon="cloud-upload-outline"
          label={isOnline ? label : NEEDS_CONNECTION}
          disabled={!isOnline}
          onPress={start}
        />
      )}
      <Text variant="detail" tone="muted">
        In rekordbox, choose File › Export Collection in xml format. Traktor’s collection.nml, VirtualDJ’s database.xml,
        an Apple Music library, a Serato history CSV or an M3U8 works too. Clients never see your file paths.
      </Text>
    </View>
  );
}
