import type { EventDetail } from '@dancecard/domain/events';
import { describeWait, shiftedTime } from '@dancecard/domain/show';
import { describeSong, songOf } from '@dancecard/domain/songLists';
import { formatTime } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { Show } from '@/hooks/useShow';

export function NextCard({ event, show: { next, lateMin, clock } }: { event: EventDetail; show: Show }): ReactNode {
  const song = next && songOf(next, event);
  const wait = next && clock !== null ? ` · ${describeWait(next.time, event, lateMin, clock)}` : '';
  const notes = [next?.notes, song?.note].filter(Boolean).join('\n');
  return (
    <View role="region" aria-label="Next" className="gap-0.5 rounded-2xl bg-show-card px-4 py-3.5">
      <Text variant="detail" tone="inverseMuted">
        {/* The venue's closing time doesn't move when the night runs late. */}
        {next ? `NEXT · ${shiftedTime(next.time, lateMin)}${wait}` : `ENDS · ${formatTime(event.endTime)}`}
      </Text>
      <Text variant="heading" tone="inverse">
        {next?.title ?? (event.timeline.length > 0 ? 'No more moments' : 'No moments on the timeline')}
      </Text>
      {song && (
        <View className="flex-row items-center gap-1">
          <Icon name="musical-note" size={16} tone="gold" />
          <Text tone="inverse" className="flex-1">
            {describeSong(song)}
          </Text>
        </View>
      )}
      {notes !== '' && (
        <Text variant="detail" tone="inverseMuted" numberOfLines={4}>
          {notes}
        </Text>
      )}
    </View>
  );
}
