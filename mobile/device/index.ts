import type { Device } from '@/services/device';
import { addToCalendar } from './calendar';
import { CheckoutBrowser } from './CheckoutBrowser';
import { startCrashReports } from './crashReports';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { createPush } from './push';
import { shareText } from './shareText';
import { tokenStore } from './tokenStore';

export function createPhoneDevice(settings: { bugsnagKey?: string; pushProjectId?: string }): Device {
  return {
    reportCrash: startCrashReports(settings.bugsnagKey),
    push: createPush(settings.pushProjectId),
    tokenStore,
    DateTimePicker,
    CheckoutBrowser,
    shareText,
    files,
    addToCalendar,
  };
}
