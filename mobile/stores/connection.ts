import { createStore, type StoreApi } from 'zustand';
import { createApi } from '@/services/api';
import type { System } from '@/services/system';

/** Online means that our server answers, whatever the network reports. */
export interface Connection {
  store: StoreApi<{ isOnline: boolean }>;
  isOnline(): boolean;
  /** One request can go unanswered while all others work, so that only prompts a probe. */
  report(wasAnswered: boolean): void;
  /** Asks the server now. */
  probe(): Promise<boolean>;
  onLost(listener: () => void): () => void;
  onRestored(listener: () => void): () => void;
  close(): void;
}

const FIRST_PROBE_MS = 500;
const SLOWEST_PROBE_MS = 8000;
const SILENCE_MS = 6000;

export function createConnection(apiUrl: string, system: System): Connection {
  const store = createStore(() => ({ isOnline: true }));
  const api = createApi({ apiUrl, onReachable: report });
  const isOnline = (): boolean => store.getState().isOnline;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelay = FIRST_PROBE_MS;
  let openProbes = 0;
  let answers = 0;
  let isClosed = false;

  function settle(isReachable: boolean): void {
    clearTimeout(probeTimer);
    if (isClosed) return;
    if (isReachable) probeDelay = FIRST_PROBE_MS;
    else probeTimer = setTimeout(probe, probeDelay);
    if (isReachable !== isOnline()) store.setState({ isOnline: isReachable });
  }

  function report(wasAnswered: boolean): void {
    if (wasAnswered) {
      answers++;
      settle(true);
    } else if (isOnline() && openProbes === 0) void probe();
  }

  async function probe(): Promise<boolean> {
    if (isClosed) return false;
    const answersBefore = answers;
    probeDelay = Math.min(probeDelay * 2, SLOWEST_PROBE_MS);
    openProbes++;
    const isSilent = await api.get('/health', isOnline() ? SILENCE_MS : undefined).then(
      () => false,
      ({ status }) => status === 0,
    );
    openProbes--;
    // Another request was answered meanwhile, so this silence may be old news.
    if (isSilent && answers !== answersBefore) return probe();
    if (isSilent) settle(false);
    return isOnline();
  }

  const subscriptions = [
    system.onNetworkChange((isConnected) => (isConnected ? void probe() : settle(false))),
    system.onForeground(probe),
  ];
  void probe();

  return {
    store,
    isOnline,
    report,
    probe,
    onLost: (listener) => store.subscribe((state) => state.isOnline || listener()),
    onRestored: (listener) => store.subscribe((state) => state.isOnline && listener()),
    close() {
      isClosed = true;
      clearTimeout(probeTimer);
      for (const stop of subscriptions) stop();
    },
  };
}
