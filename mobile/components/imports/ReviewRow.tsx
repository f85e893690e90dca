import { isReworded, type ImportLine, type ReviewedLine, type Verdict } from '@dancecard/domain/importReview';
import { describeSong } from '@dancecard/domain/songLists';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip, Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { hasLineMenu } from '@/hooks/useImportLineMenu';

const REASON_TONES: Partial<Record<Verdict, Tone>> = { conflict: 'danger', full: 'warning' };

interface Props extends ReviewedLine {
  onToggle(index: number): void;
  onMenu(line: ImportLine): void;
}

function Standing({ line, verdict, reason }: ReviewedLine) {
  if (reason) return <Chip label={reason} tone={REASON_TONES[verdict]} />;
  return line.usesMatch ? <Chip label="Matched" tone="success" /> : <Chip label="Custom song" tone="info" />;
}

export const ReviewRow = memo(function ReviewRow({ onToggle, onMenu, ...row }: Props) {
  const { line, verdict, reason } = row;
  const isTicked = verdict === 'add';
  const emptyMark = reason ? 'remove-outline' : 'ellipse-outline';
  return (
    <View className="flex-row items-center border-b border-hairline">
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        disabled={Boolean(reason)}
        onPress={() => onToggle(line.index)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <Icon name={isTicked ? 'checkmark-circle' : emptyMark} size={26} tone={isTicked ? 'brand' : 'muted'} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="max-w-full">
              <Text weight="medium" tone={reason ? 'muted' : 'ink'} numberOfLines={2}>
                {line.song.title}
              </Text>
              <Text variant="detail" tone="muted" numberOfLines={1}>
                {line.song.artist || 'No artist'}
              </Text>
            </View>
            <Standing {...row} />
          </View>
          {isReworded(line) && (
            <Text variant="caption" tone="warning" numberOfLines={2}>
              Your list says: {describeSong(line.track)}
            </Text>
          )}
        </View>
      </Touchable>
      <View className="-mr-3 w-11">
        {hasLineMenu(line) && (
          <IconButton
            icon="ellipsis-vertical"
            label={`Correct ${line.song.title}`}
            tone="muted"
            onPress={() => onMenu(line)}
          />
        )}
      </View>
    </View>
  );
});
