import type { Overview } from '@dancecard/domain/events';
import { formatCount } from '@dancecard/domain/money';
import { STATUS_LABELS } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/ui';
import type { BookingFilter } from '@/hooks/useBookings';

const MOST_USED_FIRST = ['requested', 'confirmed', 'completed', 'draft', 'declined', 'cancelled'] as const;

const counted = (label: string, count = 0) => (count > 0 ? `${label} ${formatCount(count)}` : label);

interface Props {
  counts?: Overview;
  value: BookingFilter;
  onChange(filter: BookingFilter): void;
}

export function BookingFilters({ counts, ...choice }: Props): ReactNode {
  const options: { value: BookingFilter; label: string }[] = [
    { value: 'all', label: 'All' },
    { value: 'attention', label: counted('Needs you', counts?.needingAttention) },
    ...MOST_USED_FIRST.map((value) => ({ value, label: counted(STATUS_LABELS[value], counts?.byStatus[value]) })),
  ];
  return <ChoiceChips scroll label="Show bookings" options={options} {...choice} />;
}
