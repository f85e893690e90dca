import type { Device } from '@/services/device';

const TOKEN_KEY = 'dancecard.pushToken';
/** Unset means allowed. With 'not-asked', the user agrees to the first prompt. */
const PERMISSION_KEY = 'dancecard.pushPermission';
/** As on a phone, a tap waits until the app listens, also across a start. */
const TAP_KEY = 'dancecard.pushTap';
const TAPPED = 'dancecard:push-tap';

/** Does what tapping the notification would do on a phone. */
export function openPush(data: unknown): void {
  sessionStorage.setItem(TAP_KEY, JSON.stringify(data));
  window.dispatchEvent(new Event(TAPPED));
}

export const push: Device['push'] = {
  async register({ mayAsk }) {
    const reason = sessionStorage.getItem(PERMISSION_KEY);
    if (reason === 'denied' || (reason === 'not-asked' && !mayAsk)) return { token: null, reason };
    sessionStorage.removeItem(PERMISSION_KEY);
    const token = sessionStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    sessionStorage.setItem(TOKEN_KEY, token);
    return { token };
  },
  // The user allows notifications there, and comes back.
  openSettings() {
    sessionStorage.removeItem(PERMISSION_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
  onOpen(listener) {
    function report() {
      const tap = sessionStorage.getItem(TAP_KEY);
      sessionStorage.removeItem(TAP_KEY);
      if (tap) listener(JSON.parse(tap));
    }
    window.addEventListener(TAPPED, report);
    report();
    return () => window.removeEventListener(TAPPED, report);
  },
};
