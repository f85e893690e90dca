import type { EventDetail } from '@dancecard/domain/events';
import type { Payment } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { isDecidable, isDisputed, refundableCents } from '@dancecard/domain/settling';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/contexts/AppContext';
import { useChoice } from '@/hooks/useChoice';
import { usePaymentMoves } from '@/hooks/usePaymentMoves';
import { useCanMoveMoney } from '@/hooks/usePayments';
import { PaymentRow } from './PaymentRow';

interface Props {
  event: EventDetail;
  payment: Payment;
  onRefund(payment: Payment): void;
}

/** A line of the history. A provider taps it to refund the payment, or to correct a mistake. */
export function SettledPayment({ event, payment, onRefund }: Props): ReactNode {
  const isProvider = useAccount().role === 'provider';
  const mayAct = useCanMoveMoney(event.id) && isProvider;
  const { confirm, reject } = usePaymentMoves(event);
  const choose = useChoice();
  const advice = isProvider && isDisputed(payment) ? 'Answer in Square’s dashboard before its deadline' : undefined;

  const actions = new Map<string, () => unknown>();
  if (refundableCents(payment) > 0) actions.set('Refund', () => onRefund(payment));
  if (isDecidable(payment) && payment.state === 'confirmed')
    actions.set('Mark as not received', () => reject([payment]));
  if (isDecidable(payment) && payment.state === 'rejected') actions.set('Mark as received', () => confirm(payment));

  async function openMenu(): Promise<void> {
    const choices = [...actions.keys()].map((label) => ({ value: label, label }));
    const chosen = await choose({ title: describePayment(payment), choices });
    if (chosen) actions.get(chosen)?.();
  }

  return (
    <View className="border-b border-hairline">
      <PaymentRow payment={payment} note={advice} onPress={mayAct && actions.size > 0 ? openMenu : undefined} />
    </View>
  );
}
