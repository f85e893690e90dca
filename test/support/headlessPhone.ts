import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { createApp } from '@/stores/createApp';
import { isQueued } from '@/stores/outbox';
import { overlay } from '@/stores/overlay';
import { startUnreliableApi } from './unreliableApi';

function memoryStorage(stored) {
  return {
    readAll: async (prefix) =>
      [...stored].flatMap(([key, value]) => (key.startsWith(prefix) ? [[key.slice(prefix.length), value]] : [])),
    write: async (key, value) => void stored.set(key, value),
    remove: async (key) => void stored.delete(key),
    removeWhere: async (matches) => [...stored.keys()].filter(matches).forEach((key) => stored.delete(key)),
  };
}

/** The app's real stores without its screens, talking to the test server through a `network` that can misbehave. */
export async function headlessPhone(server, email) {
  const network = await startUnreliableApi(server.url);
  const stored = new Map();
  const storage = memoryStorage(stored);
  let token = null;
  let onNetworkChange;
  const tokenStore = {
    read: async () => token,
    write: async (next) => void (token = next),
    clear: async () => void (token = null),
  };
  const system = {
    storage,
    newId: randomUUID,
    onNetworkChange: (listener) => ((onNetworkChange = listener), () => {}),
    onForeground: () => () => {},
  };

  const phone = {
    network,
    stored,
    storage,
    tokenStore,
    get account() {
      return phone.app.session.getState().account;
    },
    get entries() {
      return phone.account.outbox.store.getState().entries;
    },
    /** What a screen would show. */
    shown: (resource) => overlay(resource.key, phone.account.cache.read(resource), phone.entries.filter(isQueued)),
    enqueue: (command) => phone.account.outbox.enqueue(command),
    async restart() {
      phone.app?.close();
      phone.app = createApp({ apiUrl: network.url, device: { tokenStore, reportCrash: console.error }, system });
      await new Promise((resolve) => phone.app.session.subscribe(resolve));
    },
    async signIn(address) {
      await phone.app.requestCode(address);
      await phone.app.signIn(address, server.codeFor(address));
      await expect.poll(() => phone.account.live.socket.connected).toBe(true);
    },
    reportNetwork: (isConnected) => onNetworkChange(isConnected),
    goOffline() {
      network.cut();
      onNetworkChange(false);
    },
    goOnline() {
      network.restore();
      onNetworkChange(true);
    },
    drained: () => expect.poll(() => phone.entries.filter(isQueued), { timeout: 30_000 }).toEqual([]),
  };
  onTestFinished(() => {
    phone.app.close();
    network.stop();
  });
  await phone.restart();
  await phone.signIn(email);
  return phone;
}
