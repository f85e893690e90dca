import type { Role, SignInReply, TokenClaims } from '@dancecard/domain/accounts';
import { jwtDecode } from 'jwt-decode';
import { createApi, type Api } from '@/services/api';
import type { TokenStore } from '@/services/device';
import { createLive, type Live } from '@/services/live';
import { songSearchThrough, type SearchSongs } from '@/services/songSearch';
import type { System } from '@/services/system';
import { createCache, type Cache } from './cache';
import { openCacheShelf } from './cacheShelf';
import { eventIdOf } from './commands';
import { describeCommand } from './commandWording';
import type { Connection } from './connection';
import { absorb, deliver } from './delivery';
import { openNotes, type Notes } from './notes';
import { openOutbox, type Outbox } from './outbox';
import { outboxShelf } from './outboxShelf';
import { overlay } from './overlay';
import { dependsOnBusiness, dependsOnEvent, eventDetail } from './resources';
import { saveAhead } from './savedAhead';
import { followThreads } from './threads';

/** All that belongs to one sign-in. Once closed it sends and stores nothing, so late replies reach nobody else. */
export interface Account {
  userId: string;
  role: Role;
  api: Api;
  live: Live;
  cache: Cache;
  outbox: Outbox;
  notes: Notes;
  searchSongs: SearchSongs;
  newId(): string;
  close(): void;
}

interface AccountOptions {
  apiUrl: string;
  system: System;
  connection: Connection;
  tokenStore: TokenStore;
  searchSongs?: SearchSongs;
  onExpired(): void;
}

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

export function hasExpired(token: string): boolean {
  return jwtDecode<TokenClaims>(token).exp * 1000 <= Date.now();
}

export async function openAccount(firstToken: string, options: AccountOptions): Promise<Account> {
  const { apiUrl, system, connection, tokenStore } = options;
  const { storage, newId } = system;
  const { sub: userId, role } = jwtDecode<TokenClaims>(firstToken);
  let token = firstToken;
  let isClosed = false;

  const credentials = { apiUrl, token: () => token, onUnauthenticated: () => void (isClosed || options.onExpired()) };
  const api = createApi({ ...credentials, onReachable: connection.report });
  const live = createLive(credentials);

  // Another user's cache goes. Their outbox and notes wait for them to sign in again.
  const cachePrefix = `${userId}/cache/${role}`;
  await storage.removeWhere((key) => key.includes('/cache/') && !key.startsWith(cachePrefix));
  const cache = createCache(api, await openCacheShelf(storage, cachePrefix), connection.isOnline);
  const notes = await openNotes(storage, `${userId}/notes/`);
  const outbox = await openOutbox({
    shelf: outboxShelf(storage, `${userId}/outbox/`),
    send: (entry) => deliver({ api, live, connection }, entry),
    describe(command, ahead) {
      const event = eventDetail(eventIdOf(command) ?? '');
      return describeCommand(command, overlay(event.key, cache.read(event), ahead));
    },
    isOnline: connection.isOnline,
    newId,
  });
  outbox.onSent((entry, reply) => absorb(cache, entry, reply));
  followThreads({ live, cache, outbox, role });

  async function renewToken(): Promise<void> {
    if (Date.now() - jwtDecode<TokenClaims>(token).iat * 1000 < RENEW_AFTER_MS) return;
    const renewed = await api.send<SignInReply>('POST', '/auth/refresh');
    if (isClosed) return;
    token = renewed.token;
    await tokenStore.write(token);
  }

  function catchUp(): void {
    if (hasExpired(token)) return credentials.onUnauthenticated();
    live.connect();
    cache.invalidate();
    void outbox.flush();
    renewToken().catch(() => {});
  }

  function pause(): void {
    live.disconnect();
    void outbox.flush();
  }

  live.socket
    .on('connect', () => (connection.isOnline() ? catchUp() : connection.report(true)))
    .on('disconnect', () => connection.report(false))
    .on('event:changed', ({ eventId }) => cache.invalidate((key) => dependsOnEvent(key, eventId)))
    .on('business:changed', () => cache.invalidate(dependsOnBusiness));
  const subscriptions = [
    saveAhead(cache, role),
    connection.onLost(pause),
    connection.onRestored(catchUp),
    system.onForeground(catchUp),
  ];
  live.connect();
  void outbox.flush();

  function close(): void {
    isClosed = true;
    for (const stop of [...subscriptions, outbox.close, cache.close, notes.close, live.close]) stop();
  }

  const searchSongs = options.searchSongs ?? songSearchThrough(api);
  return { userId, role, api, live, cache, outbox, notes, searchSongs, newId, close };
}
