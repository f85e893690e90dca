import type { Package } from '@dancecard/domain/business';
import type { EventDetail, EventSummary } from '@dancecard/domain/events';
import type { Page } from '@dancecard/domain/fields';
import { withVersionChosen, type Crate } from '@dancecard/domain/library';
import { sortTimeline } from '@dancecard/domain/timeline';
import { applyToBooking, draftFrom } from './bookingOverlay';
import { isBookingCommand, type BookingCommand, type Command, type PlanCommand } from './commands';
import { applyToPlan, edited } from './planOverlay';
import { blockedDates, eventCrate, eventDetail, eventList, packages, profile, settings } from './resources';

interface Write {
  command: Command;
  queuedAt: string;
}

const LISTS_WITH_NEW_DRAFTS = [eventList().key, eventList({ status: 'draft' }).key];

/** The key of the resource that a command writes to. */
export function targetOf(command: Command): string | undefined {
  switch (command.type) {
    case 'message.send':
      return undefined;
    case 'crate.choose':
      return eventCrate(command.eventId).key;
    case 'profile.edit':
      return profile.key;
    case 'settings.edit':
      return settings.key;
    case 'package.edit':
      return packages.key;
    case 'date.block':
    case 'date.unblock':
      return blockedDates.key;
    default:
      return eventDetail(command.eventId).key;
  }
}

export function showsIn(key: string, command: Command): boolean {
  return key === targetOf(command) || (isBookingCommand(command) && key.startsWith('/events?'));
}

function applyToList(
  key: string,
  pages: Page<EventSummary>[],
  command: BookingCommand,
  queuedAt: string,
): Page<EventSummary>[] {
  const isListed = pages.some(({ items }) => items.some(({ id }) => id === command.eventId));
  const isNew = command.type === 'event.create' && !isListed && LISTS_WITH_NEW_DRAFTS.includes(key);
  return pages.map(({ items, next }, index) => ({
    next,
    items: [
      ...(isNew && index === 0 ? [draftFrom(command, queuedAt)] : []),
      ...items.map((event) => (event.id === command.eventId ? applyToBooking(event, command) : event)),
    ],
  }));
}

function applyToDetail(event: EventDetail, command: BookingCommand | PlanCommand, queuedAt: string): EventDetail {
  if (!isBookingCommand(command)) return applyToPlan(event, command, queuedAt);
  const changed = applyToBooking(event, command);
  return { ...changed, timeline: sortTimeline(changed.timeline, changed) };
}

function applyWrite(key: string, data: unknown, { command, queuedAt }: Write): unknown {
  if (!showsIn(key, command)) return data;
  const isTarget = key === targetOf(command);
  if (data === undefined) return isTarget && command.type === 'event.create' ? draftFrom(command, queuedAt) : data;
  if (!isTarget) return applyToList(key, data as Page<EventSummary>[], command as BookingCommand, queuedAt);
  switch (command.type) {
    case 'message.send':
      return data;
    case 'crate.choose':
      return withVersionChosen(data as Crate, command.itemId, command.body);
    case 'profile.edit':
    case 'settings.edit':
      return { ...(data as object), ...command.body };
    case 'package.edit':
      return edited(data as Package[], command.itemId, command.body);
    case 'date.block':
      return [...new Set([...(data as string[]), command.date])].sort();
    case 'date.unblock':
      return (data as string[]).filter((date) => date !== command.date);
    default:
      return applyToDetail(data as EventDetail, command, queuedAt);
  }
}

/** A resource's data as it will be once the server has taken these writes. */
export function overlay<Data>(key: string, data: Data | undefined, writes: readonly Write[]): Data | undefined {
  return writes.reduce((shown, write) => applyWrite(key, shown, write) as Data | undefined, data);
}
