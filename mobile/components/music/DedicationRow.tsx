import type { Dedication } from '@dancecard/domain/dedications';
import type { Song } from '@dancecard/domain/music';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Icon, RowBody, SongCover, SwipeRow, Text } from '@/components/ui';
import type { RowActions } from './planRows';
import { SongLine } from './SongLine';

interface Props extends RowActions<Dedication> {
  dedication: Dedication;
  song?: Song;
}

export const DedicationRow = memo(function DedicationRow(props: Props): ReactNode {
  const { dedication, song, editable, onOpen, onDelete } = props;
  return (
    <SwipeRow
      name={`the dedication to ${dedication.toName}`}
      disabled={!editable}
      onDelete={() => onDelete(dedication)}
    >
      <RowBody
        onPress={editable ? () => onOpen(dedication) : undefined}
        className="flex-row gap-3 border-b border-hairline py-3"
      >
        {song ? (
          <SongCover song={song} />
        ) : (
          <View className="h-12 w-12 items-center justify-center rounded-lg bg-quiet">
            <Icon name="heart-outline" size={22} tone="brand" />
          </View>
        )}
        <View className="flex-1 gap-1">
          <View>
            <Text weight="medium">For {dedication.toName}</Text>
            <Text variant="detail" tone="muted">
              From {dedication.fromName}
            </Text>
          </View>
          {dedication.message !== '' && <Text variant="detail">“{dedication.message}”</Text>}
          {song && <SongLine song={song} />}
          <QueuedMark subject={dedication.id} className="self-start" />
        </View>
      </RowBody>
    </SwipeRow>
  );
});
