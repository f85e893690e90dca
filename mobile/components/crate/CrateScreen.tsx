import type { EventRecord } from '@dancecard/domain/events';
import type { Crate, CrateSong } from '@dancecard/domain/library';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, ListScreen, SectionTitle, Sheet, TextLink } from '@/components/ui';
import { LibraryImporter } from '@/components/library/LibraryImporter';
import { CrateExports } from './CrateExports';
import { CrateRow } from './CrateRow';
import { CrateSummary } from './CrateSummary';
import { VersionSheet } from './VersionSheet';

const SECTIONS: Record<CrateSong['status'], string> = {
  banned: 'Left out: also on Do Not Play',
  missing: 'Missing',
  several: 'Choose a version',
  found: 'Ready to play',
};

export function CrateScreen({ event, crate: { library, songs } }: { event: EventRecord; crate: Crate }): ReactNode {
  const [openSongId, setOpenSongId] = useState<string>();
  const [isLibraryOpen, setLibraryOpen] = useState(false);
  const openLibrary = () => setLibraryOpen(true);
  const rows = library
    ? Object.keys(SECTIONS).flatMap((section) => songs.filter(({ status }) => status === section))
    : [];
  const owned = rows.filter(({ status }) => status !== 'missing').length;

  const empty = library ? (
    <EmptyState
      icon="musical-notes-outline"
      title="No songs yet"
      message="Songs on Must-Play and Love List are matched with your library here."
      action={{ label: 'Open Music', onPress: () => router.push(`/events/${event.id}/music`) }}
    />
  ) : (
    <EmptyState
      icon="albums-outline"
      title="Bring in your library"
      message="See which of their songs you already own, and get a playlist that opens in your DJ software."
      action={{ label: 'Import your library', onPress: openLibrary }}
    />
  );

  return (
    <>
      <ListScreen
        back={`/events/${event.id}`}
        title="Crate"
        subtitle={event.name}
        actions={library && <TextLink label="Library" onPress={openLibrary} />}
        footer={
          songs.length > 0 && <CrateExports event={event} hasPlaylist={rows.some(({ versionId }) => versionId)} />
        }
        list={{
          data: rows,
          ListEmptyComponent: empty,
          renderItem: ({ item, index }) => (
            <>
              {item.status !== rows[index - 1]?.status && (
                <SectionTitle title={SECTIONS[item.status]} className="pt-4" />
              )}
              <CrateRow song={item} onOpen={() => setOpenSongId(item.id)} />
            </>
          ),
        }}
      >
        {library && rows.length > 0 && <CrateSummary library={library} owned={owned} wanted={rows.length} />}
      </ListScreen>
      <VersionSheet
        eventId={event.id}
        song={songs.find(({ id }) => id === openSongId)}
        onClose={() => setOpenSongId(undefined)}
      />
      <Sheet open={isLibraryOpen} onClose={() => setLibraryOpen(false)} title="Your library">
        <LibraryImporter library={library} />
      </Sheet>
    </>
  );
}
