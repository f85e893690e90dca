import { LIST_LABELS, songNameSchema } from '@dancecard/domain/music';
import { previewPlacement, songsOn, wantedSongs, type PickedSong } from '@dancecard/domain/songLists';
import { useMemo, type ReactNode } from 'react';
import { EditorSheet, Field } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { useSimilarSongs } from '@/hooks/useSimilarSongs';
import { useZodForm } from '@/hooks/useZodForm';
import { toast } from '@/utils/toast';
import { SongOffers, type Picking } from './SongOffers';

/** For a song that search doesn't know. It starts with what was searched for. */
export function CustomSongSheet({
  item: query,
  listed,
  list,
  onPick,
  ...sheet
}: EditorProps<string> & Picking): ReactNode {
  async function pick(song: PickedSong): Promise<boolean> {
    const isTaken = await onPick(song);
    if (isTaken && list) toast.success(`Added to ${LIST_LABELS[list]}`);
    if (isTaken) sheet.onClose();
    return isTaken;
  }

  const form = useZodForm({
    schema: songNameSchema,
    initialValues: { title: query, artist: '' },
    async onSubmit(song) {
      const refusal = list && previewPlacement(song, list, listed).refusal;
      if (!refusal) await pick(song);
      return refusal;
    },
  });
  const known = useMemo(() => [...wantedSongs(listed), ...songsOn('dnp', listed)], [listed]);
  const similar = useSimilarSongs(known, form.values.title);

  return (
    <EditorSheet
      {...sheet}
      tall
      title="Custom song"
      subtitle="Even your own recording"
      form={form}
      submitLabel={list ? `Add to ${LIST_LABELS[list]}` : 'Use this song'}
    >
      <Field label="Title" autoCapitalize="words" autoCorrect={false} {...form.field('title')} />
      <Field
        label="Artist"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('artist')}
      />
      <SongOffers heading="Did you mean" songs={similar} listed={listed} list={list} onPick={pick} />
    </EditorSheet>
  );
}
