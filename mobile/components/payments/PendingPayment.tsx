import { timeWaited } from '@dancecard/domain/bookingWords';
import type { EventDetail } from '@dancecard/domain/events';
import { isCheckoutMethod, type Payment } from '@dancecard/domain/payments';
import { checkPaymentMove } from '@dancecard/domain/settling';
import { isCalledOff } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { usePaymentMoves } from '@/hooks/usePaymentMoves';
import { useCanMoveMoney } from '@/hooks/usePayments';
import { PaymentRow } from './PaymentRow';
import { SendingDetails } from './SendingDetails';

interface Props {
  event: EventDetail;
  payment: Payment;
  isStrayTap(paymentId: string): boolean;
}

export function PendingPayment({ event, payment, isStrayTap }: Props): ReactNode {
  const { role, userId } = useAccount();
  const { method, amountCents } = payment;
  const isProvider = role === 'provider';
  // What a client promised by phone, they have yet to be shown where to send.
  const isToSend =
    !isProvider && payment.recordedBy !== userId && !isCalledOff(event.status) && !isCheckoutMethod(method);
  const { isBusy, confirm, reject } = usePaymentMoves(event);
  const disabled = !useCanMoveMoney(event.id) || isBusy;
  const refusal = isProvider ? checkPaymentMove(event, payment, { state: 'confirmed' }, 'provider') : null;
  return (
    <View className="pb-2">
      <PaymentRow payment={payment} note={`Waiting ${timeWaited(payment.createdAt, useNow())}`} />
      {isToSend && (
        <View className="pb-3">
          <SendingDetails event={event} method={method} amountCents={amountCents} />
        </View>
      )}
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
            onPress={() => isStrayTap(payment.id) || confirm(payment)}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
