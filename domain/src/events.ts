import { z } from 'zod';
import type { Role } from './accounts';
import { MIN_DEPOSIT_CENTS, type Package } from './business';
import type { Dedication } from './dedications';
import {
  cents,
  dateField,
  emailField,
  idField,
  optionalText,
  phoneField,
  requiredText,
  timeField,
  wholeNumber,
} from './fields';
import type { Ledger } from './ledger';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import type { Song } from './music';
import type { Checkout, Payment, PaymentMethod } from './payments';
import { refuse, refuseField, type Refusal } from './refusal';
import { isOpen, type EventStatus } from './status';
import type { Hours } from './time';
import type { TimelineItem } from './timeline';

export const EVENT_TYPES = ['wedding', 'birthday', 'corporate', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const TYPE_LABELS: Record<EventType, string> = {
  wedding: 'Wedding',
  birthday: 'Birthday',
  corporate: 'Corporate',
  other: 'Other',
};

export const eventFieldsSchema = z.object({
  name: requiredText('Event name', MAX_LENGTH.name),
  type: z.enum(EVENT_TYPES, 'Choose wedding, birthday, corporate or other'),
  date: dateField,
  startTime: timeField,
  endTime: timeField,
  // People often book the DJ before the venue.
  venueName: optionalText('Venue name', MAX_LENGTH.name),
  venueAddress: optionalText('Venue address', MAX_LENGTH.address),
  guestCount: wholeNumber('Guest count', 1, MAX_COUNT.guests),
  requirements: optionalText('Special requirements', MAX_LENGTH.description),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

/** Whom a provider books for. The name and phone stand in until the client gives their own. */
export const contactSchema = z.object({
  clientEmail: emailField,
  clientName: optionalText('Client name', MAX_LENGTH.name).optional(),
  clientPhone: phoneField.optional(),
});

const clientChoiceSchema = z.object({ packageId: idField });
const agreedChoiceSchema = clientChoiceSchema.extend({
  priceCents: cents('Price', MIN_DEPOSIT_CENTS).optional(),
  depositCents: cents('Deposit', MIN_DEPOSIT_CENTS).optional(),
});
export type PackageChoice = z.infer<typeof agreedChoiceSchema>;
export const packageChoiceSchemas: Record<Role, z.ZodType<PackageChoice>> = {
  client: clientChoiceSchema,
  provider: agreedChoiceSchema,
};

const ownEventSchema = eventFieldsSchema
  .partial({ venueName: true, venueAddress: true, requirements: true })
  .extend({ id: idField.optional() });
export type NewEvent = z.infer<typeof ownEventSchema> & Partial<z.infer<typeof contactSchema> & PackageChoice>;
export const newEventSchemas: Record<Role, z.ZodType<NewEvent>> = {
  client: ownEventSchema,
  provider: ownEventSchema.extend(contactSchema.shape).extend(agreedChoiceSchema.partial().shape),
};

const providerEditSchema = eventFieldsSchema.extend({ ...contactSchema.shape, overbook: z.boolean() }).partial();
export type EventEdit = z.infer<typeof providerEditSchema>;
export const eventEditSchemas: Record<Role, z.ZodType<EventEdit>> = {
  client: eventFieldsSchema.partial(),
  provider: providerEditSchema,
};

export interface EventSummary extends EventFields, Ledger {
  id: string;
  clientId: string;
  /** The client's name, or their e-mail address until one is known. */
  clientName: string;
  status: EventStatus;
  declineReason: string | null;
  packageId: string | null;
  packageName: string | null;
  priceCents: number;
  depositCents: number;
  /** Its deposit arrived after the date had filled, and the provider has yet to decide. */
  dateConflict: boolean;
  /** The pending payment that has waited longest. */
  oldestPending: { method: PaymentMethod; amountCents: number; createdAt: string } | null;
  hasSongs: boolean;
  hasTimeline: boolean;
  /** Both counts are those of the side that asks. */
  unreadMessages: number;
  unseenUpdates: number;
  createdAt: string;
  updatedAt: string;
}

/** What a write to an event returns. */
export interface EventRecord extends EventSummary {
  /** Null once the account is deleted. */
  clientEmail: string | null;
  clientPhone: string | null;
  bookedByProvider: boolean;
  packageHours: number | null;
  packageDescription: string | null;
  /** The server's instants. The app has null for them while a new date or time waits in its outbox. */
  startsAt: string | null;
  endsAt: string | null;
  locksAt: string | null;
  /** The business's date at `locksAt`. */
  locksOn: string | null;
}

export interface Activity {
  id: number;
  summary: string;
  /** Null for what Square reported. */
  actorRole: Role | null;
  createdAt: string;
}

export interface EventDetail extends EventRecord {
  payments: Payment[];
  checkout: Checkout | null;
  songs: Song[];
  dedications: Dedication[];
  timeline: TimelineItem[];
  /** Newest first. */
  history: Activity[];
}

/** The numbers on tabs and filters. */
export interface Overview {
  unreadMessages: number;
  eventsWithUpdates: number;
  needingAttention: number;
  byStatus: Partial<Record<EventStatus, number>>;
}

export function checkDate(date: string, today: string): Refusal | null {
  return date < today ? refuseField('date', 'The date must be today or later') : null;
}

export function checkHours({ startTime, endTime }: Hours): Refusal | null {
  return startTime === endTime ? refuseField('endTime', 'The end time must differ from the start time') : null;
}

type Priced = Pick<EventSummary, 'packageId' | 'priceCents'>;

/**
 * A client chooses while the event is a draft. A provider can also correct the terms of a booking, and the price of a
 * completed one: otherwise a discount given after the night would stay owed for ever.
 */
export function checkPackageChoice(
  event: Priced & { status: EventStatus },
  role: Role,
  choice: Partial<Priced> = event,
): Refusal | null {
  const { status } = event;
  const isRepricing = choice.packageId === event.packageId && choice.priceCents !== undefined;
  if (status === 'completed' && role === 'provider' && isRepricing) return null;
  if (!isOpen(status)) return refuse('package_fixed', `The package of a ${status} booking can’t be changed`);
  if (role === 'client' && status !== 'draft')
    return refuse('package_fixed', 'This event is booked. Message your DJ to change its package');
  return null;
}

export type PackageTerms = Pick<
  EventRecord,
  'packageId' | 'packageName' | 'packageHours' | 'packageDescription' | 'priceCents' | 'depositCents'
>;

/** What an event copies from its package, so that later edits to the package leave it alone. */
export function packageTerms(chosen: Package, agreed: Omit<PackageChoice, 'packageId'>): PackageTerms {
  const priceCents = agreed.priceCents ?? chosen.price;
  return {
    packageId: chosen.id,
    packageName: chosen.name,
    packageHours: chosen.hours,
    packageDescription: chosen.description,
    priceCents,
    depositCents: agreed.depositCents ?? Math.min(chosen.deposit, priceCents),
  };
}
