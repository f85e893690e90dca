import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OverbookLink } from '@/components/bookings/OverbookLink';
import { Chip, Text, TextLink } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useConfirm } from '@/hooks/useConfirm';
import { typedTextOf } from '@/stores/commandWording';
import type { OutboxEntry } from '@/stores/outboxShelf';
import { copyText } from '@/utils/clipboard';
import { toast } from '@/utils/toast';

export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { id, command, label, refusal } = entry;
  const { outbox } = useAccount();
  const confirm = useConfirm();
  const typed = typedTextOf(command);

  async function discard() {
    const question = { title: 'Discard this change?', message: label, confirmLabel: 'Discard', destructive: true };
    if ((await confirm(question)) && !outbox.discard(id)) toast.error('Too late to discard: it’s already on its way.');
  }

  return (
    <View className="gap-1 border-b border-hairline pb-1 pt-4">
      <View className="flex-row items-start gap-3">
        <Text weight="medium" numberOfLines={3} className="flex-1">
          {label}
        </Text>
        {refusal ? <Chip label="Not saved" tone="danger" /> : <Chip label="Queued" icon="time-outline" />}
      </View>
      {refusal && (
        <Text variant="detail" tone="danger">
          {refusal.message}
        </Text>
      )}
      {typed !== '' && (
        <Text variant="detail" tone="muted" numberOfLines={3}>
          {typed.replace(/\n+/g, ' · ')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-6">
        {typed !== '' && <TextLink label="Copy text" onPress={() => copyText(typed)} />}
        <OverbookLink entry={entry} />
        {refusal && <TextLink label="Try again" onPress={() => outbox.retry(id)} />}
        {refusal ? (
          <TextLink label="Dismiss" onPress={() => outbox.discard(id)} />
        ) : (
          <TextLink label="Discard" tone="danger" onPress={discard} />
        )}
      </View>
    </View>
  );
}
