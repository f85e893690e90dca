import { MAX_LENGTH } from '@dancecard/domain/limits';
import { countOf } from '@dancecard/domain/words';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BookingFilters } from '@/components/bookings/BookingFilters';
import { BookingRow } from '@/components/bookings/BookingRow';
import { DeclineSheet } from '@/components/bookings/DeclineSheet';
import { NoBookings } from '@/components/bookings/NoBookings';
import { SetupChecklist } from '@/components/business/SetupChecklist';
import { IconButton, ListScreen, SearchField } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useBookings, type BookingFilter } from '@/hooks/useBookings';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStatusMoves } from '@/hooks/useStatusMoves';
import { useToday } from '@/hooks/useToday';

const needsYou = (count: number) => `${count > 0 ? countOf(count, 'needs', 'need') : 'Nothing needs'} you today`;

export default function BookingsScreen(): ReactNode {
  const [filter, setFilter] = useState<BookingFilter>('all');
  const [search, setSearch] = useState('');
  const { counts, ...bookings } = useBookings(filter, search);
  const { move, declining } = useStatusMoves();
  const pull = usePullToRefresh(bookings.refresh);
  const today = useToday();

  function showAll() {
    setFilter('all');
    setSearch('');
  }

  return (
    <ListScreen
      title="Bookings"
      subtitle={counts && needsYou(counts.needingAttention)}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Calendar"
            variant="quiet"
            onPress={() => router.push('/calendar')}
          />
          <IconButton icon="add" label="New booking" variant="primary" onPress={() => router.push('/events/new')} />
        </>
      }
      list={{
        ...pull,
        data: bookings.data,
        renderItem: ({ item }) => <BookingRow event={item} today={today} onMove={move} />,
        onEndReachedThreshold: 4,
        onEndReached: bookings.loadMore,
        ListEmptyComponent: bookings.data && (
          <NoBookings filter={filter} isSearch={search.trim() !== ''} onShowAll={showAll} />
        ),
        ListFooterComponent: !bookings.data || bookings.hasMore ? <Unloaded {...bookings} /> : null,
      }}
    >
      <SetupChecklist />
      <SearchField label="Search bookings" maxLength={MAX_LENGTH.name} value={search} onChange={setSearch} />
      <BookingFilters counts={counts} value={filter} onChange={setFilter} />
      <DeclineSheet {...declining} />
    </ListScreen>
  );
}
