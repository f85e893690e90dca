import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowBody } from './RowBody';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Puts a long value under its label. */
  stacked?: boolean;
  onPress?(): void;
}

export function DetailRow({ label, value, stacked, onPress }: Props): ReactNode {
  return (
    <RowBody
      onPress={onPress}
      className={`min-h-11 border-b border-hairline py-3 ${stacked ? 'gap-1' : 'flex-row gap-4'}`}
    >
      <Text variant="detail" tone="muted" className={stacked ? '' : 'max-w-[50%]'}>
        {label}
      </Text>
      <Text
        variant="detail"
        selectable={!onPress}
        tone={onPress ? 'brand' : 'ink'}
        weight={onPress ? 'medium' : 'regular'}
        className={stacked ? '' : 'flex-1 text-right'}
      >
        {value}
      </Text>
    </RowBody>
  );
}
