import { formatDate } from '@dancecard/domain/time';
import { useState, type ReactNode } from 'react';
import { DayAgenda } from '@/components/bookings/DayAgenda';
import { DeclineSheet } from '@/components/bookings/DeclineSheet';
import { MonthGrid } from '@/components/bookings/MonthGrid';
import { Button, Deferred, Screen, TextLink } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useAccount } from '@/contexts/AppContext';
import { useBookingMonth } from '@/hooks/useBookingMonth';
import { useStatusMoves } from '@/hooks/useStatusMoves';
import { useToday } from '@/hooks/useToday';

export default function CalendarScreen(): ReactNode {
  const { outbox } = useAccount();
  const today = useToday();
  const [date, setDate] = useState(today);
  const { data: month, ...loading } = useBookingMonth(date);
  const { move, declining } = useStatusMoves();
  const isBlocked = month?.marks[date]?.includes('blocked');

  return (
    <Screen
      back
      title="Calendar"
      actions={<TextLink label="Today" onPress={() => setDate(today)} />}
      footer={
        <Button
          label={`${isBlocked ? 'Unblock' : 'Block'} ${formatDate(date, 'short')}`}
          variant={isBlocked ? 'outline' : 'primary'}
          disabled={!month || (date < today && !isBlocked)}
          onPress={() => outbox.enqueue({ type: isBlocked ? 'date.unblock' : 'date.block', date })}
        />
      }
    >
      <MonthGrid selected={date} today={today} marks={month?.marks ?? {}} onSelect={setDate} />
      <Deferred>
        {month ? <DayAgenda date={date} today={today} month={month} onMove={move} /> : <Unloaded {...loading} />}
      </Deferred>
      <DeclineSheet {...declining} />
    </Screen>
  );
}
