import type { Device } from '@/services/device';

const TOKEN_KEY = 'dancecard.pushToken';
const OPENED = 'dancecard:push-open';

/** Does what tapping the notification would do on a phone. */
export function openPush(data: unknown): void {
  window.dispatchEvent(new CustomEvent(OPENED, { detail: data }));
}

export const push: Device['push'] = {
  async register() {
    const token = sessionStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    sessionStorage.setItem(TOKEN_KEY, token);
    return { token };
  },
  onOpen(listener) {
    const report = (event: Event) => listener((event as CustomEvent).detail);
    window.addEventListener(OPENED, report);
    return () => window.removeEventListener(OPENED, report);
  },
};
