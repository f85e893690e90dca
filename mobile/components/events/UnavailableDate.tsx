import type { EventSummary } from '@dancecard/domain/events';
import { formatDate } from '@dancecard/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useDateFree } from '@/hooks/useDateFree';
import { eventHref } from '@/utils/eventHref';

/** Draws nothing while the event's date has a place for it. */
export function UnavailableDate({ event }: { event: EventSummary }): ReactNode {
  if (useDateFree(event.date, event.id) !== false) return null;
  return (
    <Banner
      tone="warning"
      message={`${formatDate(event.date, 'weekday')} is not available`}
      action={{ label: 'Change date', onPress: () => router.push(eventHref(event.id, 'edit')) }}
    />
  );
}
