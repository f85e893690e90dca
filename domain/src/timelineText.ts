import type { EventDetail, EventFields } from './events';
import { describeSong, songOf } from './songLists';
import { formatDate, formatHours, formatMinutes } from './time';
import { formatMomentTime, sortTimeline, type TimelineItem } from './timeline';

type PlannedEvent = EventFields & Pick<EventDetail, 'songs' | 'timeline'>;

const lines = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join('\n');

// Every line of a detail is indented, so that none of them reads as a moment.
const detail = (label: string, text?: string): string | undefined =>
  text && `  ${label}: ${text.replace(/\s*[\r\n]\s*/g, '\n    ')}`;

function momentText(moment: TimelineItem, event: PlannedEvent): string {
  const song = songOf(moment, event);
  const length = moment.durationMin > 0 ? ` (${formatMinutes(moment.durationMin)})` : '';
  return lines(
    `${formatMomentTime(moment.time, event)} – ${moment.title.replace(/\s+/g, ' ')}${length}`,
    detail('Song', song && describeSong(song)),
    detail('Song note', song?.note),
    detail('Notes', moment.notes),
  );
}

/** What Export shares and Copy copies. */
export function timelineText(event: PlannedEvent): string {
  const heading = lines(
    event.name,
    `${formatDate(event.date, 'long')} · ${formatHours(event)}`,
    [event.venueName, event.venueAddress].filter(Boolean).join(', '),
  );
  return [heading, ...sortTimeline(event.timeline, event).map((moment) => momentText(moment, event))].join('\n\n');
}
