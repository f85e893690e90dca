import type { Storage } from '@/services/system';
import { readValues } from './storedValues';

// Android stores 6 MB in all and can't read back a value over 2 MB. The rest is left for the outbox.
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_VALUE_BYTES = 1_500_000;

/** The part of the cache that survives a restart. */
export interface CacheShelf {
  restored: [key: string, data: unknown][];
  /** Makes room by dropping what was saved longest ago, and the keys in `precious` last, from its end. */
  save(key: string, data: unknown, precious: string[]): Promise<void>;
  remove(key: string): Promise<void>;
}

/** No less than the text's size in UTF-8. */
const sizeOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, '').length;

export async function openCacheShelf(storage: Storage, prefix: string): Promise<CacheShelf> {
  const stored = (await readValues<{ savedAt: number; data: unknown }>(storage, prefix).catch(() => []))
    .map(({ key, text, value }) => ({ ...value, key, size: sizeOf(text) }))
    .sort((a, b) => a.savedAt - b.savedAt);
  const sizes = new Map(stored.map(({ key, size }) => [key, size]));
  const total = (): number => [...sizes.values()].reduce((sum, size) => sum + size, 0);

  // The server has everything that the cache has, so a failure here loses nothing.
  // In a debug build, Hermes hides an async function's parameters from the function declarations inside it.
  const remove = async (key: string): Promise<void> => {
    if (sizes.delete(key)) await storage.remove(prefix + key).catch(() => {});
  };

  return {
    restored: stored.map(({ key, data }) => [key, data]),
    remove,
    async save(key, data, precious) {
      const text = JSON.stringify({ savedAt: Date.now(), data });
      const size = sizeOf(text);
      if (size > MAX_VALUE_BYTES) return remove(key);
      sizes.delete(key);
      sizes.set(key, size);
      const expendable = [...sizes.keys()].filter((other) => !precious.includes(other)).concat([...precious].reverse());
      while (total() > MAX_TOTAL_BYTES) void remove(expendable.shift()!);
      if (sizes.has(key)) await storage.write(prefix + key, text).catch(() => {});
    },
  };
}
