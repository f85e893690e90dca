import type { EventRecord } from '@dancecard/domain/events';
import { formatDate, formatHours } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { Icon, ListRow } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { toast } from '@/utils/toast';

const row = { icon: 'calendar-outline', title: 'Add to calendar', chevron: false } as const;

export function CalendarRow({ event }: { event: EventRecord }): ReactNode {
  const { addToCalendar } = useDevice();
  const { startsAt, endsAt } = event;
  if (!startsAt || !endsAt) return <ListRow {...row} subtitle={NEEDS_CONNECTION} />;

  const location = [event.venueName, event.venueAddress].filter(Boolean).join(', ');
  const entry = { title: event.name, startsAt, endsAt, location, notes: event.requirements };
  return (
    <ListRow
      {...row}
      subtitle={`${formatDate(event.date, 'short')} · ${formatHours(event)}`}
      trailing={<Icon name="add" tone="muted" />}
      onPress={() => addToCalendar(entry).catch((error: Error) => toast.error(error.message))}
    />
  );
}
