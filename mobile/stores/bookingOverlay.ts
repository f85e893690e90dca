import { packageTerms, type EventDetail, type EventSummary } from '@dancecard/domain/events';
import { ledgerOf, owedEitherWay } from '@dancecard/domain/ledger';
import type { BookingCommand } from './commands';

const UNKNOWN_INSTANTS = { startsAt: null, endsAt: null, locksAt: null, locksOn: null };
const NO_TERMS = {
  packageId: null,
  packageName: null,
  packageHours: null,
  packageDescription: null,
  priceCents: 0,
  depositCents: 0,
};
const NOTHING_YET = {
  declineReason: null,
  dateConflict: false,
  oldestPending: null,
  hasSongs: false,
  hasTimeline: false,
  unreadMessages: 0,
  unseenUpdates: 0,
  checkout: null,
  payments: [],
  songs: [],
  dedications: [],
  timeline: [],
  history: [],
};

export function draftFrom(
  { eventId, body, chosen }: BookingCommand & { type: 'event.create' },
  queuedAt: string,
): EventDetail {
  const { venueName = '', venueAddress = '', requirements = '', clientEmail = null, clientPhone = null } = body;
  const terms = chosen ? packageTerms(chosen, body) : NO_TERMS;
  return {
    ...body,
    ...{ venueName, venueAddress, requirements, clientEmail, clientPhone },
    ...terms,
    ...ledgerOf({ status: 'draft', priceCents: terms.priceCents, keptCents: 0 }, []),
    ...UNKNOWN_INSTANTS,
    ...NOTHING_YET,
    id: eventId,
    status: 'draft',
    clientId: '',
    clientName: body.clientName || (clientEmail ?? ''),
    bookedByProvider: clientEmail !== null,
    createdAt: queuedAt,
    updatedAt: queuedAt,
  };
}

const withTotals = <Event extends EventSummary>(event: Event): Event => ({ ...event, ...owedEitherWay(event) });

export function applyToBooking<Event extends EventSummary>(event: Event, command: BookingCommand): Event {
  switch (command.type) {
    case 'event.create':
      return event;
    case 'event.edit': {
      const { overbook: _overbook, ...edit } = command.body;
      return { ...event, ...edit, ...((edit.date || edit.startTime) && UNKNOWN_INSTANTS) };
    }
    case 'event.choosePackage':
      return withTotals({ ...event, ...packageTerms(command.chosen, command.body) });
    case 'event.move': {
      const { status, reason = null } = command.body;
      return withTotals({
        ...event,
        status,
        declineReason: status === 'declined' ? reason : null,
        dateConflict: false,
      });
    }
  }
}
