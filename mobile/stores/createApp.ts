import type { SignInReply } from '@dancecard/domain/accounts';
import { createStore, type StoreApi } from 'zustand';
import { createApi } from '@/services/api';
import { ApiError } from '@/services/apiError';
import type { Device } from '@/services/device';
import type { SearchSongs } from '@/services/songSearch';
import type { System } from '@/services/system';
import { hasExpired, openAccount, type Account } from './account';
import { createConnection, type Connection } from './connection';
import { profile } from './resources';

export interface App {
  device: Device;
  system: System;
  connection: Connection;
  /** `account` is undefined until the stored token has been read, and null while nobody is signed in. */
  session: StoreApi<{ account?: Account | null; hasExpired?: boolean }>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Also clears the user's cache and outbox. */
  signOut(): Promise<void>;
  close(): void;
}

export interface AppOptions {
  apiUrl: string;
  device: Device;
  system: System;
  searchSongs?: SearchSongs;
}

// Set from a sign-out until the server has heard of it. Meanwhile the token is kept only to be revoked.
const SIGNING_OUT = 'signing-out';

export function createApp({ apiUrl: givenUrl, device, system, searchSongs }: AppOptions): App {
  const apiUrl = givenUrl.replace(/\/+$/, '');
  const { tokenStore } = device;
  const { storage } = system;
  const connection = createConnection(apiUrl, system);
  const publicApi = createApi({ apiUrl, onReachable: connection.report });
  const session: App['session'] = createStore(() => ({}));
  const isSigningOut = async (): Promise<boolean> => (await storage.readAll(SIGNING_OUT)).length > 0;

  // Deleting an account cuts its socket, which can end the session before the sign-out that clears its data.
  let lastUserId: string | undefined;
  session.subscribe(({ account }) => (lastUserId = account?.userId ?? lastUserId));

  // Steps that touch the stored token run one after another.
  let lastStep = Promise.resolve();
  function inTurn(step: () => Promise<void>): Promise<void> {
    const done = lastStep.then(step);
    lastStep = done.catch(() => {});
    return done;
  }

  function leave(state: { hasExpired: boolean }): void {
    session.getState().account?.close();
    session.setState({ account: null, ...state });
  }

  function onExpired(): void {
    leave({ hasExpired: true });
    void inTurn(() => tokenStore.clear());
  }

  const open = (token: string): Promise<Account> =>
    openAccount(token, { apiUrl, system, connection, tokenStore, searchSongs, onExpired });

  async function finishSigningOut(): Promise<void> {
    if (!(await isSigningOut())) return;
    const token = await tokenStore.read();
    try {
      if (token)
        await createApi({ apiUrl, token: () => token, onReachable: connection.report }).send('POST', '/auth/signout');
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) return;
    }
    await tokenStore.clear();
    await storage.remove(SIGNING_OUT);
  }

  async function restore(): Promise<void> {
    const token = (await isSigningOut()) ? null : await tokenStore.read();
    if (token && !hasExpired(token)) session.setState({ account: await open(token) });
    else leave({ hasExpired: token !== null });
  }

  inTurn(restore).catch((error: Error) => {
    device.reportCrash(error);
    leave({ hasExpired: false });
  });
  const revoke = (): void => void inTurn(finishSigningOut);
  const subscriptions = [connection.onRestored(revoke), system.onForeground(revoke)];
  revoke();

  return {
    device,
    system,
    connection,
    session,
    requestCode: (email) => publicApi.send('POST', '/auth/code', { email }),
    async signIn(email, code) {
      const { token, user } = await publicApi.send<SignInReply>('POST', '/auth/signin', { email, code });
      await inTurn(async () => {
        await finishSigningOut();
        leave({ hasExpired: false });
        await tokenStore.write(token);
        await storage.remove(SIGNING_OUT);
        const account = await open(token);
        await account.cache.update(profile, () => user);
        session.setState({ account });
      });
    },
    async signOut() {
      leave({ hasExpired: false });
      await inTurn(async () => {
        await storage.removeWhere((key) => key.startsWith(`${lastUserId}/`));
        await storage.write(SIGNING_OUT, 'true');
      });
      revoke();
    },
    close() {
      session.getState().account?.close();
      for (const stop of [...subscriptions, connection.close]) stop();
    },
  };
}
