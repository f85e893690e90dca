import type { EventDetail } from '@dancecard/domain/events';
import { momentIdeaTag } from '@dancecard/domain/ideas';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { songOf } from '@dancecard/domain/songLists';
import { formatTime } from '@dancecard/domain/time';
import { isNextDay, momentSchema, type TimelineItem } from '@dancecard/domain/timeline';
import { describeOverlap } from '@dancecard/domain/timelineOverlaps';
import { MOMENT_PRESETS, suggestMomentTime, usualMinutes } from '@dancecard/domain/timelinePresets';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SongField } from '@/components/music/SongField';
import { Banner, ChoiceChips, DateTimeField, EditorSheet, Field } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { usePlanItems, type SongChoice } from '@/hooks/usePlanItems';
import { useZodForm } from '@/hooks/useZodForm';

const PRESET_OPTIONS = MOMENT_PRESETS.map(({ title }) => ({ value: title, label: title }));

function valuesOf(moment: TimelineItem | null, event: EventDetail) {
  const { title = '', time = suggestMomentTime(event), durationMin = usualMinutes(title), notes = '' } = moment ?? {};
  const song: SongChoice = (moment && songOf(moment, event)) ?? null;
  return { title, time, durationMin: String(durationMin), notes, song };
}

const readMinutes = (typed: string): number => (/^\s*[\d.]+\s*$/.test(typed) ? Number(typed) : NaN);

export function MomentSheet({
  event,
  item,
  ...sheet
}: EditorProps<TimelineItem | null> & { event: EventDetail }): ReactNode {
  const { save, remove } = usePlanItems('moment', event);
  const [hasOwnDuration, setHasOwnDuration] = useState(false);
  const form = useZodForm({
    schema: momentSchema,
    initialValues: valuesOf(item, event),
    toInput: (values) => ({ ...values, durationMin: readMinutes(values.durationMin) }),
    onSubmit: async (fields, { song }) => (await save(item, fields, song)) ?? sheet.onClose(),
  });

  function choosePreset(preset: string) {
    form.setValues({ title: preset, ...(!hasOwnDuration && { durationMin: String(usualMinutes(preset)) }) });
  }

  const { title, time, durationMin } = form.values;
  // As they were on opening: while it is being saved, a new moment is on the timeline too, and would overlap itself.
  const [others] = useState(() => event.timeline.filter(({ id }) => id !== item?.id));
  const overlap = describeOverlap({ time, durationMin: readMinutes(durationMin) }, others, event);

  return (
    <EditorSheet
      {...sheet}
      title={item ? 'Edit moment' : 'New moment'}
      form={form}
      onDelete={item && (() => remove(item))}
    >
      {!item && <ChoiceChips label="Presets" options={PRESET_OPTIONS} value={title} onChange={choosePreset} />}
      <Field label="Title" autoCapitalize="words" {...form.field('title')} />
      <View className="flex-row gap-3">
        <DateTimeField
          mode="time"
          label="Time"
          format={formatTime}
          hint={isNextDay(time, event) ? 'Next day' : undefined}
          className="flex-1"
          {...form.field('time')}
        />
        <Field
          label="Duration (min)"
          inputMode="numeric"
          selectTextOnFocus
          onFocus={() => setHasOwnDuration(true)}
          className="flex-1"
          {...form.field('durationMin')}
        />
      </View>
      {overlap !== null && <Banner tone="warning" message={`${overlap}. You can still save it.`} />}
      <SongField event={event} ideas={momentIdeaTag(title)} {...form.field('song')} />
      <Field
        multiline
        label="Notes"
        placeholder="Names to announce, cues, when to fade"
        limit={MAX_LENGTH.momentNotes}
        {...form.field('notes')}
      />
    </EditorSheet>
  );
}
