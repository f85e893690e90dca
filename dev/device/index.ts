import type { Device } from '@/services/device';
import { addToCalendar } from './calendar';
import { CheckoutBrowser } from './CheckoutBrowser';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { push } from './push';
import { shareText } from './ShareDialog';

const TOKEN_KEY = 'dancecard.token';

export const browserDevice: Device = {
  tokenStore: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  DateTimePicker,
  CheckoutBrowser,
  shareText,
  files,
  addToCalendar,
  push,
  reportCrash: (error) => console.error(error),
};
