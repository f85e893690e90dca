import type { Page } from '@dancecard/domain/fields';
import { useMemo, useRef } from 'react';
import { useAccount } from '@/contexts/AppContext';
import type { Resource } from '@/stores/cache';
import { withNextPage } from '@/stores/resources';
import { useResource, type Loadable } from './useResource';
import { useStableCallback } from './useStableCallback';

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore(): Promise<void>;
}

/** `idOf` drops the second copy of an item that moved from one page to the next between loads. */
export function usePaged<Item>(resource: Resource<Page<Item>[]>, idOf: keyof Item): Paged<Item> {
  const { cache } = useAccount();
  const { data: pages, ...loading } = useResource(resource);
  const isLoadingMore = useRef(false);
  const hasMore = Boolean(pages?.at(-1)?.next);
  const data = useMemo(
    () => pages && [...new Map(pages.flatMap((page) => page.items).map((item) => [item[idOf], item])).values()],
    [pages, idOf],
  );

  const loadMore = useStableCallback(async () => {
    if (!hasMore || isLoadingMore.current) return;
    isLoadingMore.current = true;
    await cache.refresh(resource, (api, loaded = []) => withNextPage(api, resource.key, loaded));
    isLoadingMore.current = false;
  });
  return { ...loading, data, hasMore, loadMore };
}
