import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RowWords } from './RowText';
import { Text } from './Text';

export function SectionTitle({
  title,
  subtitle,
  action,
  className = '',
}: RowWords & { action?: ReactNode; className?: string }): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="muted" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
