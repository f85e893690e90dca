import type { Refusal } from '@dancecard/domain/refusal';
import { createStore, type StoreApi } from 'zustand';
import { ApiError } from '@/services/apiError';
import { leftOutOf, type Command } from './commands';
import type { OutboxEntry, OutboxShelf } from './outboxShelf';

export type Outcome =
  { status: 'sent'; reply: unknown } | { status: 'queued' } | { status: 'refused'; refusal: Refusal };

export interface Outbox {
  /** `isHeldUp` is true while writes wait for the connection or the server. */
  store: StoreApi<{ entries: OutboxEntry[]; isHeldUp: boolean }>;
  /** If the write is refused, it stays in the outbox with its message until the user dismisses it. */
  enqueue(command: Command): void;
  /** For a form, which shows a refusal itself while it is open. Resolves as queued when the write has to wait. */
  submit(command: Command, isOpen?: () => boolean): Promise<Outcome>;
  retry(id: string): void;
  /** False when it is too late, because the write is sent or on its way. */
  discard(id: string): boolean;
  /** Listeners put an accepted write into the cache before it leaves the outbox. */
  onSent(listener: (entry: OutboxEntry, reply: unknown) => unknown): void;
  flush(): Promise<void>;
  close(): void;
}

interface OutboxOptions {
  shelf: OutboxShelf;
  send(entry: OutboxEntry): Promise<unknown>;
  describe(command: Command, ahead: OutboxEntry[]): string;
  isOnline(): boolean;
  newId(): string;
}

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 30_000;
const STORAGE_FULL: Refusal = {
  code: 'storage',
  message: 'This phone couldn’t store the change. Free some space and try again',
};

export const isQueued = (entry: OutboxEntry): boolean => !entry.refusal;

export async function openOutbox({ shelf, send, describe, isOnline, newId }: OutboxOptions): Promise<Outbox> {
  const restored = await shelf.read();
  const store: Outbox['store'] = createStore(() => ({ entries: restored, isHeldUp: restored.some(isQueued) }));
  const entries = (): OutboxEntry[] => store.getState().entries;
  const waitingForms = new Map<string, { resolve(outcome: Outcome): void; isOpen(): boolean }>();
  const sentListeners: Parameters<Outbox['onSent']>[0][] = [];
  const unsaved = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_MS;
  let sendingId: string | undefined;
  let isFlushing = false;
  let isClosed = false;

  function answerForm(id: string, outcome: Outcome): boolean {
    const form = waitingForms.get(id);
    waitingForms.delete(id);
    form?.resolve(outcome);
    return form?.isOpen() ?? false;
  }

  // An entry that stays on disk is sent again after a restart, and the server ignores the repeat.
  async function remove(id: string): Promise<void> {
    store.setState({ entries: entries().filter((entry) => entry.id !== id) });
    await shelf.remove(id).catch(() => {});
  }

  async function refuse(entry: OutboxEntry, refusal: Refusal): Promise<void> {
    if (answerForm(entry.id, { status: 'refused', refusal }) || !entries().includes(entry)) return remove(entry.id);
    const refused = { ...entry, refusal };
    store.setState({ entries: entries().map((other) => (other === entry ? refused : other)) });
    await shelf.save(refused).catch(() => {});
  }

  function holdUp(): void {
    store.setState({ isHeldUp: true });
    for (const id of [...waitingForms.keys()]) if (!unsaved.has(id)) answerForm(id, { status: 'queued' });
  }

  async function keepLeftOut(entry: OutboxEntry, reply: unknown): Promise<void> {
    const leftOut = leftOutOf(entry.command, reply);
    if (!leftOut || waitingForms.get(entry.id)?.isOpen()) return;
    const refused = { ...entry, ...leftOut, id: newId(), label: describe(leftOut.command, []) };
    store.setState({ entries: entries().flatMap((other) => (other === entry ? [entry, refused] : other)) });
    if (entries().includes(refused)) await shelf.save(refused).catch(() => {});
  }

  async function attempt(entry: OutboxEntry): Promise<'done' | 'later'> {
    sendingId = entry.id;
    try {
      const reply = await send(entry);
      if (isClosed) return 'later';
      await Promise.allSettled(sentListeners.map(async (listener) => listener(entry, reply)));
      await keepLeftOut(entry, reply);
      await remove(entry.id);
      answerForm(entry.id, { status: 'sent', reply });
    } catch (error) {
      sendingId = undefined;
      if (isClosed || !(error instanceof ApiError) || error.isTemporary) return 'later';
      await refuse(entry, error.refusal);
    }
    retryDelay = FIRST_RETRY_MS;
    return 'done';
  }

  async function flush(): Promise<void> {
    if (!isOnline() && entries().some(isQueued)) holdUp();
    if (isFlushing || isClosed) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    let next = entries().find(isQueued);
    while (next && !unsaved.has(next.id) && !isClosed && isOnline() && (await attempt(next)) === 'done')
      next = entries().find(isQueued);
    isFlushing = false;
    if (!next) return store.setState({ isHeldUp: false });
    if (isClosed || unsaved.has(next.id)) return;
    holdUp();
    retryTimer = setTimeout(flush, retryDelay);
    retryDelay = Math.min(retryDelay * 2, SLOWEST_RETRY_MS);
  }

  async function append({ id, command, label }: Pick<OutboxEntry, 'id' | 'command' | 'label'>): Promise<void> {
    if (isClosed)
      return void answerForm(id, { status: 'refused', refusal: { code: 'unauthenticated', message: 'Sign in again' } });
    const entry = {
      id,
      command,
      label,
      position: (entries().at(-1)?.position ?? 0) + 1,
      queuedAt: new Date().toISOString(),
    };
    unsaved.add(id);
    store.setState({ entries: [...entries().filter((other) => other.id !== id), entry] });
    await shelf.save(entry).catch(() => refuse(entry, STORAGE_FULL));
    unsaved.delete(id);
    await flush();
  }

  function add(id: string, given: Command): void {
    // As it will be after a restart: without the undefined fields that would blank out values in the overlay.
    const command: Command = JSON.parse(JSON.stringify(given));
    void append({ id, command, label: describe(command, entries().filter(isQueued)) });
  }

  return {
    store,
    enqueue: (command) => add(newId(), command),
    submit: (command, isOpen = () => true) =>
      new Promise((resolve) => {
        const id = newId();
        waitingForms.set(id, { resolve, isOpen });
        add(id, command);
      }),
    retry(id) {
      const entry = entries().find((candidate) => candidate.id === id);
      if (entry?.refusal) void append(entry);
    },
    discard(id) {
      const isWaiting = id !== sendingId && entries().some((entry) => entry.id === id);
      if (isWaiting) void remove(id).then(flush);
      return isWaiting;
    },
    onSent: (listener) => void sentListeners.push(listener),
    flush,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
