import { IDEA_HEADINGS, type IdeaTag } from '@dancecard/domain/ideas';
import { wantedSongs } from '@dancecard/domain/songLists';
import { useMemo, useState, type ReactNode } from 'react';
import { Banner, Button, LoadingState, SearchField, Sheet } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useOnline } from '@/hooks/useOnline';
import { useResource } from '@/hooks/useResource';
import { useSimilarSongs } from '@/hooks/useSimilarSongs';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { songIdeas } from '@/stores/resources';
import { CustomSongSheet } from './CustomSongSheet';
import { SearchResults } from './SearchResults';
import { SongOffers, type Picking } from './SongOffers';

function Ideas({ tag, ...picking }: Picking & { tag: IdeaTag }) {
  const { data, error } = useResource(songIdeas(tag));
  if (!data) return !error && <LoadingState label="Loading ideas" />;
  return <SongOffers {...picking} heading={IDEA_HEADINGS[tag]} songs={data} first={12} />;
}

function OwnSongs({ query, ...picking }: Picking & { query: string }) {
  const wanted = useMemo(() => wantedSongs(picking.listed), [picking.listed]);
  const similar = useSimilarSongs(wanted, query);
  return <SongOffers {...picking} heading="From this event" songs={query ? similar : wanted} first={4} />;
}

interface Props extends Picking {
  open: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** What to suggest before anything is typed. */
  ideas: IdeaTag;
}

export function SongSearchSheet({ open, onClose, title, subtitle, ideas, ...picking }: Props): ReactNode {
  const isOnline = useOnline();
  const [typed, setTyped] = useState('');
  if (!open && typed !== '') setTyped('');
  const query = typed.trim();
  const custom = useEditor<string>();
  const offersOwnSongs = !picking.list;
  const canType = isOnline || offersOwnSongs;

  return (
    <>
      <Sheet
        tall
        open={open}
        onClose={onClose}
        title={title}
        subtitle={subtitle}
        header={
          <SearchField
            label="Search songs or artists"
            value={typed}
            onChange={setTyped}
            readOnly={!canType}
            aria-disabled={!canType}
            className={canType ? '' : 'opacity-40'}
          />
        }
        footer={
          <Button
            label="Add a custom song"
            icon="create-outline"
            variant="outline"
            size="small"
            onPress={() => custom.edit(query)}
          />
        }
      >
        {!isOnline && (
          <Banner icon="cloud-offline-outline" title={NEEDS_CONNECTION} message="to search. Custom songs still work." />
        )}
        {offersOwnSongs && <OwnSongs {...picking} query={query} />}
        {query === '' ? <Ideas {...picking} tag={ideas} /> : isOnline && <SearchResults {...picking} query={query} />}
      </Sheet>
      {custom.props && <CustomSongSheet key={custom.key} {...custom.props} {...picking} />}
    </>
  );
}
