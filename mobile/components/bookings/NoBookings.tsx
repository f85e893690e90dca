import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import type { BookingFilter } from '@/hooks/useBookings';

export function NoBookings(props: { filter: BookingFilter; isSearch: boolean; onShowAll(): void }): ReactNode {
  const { filter, isSearch, onShowAll } = props;
  const showAll = { label: 'Show all bookings', onPress: onShowAll };
  if (isSearch) {
    const message = 'Try an event, a venue, or a client’s name or e-mail address.';
    return <EmptyState icon="search-outline" title="No bookings match" message={message} action={showAll} />;
  }
  if (filter === 'attention')
    return <EmptyState icon="checkmark-done-outline" title="All caught up" action={showAll} />;
  if (filter !== 'all') return <EmptyState icon="calendar-outline" title={`No ${filter} bookings`} action={showAll} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title="No bookings yet"
      message="Clients’ requests arrive here. You can also add one that you took by phone."
      action={{ label: 'Add a booking', onPress: () => router.push('/events/new') }}
    />
  );
}
