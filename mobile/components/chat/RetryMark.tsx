import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useChoice } from '@/hooks/useChoice';
import { copyText } from '@/utils/clipboard';

export function RetryMark({ entryId, body, failure }: { entryId: string; body: string; failure: string }): ReactNode {
  const { outbox } = useAccount();
  const ask = useChoice();

  async function offerOptions() {
    const choice = await ask({
      title: 'Message not sent',
      message: failure,
      choices: [
        { value: 'copy', label: 'Copy text', variant: 'outline' },
        { value: 'discard', label: 'Discard message', variant: 'dangerOutline' },
      ],
    });
    if (choice === 'copy') await copyText(body);
    if (choice === 'discard') outbox.discard(entryId);
  }

  return (
    <View className="-my-1.5 max-w-full flex-row self-end">
      <Touchable onPress={() => outbox.retry(entryId)} className="min-h-11 shrink flex-row items-center gap-1">
        <Icon name="refresh" size={13} tone="danger" />
        <Text variant="caption" tone="danger" className="shrink">
          Not sent. Tap to retry
        </Text>
      </Touchable>
      <Touchable
        aria-label="Copy or discard"
        onPress={offerOptions}
        className="-mr-2 h-11 w-11 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal-circle-outline" tone="muted" />
      </Touchable>
    </View>
  );
}
