import type { EventDetail } from '@dancecard/domain/events';
import { LIST_LABELS } from '@dancecard/domain/music';
import { formatDate } from '@dancecard/domain/time';
import { countOf } from '@dancecard/domain/words';
import type { Command } from './commands';

const quoted = (name: string | undefined, otherwise: string): string => (name ? `“${name}”` : otherwise);

/** Names a write for the user. `event` is its event as it stands before the write. */
export function describeCommand(command: Command, event: EventDetail | undefined): string {
  const eventName = quoted(event?.name, 'an event');
  const verb = command.type.endsWith('.delete') ? 'Delete' : 'Change';
  const isItem = ({ id }: { id: string }): boolean => 'itemId' in command && id === command.itemId;
  switch (command.type) {
    case 'event.create':
      return `Create “${command.body.name}”`;
    case 'event.edit':
      return `Change the details of ${eventName}`;
    case 'event.choosePackage':
      return `Choose ${command.chosen.name} for ${eventName}`;
    case 'event.move':
      return `Mark ${eventName} ${command.body.status}`;
    case 'song.add':
      return `Add “${command.body.title}” to ${LIST_LABELS[command.body.list]}`;
    case 'song.addMany':
      return `Add ${countOf(command.body.songs.length, 'song')} to ${LIST_LABELS[command.body.list]}`;
    case 'song.edit':
    case 'song.delete':
      return `${verb} ${quoted(event?.songs.find(isItem)?.title, 'a song')}`;
    case 'dedication.add':
      return `Add a dedication to “${command.body.toName}”`;
    case 'dedication.edit':
    case 'dedication.delete':
      return `${verb} the dedication to ${quoted(event?.dedications.find(isItem)?.toName, 'a guest')}`;
    case 'moment.add':
      return `Add “${command.body.title}” to the timeline`;
    case 'moment.edit':
    case 'moment.delete':
      return `${verb} ${quoted(event?.timeline.find(isItem)?.title, 'a moment')} on the timeline`;
    case 'crate.choose':
      return `Choose a version of ${quoted(event?.songs.find(isItem)?.title, 'a song')}`;
    case 'message.send':
      return `Send a message about ${eventName}`;
    case 'profile.edit':
      return 'Change your profile';
    case 'settings.edit':
      return 'Change your settings';
    case 'package.edit':
      return 'Change a package';
    case 'date.block':
    case 'date.unblock':
      return `${command.type === 'date.block' ? 'Block' : 'Unblock'} ${formatDate(command.date, 'medium')}`;
  }
}

const TYPED_FIELD =
  /^(title|artist|notes?|message|text|reason|requirements|description|venmoHandle)$|name$|phone$|Email$|Address$|Instructions$|Note$/i;

/** The words that the user typed into a write, to copy when it can't be saved. */
export function typedTextOf(command: Command): string {
  if (command.type === 'song.addMany') {
    return command.body.songs.map(({ title, artist }) => [title, artist].filter(Boolean).join(' - ')).join('\n');
  }
  return Object.entries(command.body ?? {})
    .flatMap(([field, value]) => (value && TYPED_FIELD.test(field) ? [value] : []))
    .join('\n');
}
