import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text, TextLink } from '@/components/ui';
import { copyText } from '@/utils/clipboard';
import { openPush } from '../device/push';
import { codeIn, type InboxItem } from './inbox';

export function InboxCard({ item }: { item: InboxItem }): ReactNode {
  const code = codeIn(item);
  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon name={item.kind === 'mail' ? 'mail-outline' : 'notifications-outline'} size={14} tone="muted" />
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
          {item.to}
        </Text>
        <Text variant="caption" tone="muted">
          {new Date(item.at).toLocaleTimeString([], { timeStyle: 'short' })}
        </Text>
      </View>
      <Text weight="medium">{item.title}</Text>
      <Text variant="detail" tone="muted">
        {item.text.trim()}
      </Text>
      {code && <TextLink label="Copy code" onPress={() => copyText(code)} className="-mb-3 self-start" />}
      {item.kind === 'push' && (
        <TextLink arrow label="Open in the app" onPress={() => openPush(item.data)} className="-mb-3 self-start" />
      )}
    </Card>
  );
}
