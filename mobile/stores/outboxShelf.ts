import type { Refusal } from '@dancecard/domain/refusal';
import type { Storage } from '@/services/system';
import type { Command } from './commands';
import { readValues } from './storedValues';

export interface OutboxEntry {
  /** Its Idempotency-Key, or a message's clientId. */
  id: string;
  position: number;
  command: Command;
  label: string;
  queuedAt: string;
  /** Once set, the entry is no longer sent or laid over the cache. It stays until it is dismissed or retried. */
  refusal?: Refusal;
}

/** Raise it, and convert older entries in `read`, whenever OutboxEntry or Command changes shape. */
const FORMAT = 1;

/** The outbox on disk: one key for each entry, so that no value grows large. */
export interface OutboxShelf {
  read(): Promise<OutboxEntry[]>;
  save(entry: OutboxEntry): Promise<void>;
  remove(id: string): Promise<void>;
}

export function outboxShelf(storage: Storage, prefix: string): OutboxShelf {
  return {
    async read() {
      const stored = await readValues<{ format: number; entry?: OutboxEntry }>(storage, prefix);
      // Entries written by a later release are left for it.
      return stored
        .flatMap(({ value: { format, entry } }) => (format === FORMAT && entry?.command ? [entry] : []))
        .sort((a, b) => a.position - b.position);
    },
    save: (entry) => storage.write(prefix + entry.id, JSON.stringify({ format: FORMAT, entry })),
    remove: (id) => storage.remove(prefix + id),
  };
}
