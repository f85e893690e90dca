import { z } from 'zod';
import { cents, optionalText, requiredText, wholeNumber } from './fields';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import { refuseField, type Refusal } from './refusal';
import { addDays, formatMinutes, lengthInMinutes, MINUTES_PER_DAY, type Hours } from './time';
import { countOf } from './words';

export interface Package {
  id: string;
  tier: 'diamond' | 'golden' | 'silver';
  name: string;
  /** In cents, like the deposit. */
  price: number;
  deposit: number;
  hours: number;
  /** Its services, one a line. */
  description: string;
  active: boolean;
}

export const MIN_DEPOSIT_CENTS = 100;
const HOURS_RANGE = 'Hours must be between 0.5 and 24';

export const packageSchema = z.object({
  name: requiredText('Name', MAX_LENGTH.name),
  price: cents('Price', MIN_DEPOSIT_CENTS),
  deposit: cents('Deposit', MIN_DEPOSIT_CENTS),
  hours: z
    .number(HOURS_RANGE)
    .min(0.5, HOURS_RANGE)
    .max(24, HOURS_RANGE)
    .multipleOf(0.25, 'Use quarter hours, like 4.5'),
  description: optionalText('Description', MAX_LENGTH.description),
  active: z.boolean(),
});
export const packageEditSchema = packageSchema.partial();
export type PackageEdit = z.infer<typeof packageEditSchema>;

export function checkDeposit(
  { price, deposit }: Pick<Package, 'price' | 'deposit'>,
  field = 'deposit',
): Refusal | null {
  return deposit > price ? refuseField(field, 'The deposit can’t be more than the price') : null;
}

export function servicesOf(description: string): string[] {
  return description
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*[-•*]\s+/, '').trim())
    .filter(Boolean);
}

export function overtimeNotice(event: Hours, packageHours: number): string | null {
  const extra = lengthInMinutes(event) - packageHours * 60;
  return extra > 0
    ? `This event runs ${formatMinutes(extra)} longer than the ${countOf(packageHours, 'hour')} included.`
    : null;
}

export const settingsSchema = z.object({
  businessName: optionalText('Business name', MAX_LENGTH.name),
  venmoHandle: optionalText('Venmo handle', MAX_LENGTH.name).regex(
    /^(@?[\w-]+)?$/,
    'Enter only the handle, like @Night-Owl-DJs',
  ),
  zelleInstructions: optionalText('Zelle instructions', MAX_LENGTH.description),
  cashNote: optionalText('Cash note', MAX_LENGTH.description),
  eventsPerDay: wholeNumber('Events per day', 1, MAX_COUNT.eventsPerDay),
});
export const settingsEditSchema = settingsSchema.partial();
export type SettingsEdit = z.infer<typeof settingsEditSchema>;

export interface Settings extends z.infer<typeof settingsSchema> {
  /** Whether the server has Square settings, and so offers card and Square. */
  cardPayments: boolean;
  timeZone: string;
  today: string;
  todayEndsAt: string;
}

/** How clients see the business, also before it has filled in its name. */
export function businessLabel(businessName: string | undefined): string {
  return businessName || 'Your DJ';
}

/** The business's date now, carried forward from what the server last said. */
export function currentDate({ today, todayEndsAt }: Pick<Settings, 'today' | 'todayEndsAt'>, now: Date): string {
  const minutesPast = (now.getTime() - Date.parse(todayEndsAt)) / 60_000;
  return minutesPast < 0 ? today : addDays(today, Math.floor(minutesPast / MINUTES_PER_DAY) + 1);
}
