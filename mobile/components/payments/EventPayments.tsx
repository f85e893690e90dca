import type { Role } from '@dancecard/domain/accounts';
import type { EventDetail } from '@dancecard/domain/events';
import { amountDue, checkPayable, pendingPayments } from '@dancecard/domain/paying';
import type { Payment } from '@dancecard/domain/payments';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateConflict } from '@/components/events/DateConflict';
import { Screen, SectionTitle } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useAwaitedPayment } from '@/hooks/useAwaitedPayment';
import { useEditor } from '@/hooks/useEditor';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useStrayTap } from '@/hooks/useStrayTap';
import { ConfirmingPayment, UnconfirmedCancel } from './CheckoutNotices';
import { MoneyButton } from './MoneyButton';
import { MoneyCard } from './MoneyCard';
import { NoPayments } from './NoPayments';
import { PaySheet } from './PaySheet';
import { PendingPayment } from './PendingPayment';
import { RefundDue } from './RefundDue';
import { RefundSheet } from './RefundSheet';
import { SettledPayment } from './SettledPayment';

function payLabel(event: EventDetail, role: Role): string {
  if (role === 'provider') return 'Record payment';
  return event.checkout?.state === 'open' ? 'Finish paying' : `Pay ${amountDue(event).kind}`;
}

/** The Payments screen, for both roles. */
export function EventPayments({ event }: { event: EventDetail }): ReactNode {
  const { role } = useAccount();
  const [isPaying, setPaying] = useState(false);
  const refunding = useEditor<Payment>();
  const isStrayTap = useStrayTap();
  const { awaitedCents } = useAwaitedPayment(event);
  const pending = pendingPayments(event.payments);
  const history = event.payments.filter((payment) => !pending.includes(payment)).reverse();
  const canPay = awaitedCents === 0 && checkPayable(event) === null;
  useMarkSeen(event);

  return (
    <Screen
      back
      title="Payments"
      subtitle={[event.name, event.packageName].filter(Boolean).join(' · ')}
      footer={
        canPay && <MoneyButton eventId={event.id} label={payLabel(event, role)} onPress={() => setPaying(true)} />
      }
    >
      {event.packageId !== null && <MoneyCard event={event} />}
      {awaitedCents > 0 ? (
        <ConfirmingPayment cents={awaitedCents} />
      ) : (
        role === 'client' && <UnconfirmedCancel checkout={event.checkout} />
      )}
      <DateConflict event={event} role={role} />
      {event.refundDueCents > 0 && <RefundDue event={event} onRefund={refunding.edit} />}
      {event.payments.length === 0 && awaitedCents === 0 && <NoPayments event={event} />}
      {pending.length > 0 && (
        <View className="mt-2">
          <SectionTitle
            title="Pending"
            subtitle={`Not counted until ${role === 'provider' ? 'you confirm' : 'your DJ confirms'} it.`}
          />
          {pending.map((payment) => (
            <PendingPayment key={payment.id} event={event} payment={payment} isStrayTap={isStrayTap} />
          ))}
        </View>
      )}
      {history.length > 0 && (
        <View className="mt-2">
          <SectionTitle title="History" />
          {history.map((payment) => (
            <SettledPayment key={payment.id} event={event} payment={payment} onRefund={refunding.edit} />
          ))}
        </View>
      )}
      <PaySheet event={event} open={isPaying} onClose={() => setPaying(false)} />
      {refunding.props && <RefundSheet key={refunding.key} event={event} {...refunding.props} />}
    </Screen>
  );
}
