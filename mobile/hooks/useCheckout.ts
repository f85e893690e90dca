import type { EventDetail } from '@dancecard/domain/events';
import type { Checkout, NewCheckout } from '@dancecard/domain/payments';
import type { Refusal } from '@dancecard/domain/refusal';
import { useEffect, useState } from 'react';
import { toast } from '@/utils/toast';
import { isPaid, useAwaitedPayment } from './useAwaitedPayment';
import { usePayments } from './usePayments';
import { useStableCallback } from './useStableCallback';

export interface CheckoutFlow {
  /** The one that is in the browser now. */
  shown: Checkout | null;
  awaitedCents: number;
  isStarting: boolean;
  isCancelling: boolean;
  start(request: NewCheckout): Promise<Refusal | null>;
  resume(checkout: Checkout): Promise<void>;
  cancel(checkout: Checkout): Promise<void>;
  /** The hosted page has been paid. */
  finish(): void;
}

export function useCheckout(event: EventDetail, onPaid: () => void): CheckoutFlow {
  const [shown, setShown] = useState<Checkout | null>(null);
  const { awaitedCents, awaitPayment } = useAwaitedPayment(event);
  const starting = usePayments(event.id);
  const cancelling = usePayments(event.id);

  const finish = useStableCallback(() => {
    if (!shown) return;
    awaitPayment(shown);
    setShown(null);
    onPaid();
  });
  // Square's event can beat its redirect, and a link that was paid earlier never redirects.
  const isShownPaid = shown !== null && isPaid(event, shown.id);
  useEffect(() => {
    if (isShownPaid) finish();
  }, [isShownPaid, finish]);

  const start: CheckoutFlow['start'] = (request) =>
    starting.write(async (payments) => setShown(await payments.startCheckout(request)));

  return {
    shown,
    awaitedCents,
    isStarting: starting.isBusy,
    isCancelling: cancelling.isBusy,
    start,
    async resume({ eventId, kind, amountCents, method }) {
      const refusal = await start({ eventId, kind, amountCents, method });
      if (refusal) toast.error(refusal.message);
    },
    async cancel({ id }) {
      const refusal = await cancelling.write(async (payments) => {
        if ((await payments.cancelCheckout(id)).state === 'closed') toast.info('Checkout cancelled');
      });
      if (refusal) toast.error(refusal.message);
      setShown(null);
    },
    finish,
  };
}
