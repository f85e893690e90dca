import type { DayMark } from '@dancecard/domain/bookingCalendar';
import { formatDate } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { SectionTitle } from '@/components/ui';
import type { BookingMonth } from '@/hooks/useBookingMonth';
import type { MoveBooking } from '@/hooks/useStatusMoves';
import { BookingRow } from './BookingRow';

function standing(marks: DayMark[], isPast: boolean) {
  if (marks.includes('blocked'))
    return marks.length > 1 ? 'Blocked for new bookings. These still stand' : 'Blocked. Clients can’t book it';
  if (marks.includes('booked')) return 'Booked';
  if (marks.includes('held')) return 'Held by a deposit';
  return isPast ? 'Nothing was booked' : 'Free';
}

interface Props {
  date: string;
  today: string;
  month: BookingMonth;
  onMove: MoveBooking;
}

export function DayAgenda({ date, today, month, onMove }: Props): ReactNode {
  return (
    <View>
      <SectionTitle
        title={formatDate(date, 'weekday')}
        subtitle={standing(month.marks[date] ?? [], date < today)}
        action={<QueuedMark subject={date} />}
      />
      {month.events
        .filter((event) => event.date === date)
        .map((event) => (
          <BookingRow key={event.id} event={event} today={today} onMove={onMove} />
        ))}
    </View>
  );
}
