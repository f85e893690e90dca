import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface RowWords {
  title: string;
  subtitle?: string;
}

export function RowText({ title, subtitle, lines }: RowWords & { lines?: number }): ReactNode {
  return (
    <View className="flex-1">
      <Text weight="medium" numberOfLines={lines}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="detail" tone="muted" numberOfLines={lines}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
