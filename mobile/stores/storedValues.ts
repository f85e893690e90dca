import type { Storage } from '@/services/system';

interface Stored<Value> {
  key: string;
  text: string;
  value: Value;
}

/** The JSON values stored under a prefix. A damaged one is left out, so that it can't lock the user out of the rest. */
export async function readValues<Value>(storage: Storage, prefix: string): Promise<Stored<Value>[]> {
  return (await storage.readAll(prefix)).flatMap(([key, text]) => {
    try {
      const value = JSON.parse(text) as Value | null;
      return value === null ? [] : [{ key, text, value }];
    } catch {
      return [];
    }
  });
}
