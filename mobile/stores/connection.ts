import { createStore, type StoreApi } from 'zustand';
import { createApi } from '@/services/api';
import type { System } from '@/services/system';

/** Online means that our server answers, whatever the network reports. */
export interface Connection {
  store: StoreApi<{ isOnline: boolean }>;
  isOnline(): boolean;
  report(isOnline: boolean): void;
  /** Asks the server now. */
  probe(): Promise<boolean>;
  onRestored(listener: () => void): () => void;
  close(): void;
}

const FIRST_PROBE_MS = 500;
const SLOWEST_PROBE_MS = 8000;

export function createConnection(apiUrl: string, system: System): Connection {
  const store = createStore(() => ({ isOnline: true }));
  const api = createApi({ apiUrl, onReachable: report });
  const isOnline = (): boolean => store.getState().isOnline;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelay = FIRST_PROBE_MS;
  let isClosed = false;

  function report(isReachable: boolean): void {
    clearTimeout(probeTimer);
    if (isClosed) return;
    if (isReachable) probeDelay = FIRST_PROBE_MS;
    else probeTimer = setTimeout(probe, probeDelay);
    if (isReachable !== isOnline()) store.setState({ isOnline: isReachable });
  }

  async function probe(): Promise<boolean> {
    probeDelay = Math.min(probeDelay * 2, SLOWEST_PROBE_MS);
    await api.get('/health').catch(() => {});
    return isOnline();
  }

  const stopListening = system.onNetworkChange((isConnected) => (isConnected ? void probe() : report(false)));

  return {
    store,
    isOnline,
    report,
    probe,
    onRestored: (listener) => store.subscribe((state) => state.isOnline && listener()),
    close() {
      isClosed = true;
      clearTimeout(probeTimer);
      stopListening();
    },
  };
}
