import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A count of unseen things. Draws nothing at zero. */
export function Badge({ count, className = '' }: { count: number; className?: string }): ReactNode {
  if (count <= 0) return null;
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-solid px-1 ${className}`}
    >
      <Text variant="caption" weight="medium" tone="inverse" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
