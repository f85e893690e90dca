import { z } from 'zod';
import type { Role } from './accounts';
import { optionalText } from './fields';
import { MAX_LENGTH } from './limits';
import { refuse, type Refusal } from './refusal';
import { formatDate } from './time';

export const EVENT_STATUSES = ['draft', 'requested', 'confirmed', 'declined', 'completed', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const STATUS_LABELS: Record<EventStatus, string> = {
  draft: 'Draft',
  requested: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const OPEN_STATUSES: readonly EventStatus[] = ['draft', 'requested', 'confirmed'];

export const isOpen = (status: EventStatus): boolean => OPEN_STATUSES.includes(status);
export const isBooked = (status: EventStatus): boolean => status === 'requested' || status === 'confirmed';
export const isCalledOff = (status: EventStatus): boolean => status === 'declined' || status === 'cancelled';

// Nobody moves a draft to requested: its first deposit payment does.
const MOVES: Record<Role, Partial<Record<EventStatus, EventStatus[]>>> = {
  client: { draft: ['cancelled'], requested: ['cancelled'] },
  provider: { requested: ['confirmed', 'declined'], confirmed: ['completed', 'cancelled'] },
};

interface Movable {
  status: EventStatus;
  date: string;
  bookedByProvider: boolean;
}

function statusMoves(event: Movable, role: Role): EventStatus[] {
  // A provider may withdraw a draft that they made themselves, as a client may.
  if (event.status === 'draft' && event.bookedByProvider) return ['cancelled'];
  return MOVES[role][event.status] ?? [];
}

export function checkStatusMove(event: Movable, to: EventStatus, role: Role, today: string): Refusal | null {
  if (role === 'client' && ['confirmed', 'declined', 'completed'].includes(to)) {
    return refuse('forbidden', `Only your DJ can mark a booking ${to}`);
  }
  if (!statusMoves(event, role).includes(to)) return refuse('status_move', whyNot(event.status, to));
  if (to === 'completed' && today < event.date) {
    return refuse('too_early', `This event can’t be completed before ${formatDate(event.date, 'medium')}`);
  }
  return null;
}

function whyNot(from: EventStatus, to: EventStatus): string {
  if (from === to) return `This booking is already ${from === 'draft' ? 'a draft' : from}`;
  if (from === 'draft') return 'This booking is a draft until its deposit is made';
  if (from === 'confirmed' && to === 'cancelled') return 'This booking is confirmed. Message your DJ to cancel it';
  return `A ${from} booking can’t be marked ${to}`;
}

export function mayOverbook(role: Role, { code }: Refusal): boolean {
  return role === 'provider' && code === 'date_unavailable';
}

export const statusMoveSchema = z
  .object({
    status: z.enum(EVENT_STATUSES, `Status must be one of ${EVENT_STATUSES.join(', ')}`),
    reason: optionalText('Reason', MAX_LENGTH.reason).optional(),
    /** The provider's answer to a `date_unavailable` refusal: take the date anyway. */
    overbook: z.boolean().optional(),
  })
  .refine((move) => move.status !== 'declined' || move.reason, {
    path: ['reason'],
    error: 'Give a reason for declining',
  });
export type StatusMove = z.infer<typeof statusMoveSchema>;
