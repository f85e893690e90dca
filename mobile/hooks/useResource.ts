import type { Refusal } from '@dancecard/domain/refusal';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/contexts/AppContext';
import type { Resource } from '@/stores/cache';
import { isQueued } from '@/stores/outbox';
import { overlay, showsIn } from '@/stores/overlay';
import { useStableCallback } from './useStableCallback';

export interface Loadable<Data> {
  /** Undefined until the first load. */
  data: Data | undefined;
  /** Why the last load failed. */
  error: Refusal | undefined;
  refresh(): Promise<void>;
}

/** The cached server state with the outbox laid over it, kept fresh while the component is mounted. */
export function useResource<Data>(resource: Resource<Data>): Loadable<Data> {
  const { cache, outbox } = useAccount();
  const { key } = resource;
  const cached = useStore(cache.store, (entries) => entries[key]?.data as Data | undefined);
  const error = useStore(cache.store, (entries) => entries[key]?.error);
  const writes = useStore(
    outbox.store,
    useShallow(({ entries }) => entries.filter((entry) => isQueued(entry) && showsIn(key, entry.command))),
  );
  const data = useMemo(() => overlay(key, cached, writes), [key, cached, writes]);

  const watch = useStableCallback(() => cache.watch(resource));
  useEffect(watch, [watch, cache, key]);
  return { data, error, refresh: useStableCallback(() => cache.refresh(resource)) };
}
