import type { EventDetail } from '@dancecard/domain/events';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { LIST_LABELS, songEditSchema, type Song, type SongEdit } from '@dancecard/domain/music';
import { excerpt } from '@dancecard/domain/words';
import type { ReactNode } from 'react';
import { changedFields } from '@dancecard/domain/changedFields';
import { ChoiceChips, EditorSheet, Field } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { useSongPrompts } from '@/hooks/useSongPrompts';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';
import { toast } from '@/utils/toast';
import { LIST_OPTIONS } from './segments';

interface Props extends EditorProps<Song> {
  event: EventDetail;
  onDelete(song: Song): void;
}

export function SongSheet({ event, item: song, onDelete, ...sheet }: Props): ReactNode {
  const submit = useSubmit();
  const { askToPlace } = useSongPrompts(event);
  const form = useZodForm({
    schema: songEditSchema,
    initialValues: { list: song.list, note: song.note },
    async onSubmit(fields) {
      const edit = changedFields<SongEdit>(song, fields);
      if (Object.keys(edit).length === 0) return sheet.onClose();
      const answer = edit.list ? await askToPlace(song, edit.list) : {};
      if (!answer) return;
      const body = { ...edit, ...answer };
      const refusal = await submit({ type: 'song.edit', eventId: event.id, itemId: song.id, body });
      if (refusal) return refusal;
      if (edit.list) toast.success(`Moved to ${LIST_LABELS[edit.list]}`);
      return sheet.onClose();
    },
  });
  const { list } = form.values;

  return (
    <EditorSheet
      {...sheet}
      title={song.title}
      subtitle={excerpt(song.artist, 60)}
      form={form}
      submitLabel={list === song.list ? 'Save' : 'Move'}
      onDelete={() => onDelete(song)}
    >
      <ChoiceChips label="List" options={LIST_OPTIONS} {...form.field('list')} />
      <Field
        multiline
        label="Note"
        placeholder={list === 'dnp' ? 'Not even if a guest asks' : 'Acoustic version, fade at 2:10'}
        limit={MAX_LENGTH.songNote}
        {...form.field('note')}
      />
    </EditorSheet>
  );
}
