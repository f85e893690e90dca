import type { Song } from '@dancecard/domain/music';
import { formatMinutes } from '@dancecard/domain/time';
import type { TimelineItem } from '@dancecard/domain/timeline';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RowActions } from '@/components/music/planRows';
import { SongLine } from '@/components/music/SongLine';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Chip, IconButton, RowBody, SwipeRow, Text } from '@/components/ui';

interface Props extends RowActions<TimelineItem> {
  moment: TimelineItem;
  /** Its time in words. */
  when: string;
  song?: Song;
  overlap: string | null;
  /** Given when the moment above has the same time. */
  onMoveEarlier?(moment: TimelineItem): void;
}

export const MomentRow = memo(function MomentRow(props: Props): ReactNode {
  const { moment, when, song, overlap, editable, onOpen, onDelete, onMoveEarlier } = props;
  return (
    <SwipeRow name={moment.title} disabled={!editable} onDelete={() => onDelete(moment)}>
      <View className="flex-row">
        <RowBody onPress={editable ? () => onOpen(moment) : undefined} className="flex-1 flex-row gap-3.5">
          <View className="items-center gap-1 pt-1">
            <View className={`h-3 w-3 rounded-full ${overlap ? 'bg-warning-solid' : 'bg-brand-light'}`} />
            <View className="w-px flex-1 bg-line" />
          </View>
          <View className="flex-1 gap-0.5 pb-5">
            <Text variant="detail" tone="muted">
              <Text variant="detail" weight="medium" tone="brand">
                {when}
              </Text>
              {moment.durationMin > 0 && ` · ${formatMinutes(moment.durationMin)}`}
            </Text>
            <Text variant="heading">{moment.title}</Text>
            {song && <SongLine song={song} />}
            {moment.notes !== '' && (
              <Text variant="detail" tone="muted">
                {moment.notes}
              </Text>
            )}
            {overlap !== null && <Chip tone="warning" label={overlap} className="mt-0.5 self-start" />}
            <QueuedMark subject={moment.id} className="mt-0.5 self-start" />
          </View>
        </RowBody>
        {editable && onMoveEarlier && (
          <IconButton
            icon="arrow-up"
            variant="quiet"
            tone="brand"
            label={`Move ${moment.title} earlier`}
            onPress={() => onMoveEarlier(moment)}
            className="ml-2"
          />
        )}
      </View>
    </SwipeRow>
  );
});
