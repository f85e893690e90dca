import { dateStanding } from '@dancecard/domain/bookingWords';
import type { EventSummary } from '@dancecard/domain/events';
import { nextStep } from '@dancecard/domain/nextStep';
import { formatDate } from '@dancecard/domain/time';
import { countOf } from '@dancecard/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Chip, EventCover, Text, TextLink, Touchable } from '@/components/ui';
import { eventHref } from '@/utils/eventHref';
import { StatusChip } from './StatusChip';

export function EventCard({ event, today }: { event: EventSummary; today: string }): ReactNode {
  const { id, unreadMessages, unseenUpdates } = event;
  const step = nextStep(event, today);
  return (
    <View className="pt-3">
      <Touchable onPress={() => router.push(eventHref(id))} className="border-b border-hairline pb-3">
        <EventCover type={event.type} />
        <View className="mt-3 flex-row items-start gap-3">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {event.name}
          </Text>
          <StatusChip status={event.status} />
        </View>
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {formatDate(event.date, 'full')} · {event.packageName ?? 'No package yet'}
        </Text>
        <View className="absolute inset-x-2 top-2 flex-row flex-wrap justify-end gap-1.5">
          {unseenUpdates > 0 && <Chip tone="danger" icon="notifications" label={countOf(unseenUpdates, 'update')} />}
          {unreadMessages > 0 && <Chip tone="danger" icon="chatbubble" label={`${unreadMessages} unread`} />}
          <QueuedMark subject={id} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" tone="muted">
          {dateStanding(event, today)}
        </Text>
        <TextLink arrow label={step.label} onPress={() => router.push(eventHref(id, step.place))} />
      </View>
    </View>
  );
}
