import { TYPE_LABELS, type EventFields } from './events';
import { formatCount } from './money';
import { formatDate, formatTime } from './time';
import { excerpt } from './words';

const quoted = (text: string): string => (text ? `“${excerpt(text, 120)}”` : 'nothing');

const WORDING: Record<keyof EventFields, [label: string, show: (event: EventFields) => string]> = {
  date: ['Date', (event) => formatDate(event.date, 'medium')],
  startTime: ['Start time', (event) => formatTime(event.startTime)],
  endTime: ['End time', (event) => formatTime(event.endTime)],
  guestCount: ['Guest count', (event) => formatCount(event.guestCount)],
  name: ['Name', (event) => quoted(event.name)],
  type: ['Type', (event) => TYPE_LABELS[event.type]],
  venueName: ['Venue', (event) => quoted(event.venueName)],
  venueAddress: ['Address', (event) => quoted(event.venueAddress)],
  requirements: ['Special requirements', (event) => quoted(event.requirements)],
};

/** A sentence for each detail that changed, from what to what. */
export function describeChanges(before: EventFields, after: EventFields): string[] {
  return Object.entries(WORDING)
    .filter(([field]) => before[field as keyof EventFields] !== after[field as keyof EventFields])
    .map(([, [label, show]]) => `${label} changed from ${show(before)} to ${show(after)}`);
}
