import { timeWaited } from '@dancecard/domain/bookingWords';
import type { EventDetail } from '@dancecard/domain/events';
import type { Payment } from '@dancecard/domain/payments';
import { checkPaymentMove } from '@dancecard/domain/settling';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { usePaymentMoves } from '@/hooks/usePaymentMoves';
import { useCanMoveMoney } from '@/hooks/usePayments';
import { PaymentRow } from './PaymentRow';

export function PendingPayment({ event, payment }: { event: EventDetail; payment: Payment }): ReactNode {
  const isProvider = useAccount().role === 'provider';
  const { isBusy, confirm, reject } = usePaymentMoves(event);
  const disabled = !useCanMoveMoney(event.id) || isBusy;
  const refusal = isProvider ? checkPaymentMove(event, payment, { state: 'confirmed' }, 'provider') : null;
  return (
    <View className="pb-2">
      <PaymentRow payment={payment} note={`Waiting ${timeWaited(payment.createdAt, useNow())}`} />
      {refusal && (
        <Text variant="detail" tone="danger" className="pb-2">
          {refusal.message}
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button
          label={isProvider ? 'Reject' : 'Withdraw'}
          variant="outline"
          size="small"
          disabled={disabled}
          onPress={() => reject([payment])}
          className="flex-1"
        />
        {isProvider && (
          <Button
            label="Confirm"
            variant="brand"
            size="small"
            disabled={disabled || refusal !== null}
            onPress={() => confirm(payment)}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
