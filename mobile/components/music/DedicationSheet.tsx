import { dedicationSchema, type Dedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import { LIST_IDEA_TAGS } from '@dancecard/domain/ideas';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { songOf } from '@dancecard/domain/songLists';
import type { ReactNode } from 'react';
import { EditorSheet, Field } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { usePlanItems, type SongChoice } from '@/hooks/usePlanItems';
import { useZodForm } from '@/hooks/useZodForm';
import { SongField } from './SongField';

const BLANK = { fromName: '', toName: '', message: '', songId: null };

export function DedicationSheet({
  event,
  item,
  ...sheet
}: EditorProps<Dedication | null> & { event: EventDetail }): ReactNode {
  const { save, remove } = usePlanItems('dedication', event);
  const { fromName, toName, message, songId } = item ?? BLANK;
  const form = useZodForm({
    schema: dedicationSchema,
    initialValues: { fromName, toName, message, song: (songOf({ songId }, event) ?? null) as SongChoice },
    onSubmit: async (fields, { song }) => (await save(item, fields, song)) ?? sheet.onClose(),
  });

  return (
    <EditorSheet
      {...sheet}
      title={item ? 'Edit dedication' : 'New dedication'}
      form={form}
      onDelete={item && (() => remove(item))}
    >
      <Field label="From" autoCapitalize="words" {...form.field('fromName')} />
      <Field label="To" autoCapitalize="words" {...form.field('toName')} />
      <SongField event={event} ideas={LIST_IDEA_TAGS.dedications} {...form.field('song')} />
      <Field
        multiline
        label="Message"
        placeholder="What the DJ reads out"
        limit={MAX_LENGTH.dedication}
        {...form.field('message')}
      />
    </EditorSheet>
  );
}
