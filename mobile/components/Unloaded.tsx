import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/useResource';
import { useOnline } from '@/hooks/useOnline';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { EmptyState, ErrorState, LoadingState } from './ui';

/** What to show in place of something that has no data yet. */
export function Unloaded({ error, refresh }: Pick<Loadable<unknown>, 'error' | 'refresh'>): ReactNode {
  const isOnline = useOnline();
  if (error?.code === 'not_found' || error?.code === 'invalid') {
    return (
      <EmptyState icon="disc-outline" title="Not found" message="It was removed, or it belongs to another account." />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={NEEDS_CONNECTION}
        message="This isn’t saved on your phone yet. It will load when you’re back online."
      />
    );
  }
  return error && error.code !== 'offline' ? (
    <ErrorState message={error.message} onRetry={refresh} />
  ) : (
    <LoadingState />
  );
}
