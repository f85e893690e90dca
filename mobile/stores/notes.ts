import { createStore, type StoreApi } from 'zustand';
import type { Storage } from '@/services/system';
import { readValues } from './storedValues';

/** Small values that stay on this phone, such as drafts. */
export interface Notes {
  store: StoreApi<Record<string, unknown>>;
  /** Undefined forgets it. */
  keep(name: string, value: unknown): void;
  close(): void;
}

export async function openNotes(storage: Storage, prefix: string): Promise<Notes> {
  const stored = await readValues(storage, prefix);
  const store: Notes['store'] = createStore(() => Object.fromEntries(stored.map(({ key, value }) => [key, value])));
  let isClosed = false;
  return {
    store,
    keep(name, value) {
      if (isClosed) return;
      store.setState({ [name]: value });
      void (value === undefined ? storage.remove(prefix + name) : storage.write(prefix + name, JSON.stringify(value)));
    },
    close: () => void (isClosed = true),
  };
}
