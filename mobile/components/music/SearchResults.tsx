import type { ReactNode } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useSongSearch } from '@/hooks/useSongSearch';
import { SongOffers, type Picking } from './SongOffers';

export function SearchResults({ query, ...picking }: Picking & { query: string }): ReactNode {
  const { status, results, retry } = useSongSearch(query);
  if (status === 'failed') {
    return <ErrorState title="Search didn’t work" message="You can also add it as a custom song." onRetry={retry} />;
  }
  if (results.length > 0) {
    return <SongOffers {...picking} heading="Results" songs={results} isSearching={status === 'searching'} />;
  }
  return status === 'searching' ? (
    <LoadingState label="Searching" />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No songs found"
      message="Try the title or the artist alone, or add it as a custom song."
    />
  );
}
