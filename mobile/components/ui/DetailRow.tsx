import type { ReactNode } from 'react';
import { RowBody } from './RowBody';
import { Text } from './Text';

const LONG_VALUE = 32;

interface Props {
  label: string;
  value: string;
  onPress?(): void;
}

/** A short value sits beside its label, and a long one under it. */
export function DetailRow({ label, value, onPress }: Props): ReactNode {
  const stacked = value.length > LONG_VALUE || value.includes('\n');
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
