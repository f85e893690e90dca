import type { ProfileEdit } from '@dancecard/domain/accounts';
import type { Package, PackageEdit, SettingsEdit } from '@dancecard/domain/business';
import type { DedicationEdit, NewDedication } from '@dancecard/domain/dedications';
import type { EventEdit, NewEvent, PackageChoice } from '@dancecard/domain/events';
import type { VersionChoice } from '@dancecard/domain/library';
import type { NewSong, SongBatch, SongBatchResult, SongEdit, SongList } from '@dancecard/domain/music';
import { refuse, type Refusal } from '@dancecard/domain/refusal';
import type { StatusMove } from '@dancecard/domain/status';
import type { MomentEdit, NewMoment } from '@dancecard/domain/timeline';
import type { WriteMethod } from '@/services/api';

type ItemCommand<Kind extends string, New, Edit> = { eventId: string; itemId: string } & (
  | { type: `${Kind}.add`; body: New }
  | { type: `${Kind}.edit`; body: Edit }
  | { type: `${Kind}.delete`; body?: undefined }
);

export type PlanCommand =
  | ItemCommand<'song', NewSong, SongEdit>
  | ItemCommand<'dedication', NewDedication, DedicationEdit>
  | ItemCommand<'moment', NewMoment, MomentEdit>
  | {
      type: 'song.addMany';
      eventId: string;
      body: { list: SongList; songs: (SongBatch['songs'][number] & { id: string })[] };
    };

/** `chosen` is the package as the user saw it, which the screens show until the server answers. */
export type BookingCommand = { eventId: string } & (
  | { type: 'event.create'; body: NewEvent; chosen?: Package }
  | { type: 'event.edit'; body: EventEdit }
  | { type: 'event.choosePackage'; body: PackageChoice; chosen: Package }
  | { type: 'event.move'; body: StatusMove }
);

export interface MessageCommand {
  type: 'message.send';
  eventId: string;
  body: { text: string };
}

/**
 * A write, with ids made on the phone. An edit's body holds only the fields that changed. Commands are stored in the
 * outbox, so changing their shape takes a new outbox format.
 */
export type Command =
  | PlanCommand
  | BookingCommand
  | MessageCommand
  | { type: 'crate.choose'; eventId: string; itemId: string; body: VersionChoice }
  | { type: 'profile.edit'; body: ProfileEdit }
  | { type: 'settings.edit'; body: SettingsEdit }
  | { type: 'package.edit'; itemId: string; body: PackageEdit }
  | { type: 'date.block' | 'date.unblock'; date: string; body?: undefined };

export function isBookingCommand(command: Command): command is BookingCommand {
  return command.type.startsWith('event.');
}

/** Whether the server checks that a booking's date is free before it takes this write. */
export function claimsDate({ type, body }: Command): boolean {
  return (type === 'event.move' && body.status === 'confirmed') || (type === 'event.edit' && body.date !== undefined);
}

export function eventIdOf(command: Command): string | undefined {
  return 'eventId' in command ? command.eventId : undefined;
}

/** Whether it writes to this event, song, dedication, moment or package id, this date, 'profile' or 'settings'. */
export function touches(command: Command, subject: string): boolean {
  if (command.type === 'song.addMany' && command.body.songs.some((song) => song.id === subject)) return true;
  return command.type === `${subject}.edit` || Object.values(command).includes(subject);
}

/** The part of an accepted write that the server left out, as a write of its own, and why. */
export function leftOutOf(command: Command, reply: unknown): { command: Command; refusal: Refusal } | null {
  if (command.type !== 'song.addMany') return null;
  const { added, skipped } = reply as SongBatchResult;
  if (skipped.length === 0) return null;
  const songs = command.body.songs.filter((song) => !added.some(({ id }) => id === song.id));
  return {
    command: { ...command, body: { ...command.body, songs } },
    refusal: refuse('songs_left_out', [...new Set(skipped.map(({ reason }) => reason))].join('; ')),
  };
}

const COLLECTIONS: Record<string, string> = { song: 'songs', dedication: 'dedications', moment: 'timeline' };

export function requestFor(
  command: Exclude<Command, MessageCommand>,
): [WriteMethod, path: string, body: object | undefined] {
  const { body } = command;
  const event = `/events/${eventIdOf(command)}`;
  switch (command.type) {
    case 'event.create':
      return ['POST', '/events', { ...body, id: command.eventId }];
    case 'event.edit':
      return ['PATCH', event, body];
    case 'event.choosePackage':
      return ['PUT', `${event}/package`, body];
    case 'event.move':
      return ['POST', `${event}/status`, body];
    case 'song.addMany':
      return ['POST', `${event}/songs/batch`, body];
    case 'crate.choose':
      return ['PUT', `${event}/crate/${command.itemId}`, body];
    case 'profile.edit':
      return ['PATCH', '/me', body];
    case 'settings.edit':
      return ['PATCH', '/settings', body];
    case 'package.edit':
      return ['PATCH', `/packages/${command.itemId}`, body];
    case 'date.block':
    case 'date.unblock':
      return [command.type === 'date.block' ? 'PUT' : 'DELETE', `/blocked-dates/${command.date}`, body];
    default: {
      const [kind, action] = command.type.split('.');
      const collection = `${event}/${COLLECTIONS[kind!]}`;
      if (action === 'add') return ['POST', collection, { ...body, id: command.itemId }];
      return [action === 'edit' ? 'PATCH' : 'DELETE', `${collection}/${command.itemId}`, body];
    }
  }
}
