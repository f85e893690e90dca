import type { EventRecord } from '@dancecard/domain/events';
import { describeLock } from '@dancecard/domain/locks';
import type { Refusal } from '@dancecard/domain/refusal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Icon, Text, TextLink } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';

/** Announces the lock ahead, and explains it once it holds. */
export function LockNotice({ event, lock }: { event: EventRecord; lock: Refusal | null }): ReactNode {
  const { role } = useAccount();
  const words = describeLock(event, role, useNow());
  if (lock?.code === 'locked') {
    return (
      <View className="rounded-xl bg-warning-tint">
        <Banner tone="warning" icon="lock-closed" message={lock.message} />
        <TextLink
          arrow
          label="Open messages"
          tone="warning"
          className="-mt-4 ml-[46px] self-start"
          onPress={() => router.push(`/events/${event.id}/chat`)}
        />
      </View>
    );
  }
  if (lock) return <Banner icon="lock-closed" message={lock.message} />;
  if (!words) return null;
  return (
    <View className="-mt-2 flex-row items-center gap-1.5">
      <Icon name="lock-open-outline" size={14} tone="muted" />
      <Text variant="detail" tone="muted" className="flex-1">
        {role === 'client' ? `Your ${words}` : `You can edit · ${words}`}
      </Text>
    </View>
  );
}
