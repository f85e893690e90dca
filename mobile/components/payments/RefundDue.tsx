import type { EventDetail } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import type { Payment } from '@dancecard/domain/payments';
import { checkKeep, refundableCents, refundingCents, unreturnedCents } from '@dancecard/domain/settling';
import { excerpt } from '@dancecard/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useConfirm } from '@/hooks/useConfirm';
import { useCanMoveMoney, usePayments } from '@/hooks/usePayments';
import { toast } from '@/utils/toast';

export function RefundDue({ event, onRefund }: { event: EventDetail; onRefund(payment: Payment): void }): ReactNode {
  const { role } = useAccount();
  const confirm = useConfirm();
  const { isBusy, write } = usePayments(event.id);
  const button = { size: 'small', disabled: !useCanMoveMoney(event.id), className: 'flex-1' } as const;
  const dueCents = unreturnedCents(event, event.payments);
  const sentCents = refundingCents(event.payments);
  const latest = event.payments.filter(refundableCents).at(-1);
  const sentences = [
    dueCents > 0 &&
      `${formatMoney(dueCents)} is due back to ${role === 'client' ? 'you' : excerpt(event.clientName, 40)}.`,
    sentCents > 0 && `${formatMoney(sentCents)} is on its way back through Square.`,
  ];

  async function keep(): Promise<void> {
    const isMeant = await confirm({
      title: `Keep ${formatMoney(dueCents)}?`,
      message: 'The client is told that it won’t be refunded. You can still refund it later.',
      confirmLabel: 'Keep it',
      cancelLabel: 'Not now',
    });
    const refusal = isMeant && (await write((payments) => payments.keep(event.id)));
    if (refusal) toast.error(refusal.message);
  }

  return (
    <View className="rounded-2xl bg-warning-tint p-4">
      <Text weight="semibold" tone="warning">
        Refund pending
      </Text>
      <Text variant="detail" tone="warning">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {role === 'provider' && dueCents > 0 && latest && (
        <View className="mt-3 flex-row gap-3">
          {!checkKeep(event, event.payments) && (
            <Button {...button} label="Keep" variant="outline" loading={isBusy} onPress={keep} />
          )}
          <Button {...button} label="Refund" onPress={() => onRefund(latest)} />
        </View>
      )}
    </View>
  );
}
