import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RowWords } from './RowText';
import { Text } from './Text';

const LONG_TITLE = 40;

export function ScreenTitle({
  title,
  subtitle,
  actions,
  dark,
}: RowWords & { actions?: ReactNode; dark?: boolean }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text
          role="heading"
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
          weight="semibold"
          tone={dark ? 'inverse' : 'ink'}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text tone={dark ? 'inverseMuted' : 'muted'} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
