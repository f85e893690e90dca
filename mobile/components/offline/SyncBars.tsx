import { countOf } from '@dancecard/domain/words';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useOnline } from '@/hooks/useOnline';
import { isQueued } from '@/stores/outbox';

const bar = 'flex-row items-center justify-center gap-2 px-6 py-1.5';

function Bar({ className, opensOutbox, children }: { className: string; opensOutbox: boolean; children: ReactNode }) {
  const isLink = usePathname() !== '/outbox' && opensOutbox;
  return (
    <View aria-live="polite" className={className}>
      {isLink ? (
        <Touchable onPress={() => router.push('/outbox')} className={`min-h-11 ${bar}`}>
          {children}
          <Icon name="chevron-forward" size={16} tone="inverse" />
        </Touchable>
      ) : (
        <View className={bar}>{children}</View>
      )}
    </View>
  );
}

/** The Offline bar, and the notice of writes that the server refused. A refused message shows in its thread instead. */
export function SyncBars(): ReactNode {
  const isOnline = useOnline();
  const { store } = useAccount().outbox;
  const waiting = useStore(store, ({ entries, isHeldUp }) => (isHeldUp ? entries.filter(isQueued).length : 0));
  const refused = useStore(store, ({ entries }) =>
    entries.find((entry) => entry.refusal && entry.command.type !== 'message.send'),
  );
  return (
    <>
      {(!isOnline || waiting > 0) && (
        <Bar className="bg-ink" opensOutbox={waiting > 0}>
          <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={16} tone="inverse" />
          <Text variant="detail" tone="inverse">
            {isOnline ? 'Sending' : 'Offline'}
          </Text>
          {waiting > 0 && (
            <Text variant="detail" tone="inverseMuted" className="shrink">
              {countOf(waiting, 'change')} waiting
            </Text>
          )}
        </Bar>
      )}
      {refused && (
        <Bar className="bg-danger" opensOutbox>
          <Icon name="alert-circle-outline" size={18} tone="inverse" />
          <View className="flex-1">
            <Text variant="detail" tone="inverse" weight="medium" numberOfLines={1}>
              Not saved: {refused.label}
            </Text>
            <Text variant="caption" tone="inverse" numberOfLines={2}>
              {refused.refusal?.message}
            </Text>
          </View>
        </Bar>
      )}
    </>
  );
}
