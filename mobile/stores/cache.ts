import type { Refusal } from '@dancecard/domain/refusal';
import { createStore, type StoreApi } from 'zustand';
import type { Api } from '@/services/api';
import { ApiError, refusalOf } from '@/services/apiError';
import { shareUnchanged } from '@/utils/shareUnchanged';
import type { CacheShelf } from './cacheShelf';

/** Something that the server holds. Two resources with one key are the same resource. */
export interface Resource<Data> {
  /** Its path in the API. */
  key: string;
  /** By default, a GET of the key. */
  load?(api: Api, previous: Data | undefined): Promise<Data>;
  /** What of it to keep for a cold start: by default all of it, and with null nothing. */
  toStored?: { trim(data: Data): Data }['trim'] | null;
}

export interface CacheEntry<Data = unknown> {
  data?: Data;
  /** Why the last load failed. */
  error?: Refusal;
}

export interface Cache {
  store: StoreApi<Record<string, CacheEntry | undefined>>;
  read<Data>(resource: Resource<Data>): Data | undefined;
  /** Loads it now, and again whenever it is invalidated or has failed for now. Returns how to stop. */
  watch<Data>(resource: Resource<Data>): () => void;
  /** Never rejects: a failure lands in the entry. Another `load`, such as of a further page, waits its turn. */
  refresh<Data>(resource: Resource<Data>, load?: Resource<Data>['load']): Promise<void>;
  /** Applies a change that the server has already made. */
  update<Data>(resource: Resource<Data>, change: (data: Data | undefined) => Data | undefined): Promise<void>;
  invalidate(matches?: (key: string) => boolean): void;
  close(): void;
}

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

export function createCache(api: Api, shelf: CacheShelf, isOnline: () => boolean): Cache {
  const store: Cache['store'] = createStore(() =>
    Object.fromEntries(shelf.restored.map(([key, data]) => [key, { data }])),
  );
  const watched = new Map<string, { resource: Resource<unknown>; watchers: number }>();
  const lastLoads = new Map<string, Promise<void>>();
  const waitingRefreshes = new Set<string>();
  const updatedDuringLoad = new Set<string>();
  const failedForNow = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_MS;
  let isClosed = false;

  const read = <Data>({ key }: Resource<Data>): Data | undefined => store.getState()[key]?.data as Data | undefined;

  async function put<Data>(resource: Resource<Data>, entry: CacheEntry<Data>): Promise<void> {
    const { key, toStored } = watched.get(resource.key)?.resource ?? resource;
    const before = store.getState()[key];
    const after = shareUnchanged(before, entry);
    if (isClosed || after === before) return;
    store.setState({ [key]: after });
    if (after.data === undefined) await shelf.remove(key);
    else if (after.data !== before?.data && toStored !== null)
      await shelf.save(key, toStored?.(after.data) ?? after.data, [...watched.keys()]);
  }

  // Offline there is no need, since everything is loaded on reconnect.
  function scheduleRetry(): void {
    const isDue = (key: string): boolean => failedForNow.has(key);
    if (![...watched.keys()].some(isDue)) return void (retryDelay = FIRST_RETRY_MS);
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      retryDelay = Math.min(retryDelay * 2, SLOWEST_RETRY_MS);
      if (isOnline()) invalidate(isDue);
    }, retryDelay);
  }

  async function fetchEntry<Data>(resource: Resource<Data>, load: Resource<Data>['load']): Promise<CacheEntry<Data>> {
    try {
      const data = await (load ? load(api, read(resource)) : api.get<Data>(resource.key));
      failedForNow.delete(resource.key);
      return { data };
    } catch (error) {
      const failure = error instanceof ApiError ? error : undefined;
      if (failure?.isTemporary) failedForNow.add(resource.key);
      else failedForNow.delete(resource.key);
      const isGone = failure?.status === 403 || failure?.status === 404;
      return { data: isGone ? undefined : read(resource), error: refusalOf(error) };
    }
  }

  async function loadNow<Data>(resource: Resource<Data>, load: Resource<Data>['load']): Promise<void> {
    if (isClosed) return;
    updatedDuringLoad.delete(resource.key);
    const entry = await fetchEntry(resource, load);
    if (isClosed) return;
    // A reply that was on its way during an update may predate that change.
    if (updatedDuringLoad.has(resource.key)) return loadNow(resource, load);
    scheduleRetry();
    await put(resource, entry);
  }

  function invalidate(matches: (key: string) => boolean = () => true): void {
    for (const [key, { resource }] of watched) if (matches(key)) void refresh(resource);
  }

  function refresh<Data>(resource: Resource<Data>, load?: Resource<Data>['load']): Promise<void> {
    const { key } = resource;
    if (!load && waitingRefreshes.has(key)) return lastLoads.get(key)!;
    if (!load) waitingRefreshes.add(key);
    const loaded = Promise.resolve(lastLoads.get(key)).then(() => {
      if (!load) waitingRefreshes.delete(key);
      return loadNow(resource, load ?? resource.load);
    });
    lastLoads.set(key, loaded);
    return loaded;
  }

  return {
    store,
    read,
    refresh,
    watch(resource) {
      const watch = watched.get(resource.key) ?? { resource, watchers: 0 };
      watched.set(resource.key, watch);
      watch.watchers++;
      void refresh(resource);
      return () => {
        if (--watch.watchers > 0) return;
        watched.delete(resource.key);
        if (resource.toStored === null) store.setState(({ [resource.key]: _dropped, ...rest }) => rest, true);
      };
    },
    async update(resource, change) {
      updatedDuringLoad.add(resource.key);
      const data = change(read(resource));
      if (data !== read(resource)) await put(resource, { data });
    },
    invalidate,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
