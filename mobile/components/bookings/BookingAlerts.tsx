import { timeWaited } from '@dancecard/domain/bookingWords';
import type { EventSummary } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import { paidBy } from '@dancecard/domain/paymentWords';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { eventHref } from '@/utils/eventHref';

function MoneyAlert({ eventId, message }: { eventId: string; message: string }) {
  const review = { label: 'Review', arrow: true, onPress: () => router.push(eventHref(eventId, 'payments')) };
  return <Banner tone="warning" icon={null} message={message} action={review} />;
}

function PaymentToCheck({
  event,
  oldest,
}: {
  event: EventSummary;
  oldest: NonNullable<EventSummary['oldestPending']>;
}) {
  const waited = timeWaited(oldest.createdAt, useNow());
  const otherCents = event.pendingCents - oldest.amountCents;
  const others = otherCents > 0 ? ` and ${formatMoney(otherCents)} more` : '';
  const payment = `${formatMoney(oldest.amountCents)} ${paidBy(oldest.method)}`;
  return <MoneyAlert eventId={event.id} message={`${payment}${others} to check\nWaiting ${waited}`} />;
}

/** What a booking needs from the provider, besides an answer. */
export function BookingAlerts({ event }: { event: EventSummary }): ReactNode {
  return (
    <>
      {event.dateConflict && (
        <Banner
          tone="danger"
          icon={null}
          title="Date conflict."
          message="The date filled before this deposit arrived."
        />
      )}
      {event.oldestPending && <PaymentToCheck event={event} oldest={event.oldestPending} />}
      {event.refundDueCents > 0 && (
        <MoneyAlert eventId={event.id} message={`Refund pending · ${formatMoney(event.refundDueCents)}`} />
      )}
    </>
  );
}
