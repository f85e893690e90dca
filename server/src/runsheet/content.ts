import type { Dedication } from '@dancecard/domain/dedications';
import { TYPE_LABELS, type EventDetail } from '@dancecard/domain/events';
import { LIST_LABELS, type Song } from '@dancecard/domain/music';
import { describeSong, songsOn } from '@dancecard/domain/songLists';
import { STATUS_LABELS } from '@dancecard/domain/status';
import { formatDate, formatMinutes, formatSongLength, formatTime } from '@dancecard/domain/time';
import { formatMomentTime, isNextDay, type TimelineItem } from '@dancecard/domain/timeline';
import { countOf } from '@dancecard/domain/words';
import { COLORS, CONTENT_WIDTH, STYLES, type Style } from './look';
import type { Paragraph } from './typeset';

export interface Cell {
  width: number;
  paragraphs: Paragraph[];
  /** Drawn before the first line: a box to tick on the night, or a cross. */
  mark?: 'box' | 'cross';
}

export interface Section {
  heading: string;
  color?: string;
  rows: Cell[][];
}

const TIME_WIDTH = 84;
const LONG_NAME = 56;

function text(style: Style, ...texts: (string | null | false | undefined)[]): Paragraph[] {
  return texts.flatMap((each) => (each ? each.split('\n') : [])).map((line) => [[line, style]]);
}

const wide = (paragraphs: Paragraph[]): Cell[] => [{ width: CONTENT_WIDTH, paragraphs }];

const orElse = (rows: Cell[][], whenEmpty: string): Cell[][] =>
  rows.length > 0 ? rows : [wide(text(STYLES.detail, whenEmpty))];

function songLine(event: EventDetail, songId: string | null): Paragraph[] {
  const song = event.songs.find(({ id }) => id === songId);
  if (!song) return [];
  const length = song.durationMs ? ` · ${formatSongLength(song.durationMs)}` : '';
  const name: Paragraph = [
    [describeSong(song), STYLES.song],
    [length, STYLES.detail],
  ];
  return [name, ...text(STYLES.detail, song.note)];
}

function contactsRow(event: EventDetail, business: string): Cell[] {
  const cell = (share: number, label: string, name: string, ...details: (string | null | false)[]): Cell => ({
    width: share * CONTENT_WIDTH,
    paragraphs: [...text(STYLES.detail, label), ...text(STYLES.strong, name), ...text(STYLES.body, ...details)],
  });
  const { clientName, clientEmail, clientPhone } = event;
  return [
    cell(0.4, 'Client', clientName, clientPhone, clientEmail !== clientName && clientEmail),
    cell(0.36, 'Venue', event.venueName || 'Not set yet', event.venueAddress),
    cell(0.24, 'DJ', business),
  ];
}

function momentRow(event: EventDetail, { time, durationMin, title, songId, notes }: TimelineItem): Cell[] {
  const when = [
    ...text(STYLES.time, formatTime(time)),
    ...text(STYLES.strong, isNextDay(time, event) && 'next day'),
    ...text(STYLES.detail, durationMin > 0 && formatMinutes(durationMin)),
  ];
  const what = [...text(STYLES.moment, title), ...songLine(event, songId), ...text(STYLES.body, notes)];
  return [
    { width: TIME_WIDTH, paragraphs: when },
    { width: CONTENT_WIDTH - TIME_WIDTH, paragraphs: what },
  ];
}

function dedicationRow(event: EventDetail, { fromName, toName, songId, message }: Dedication): Cell[] {
  const paragraphs = [
    ...text(STYLES.strong, `From ${fromName} to ${toName}`),
    ...songLine(event, songId),
    ...text(STYLES.body, message),
  ];
  return [{ width: CONTENT_WIDTH, paragraphs, mark: 'box' }];
}

function songRows(songs: Song[], mark: Cell['mark']): Cell[][] {
  const cells = songs.map(({ title, artist, note }): Cell => {
    const name: Paragraph = [
      [title, STYLES.strong],
      [artist && ` · ${artist}`, STYLES.body],
    ];
    return { width: CONTENT_WIDTH / 2, paragraphs: [name, ...text(STYLES.detail, note)], mark };
  });
  return cells.flatMap((_, index) => (index % 2 === 0 ? [cells.slice(index, index + 2)] : []));
}

export function bannerOf(event: EventDetail): Paragraph[] {
  const facts = ['Run sheet', TYPE_LABELS[event.type], countOf(event.guestCount, 'guest'), STATUS_LABELS[event.status]];
  const hours = `${formatTime(event.startTime)} – ${formatMomentTime(event.endTime, event)}`;
  return [
    [[facts.join(' · '), STYLES.kicker]],
    [[event.name, event.name.length > LONG_NAME ? STYLES.longTitle : STYLES.title]],
    [[`${formatDate(event.date, 'long')} · ${hours}`, STYLES.subtitle]],
  ];
}

/** A section without rows is left out. Those that a DJ always looks for say that they are empty instead. */
export function sectionsOf(event: EventDetail, business: string): Section[] {
  const moments = event.timeline.map((moment) => momentRow(event, moment));
  const banned = songRows(songsOn('dnp', event.songs), 'cross');
  return [
    { heading: 'Contacts', rows: [contactsRow(event, business)] },
    { heading: 'Special requirements', rows: event.requirements ? [wide(text(STYLES.body, event.requirements))] : [] },
    { heading: 'Timeline', rows: orElse(moments, 'No moments planned yet.') },
    { heading: 'Dedications', rows: event.dedications.map((dedication) => dedicationRow(event, dedication)) },
    { heading: LIST_LABELS.must, rows: songRows(songsOn('must', event.songs), 'box') },
    { heading: LIST_LABELS.dnp, color: COLORS.danger, rows: orElse(banned, 'No songs are banned.') },
  ];
}
