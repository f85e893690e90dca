import type { CalendarEntry } from '@/services/device';
import { download } from './files';

const asText = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
const asInstant = (instant: string | number) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dancecard//EN',
    'BEGIN:VEVENT',
    `UID:${crypto.randomUUID()}`,
    `DTSTAMP:${asInstant(Date.now())}`,
    `DTSTART:${asInstant(entry.startsAt)}`,
    `DTEND:${asInstant(entry.endsAt)}`,
    `SUMMARY:${asText(entry.title)}`,
    `LOCATION:${asText(entry.location)}`,
    `DESCRIPTION:${asText(entry.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  download('event.ics', new Blob([`${lines.join('\r\n')}\r\n`], { type: 'text/calendar' }));
}
