import { moneyStanding } from '@dancecard/domain/bookingWords';
import type { EventSummary } from '@dancecard/domain/events';
import { formatDate } from '@dancecard/domain/time';
import { excerpt } from '@dancecard/domain/words';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { StatusChip } from '@/components/events/StatusChip';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Badge, Text, Touchable } from '@/components/ui';
import type { MoveBooking } from '@/hooks/useStatusMoves';
import { eventHref } from '@/utils/eventHref';
import { BookingAlerts } from './BookingAlerts';
import { RequestButtons } from './RequestButtons';

function DateTile({ date, today, news }: { date: string; today: string; news: number }) {
  const year = date.slice(0, 4);
  return (
    <View className="min-w-[52px] items-center rounded-xl bg-quiet px-1 py-1">
      <Text variant="caption" tone="muted" className="-mb-0.5 mt-0.5 uppercase">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="heading">{formatDate(date, 'day')}</Text>
      {!today.startsWith(year) && (
        <Text variant="caption" tone="muted" className="-mt-0.5">
          {year}
        </Text>
      )}
      <Badge count={news} className="absolute -right-1.5 -top-1.5" />
    </View>
  );
}

interface Props {
  event: EventSummary;
  today: string;
  onMove: MoveBooking;
}

export const BookingRow = memo(function BookingRow({ event, today, onMove }: Props) {
  return (
    <View className="gap-2.5 border-b border-hairline py-3">
      <Touchable onPress={() => router.push(eventHref(event.id))} className="flex-row items-center gap-3">
        <DateTile date={event.date} today={today} news={event.unseenUpdates} />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {event.packageName ? `${excerpt(event.packageName, 14)} · ${moneyStanding(event)}` : 'No package yet'}
          </Text>
        </View>
        <View className="-ml-1.5 items-end gap-1">
          <StatusChip status={event.status} />
          <QueuedMark subject={event.id} />
        </View>
      </Touchable>
      <BookingAlerts event={event} />
      {event.status === 'requested' && <RequestButtons event={event} size="small" onMove={onMove} />}
    </View>
  );
});
