import type { EventSummary } from '@dancecard/domain/events';
import {
  crossesMidnight,
  formatDate,
  formatMinutes,
  formatTime,
  fromMinutes,
  lengthInMinutes,
  toMinutes,
  type Hours,
} from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, DateTimeField, Field, SectionTitle, Text } from '@/components/ui';
import { useDateFree } from '@/hooks/useDateFree';
import type { EventFieldsProps } from '@/hooks/useEventForm';
import { useToday } from '@/hooks/useToday';
import { EventTypeField } from './EventTypeField';

const USUAL_START = '18:00';
const USUAL_MINUTES = 4 * 60;

function Availability({ date, event }: { date: string; event?: EventSummary }) {
  const isFree = useDateFree(date, event?.id);
  const day = formatDate(date, 'weekday');
  if (isFree === undefined) return null;
  if (isFree) {
    return (
      <Text variant="caption" tone="success" className="px-1">
        {day} is available
      </Text>
    );
  }
  const isDraft = !event || event.status === 'draft';
  return (
    <Banner
      tone="warning"
      title={`${day} is not available.`}
      message={isDraft ? 'You can still save a draft.' : ''}
      className="mt-1"
    />
  );
}

function Length(hours: Hours) {
  if (!hours.startTime || !hours.endTime || hours.startTime === hours.endTime) return null;
  return (
    <Text variant="caption" tone="muted" className="px-1">
      Runs {formatMinutes(lengthInMinutes(hours))}
      {crossesMidnight(hours) && ', ending the next day'}
    </Text>
  );
}

export function EventFormFields({ form, anchor, event }: EventFieldsProps & { event?: EventSummary }): ReactNode {
  const today = useToday();
  const { startTime, endTime } = form.values;
  const date = form.field('date');
  const isOwnDate = event?.holdsDate && event.date === date.value;
  const time = { mode: 'time', format: formatTime, className: 'flex-1' } as const;
  const usualEnd = fromMinutes(toMinutes(startTime || USUAL_START) + USUAL_MINUTES);
  return (
    <>
      {form.asksForContact && <SectionTitle title="Event" className="mt-3" />}
      <View {...anchor('name', 'type')} className="gap-3">
        <Field label="Event name" autoCapitalize="words" {...form.field('name')} />
        <EventTypeField {...form.field('type')} />
      </View>

      <SectionTitle title="When" className="mt-3" />
      <View {...anchor('date')} className="gap-1">
        <DateTimeField
          mode="date"
          label="Date"
          minimumDate={today}
          format={(day) => formatDate(day, 'long')}
          {...date}
        />
        {date.value >= today && !date.error && !isOwnDate && <Availability date={date.value} event={event} />}
      </View>
      <View {...anchor('startTime', 'endTime')} className="gap-1">
        <View className="flex-row gap-3">
          <DateTimeField label="Start time" suggested={USUAL_START} {...time} {...form.field('startTime')} />
          <DateTimeField label="End time" suggested={usualEnd} {...time} {...form.field('endTime')} />
        </View>
        <Length startTime={startTime} endTime={endTime} />
      </View>

      <SectionTitle title="Where" subtitle="Leave it blank if it isn’t settled yet" className="mt-3" />
      <View {...anchor('venueName', 'venueAddress')} className="gap-3">
        <Field label="Venue name" autoCapitalize="words" {...form.field('venueName')} />
        <Field label="Venue address" autoCapitalize="words" {...form.field('venueAddress')} />
      </View>

      <SectionTitle title="The party" className="mt-3" />
      <View {...anchor('guestCount', 'requirements')} className="gap-3">
        <Field label="Guest count" inputMode="numeric" returnKeyType="done" {...form.field('guestCount')} />
        <Field
          label="Special requirements"
          hint="Optional: stairs, power, microphones, a noise curfew"
          multiline
          {...form.field('requirements')}
        />
      </View>
    </>
  );
}
