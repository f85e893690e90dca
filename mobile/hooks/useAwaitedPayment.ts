import type { EventDetail } from '@dancecard/domain/events';
import { CHECKOUT_MINUTES, type Checkout } from '@dancecard/domain/payments';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { eventDetail } from '@/stores/resources';
import { useNote } from './useNote';
import { useNow } from './useNow';

const POLL_MS = 4000;

interface Awaited {
  checkoutId: string;
  amountCents: number;
  until: number;
}

export const isPaid = (event: EventDetail, checkoutId: string): boolean =>
  event.payments.some((payment) => payment.checkoutId === checkoutId);

/** A checkout that this phone finished and Square has yet to confirm. It is remembered, so nobody is asked to pay twice. */
export function useAwaitedPayment(event: EventDetail): {
  awaitedCents: number;
  awaitPayment(checkout: Checkout): void;
} {
  const { cache } = useAccount();
  const [awaited, setAwaited] = useNote<Awaited>(`awaited-payment/${event.id}`);
  const now = useNow();
  const isAwaited = awaited !== undefined && now.getTime() < awaited.until && !isPaid(event, awaited.checkoutId);

  useEffect(() => {
    if (!awaited) return;
    if (!isAwaited) return setAwaited(undefined);
    const timer = setInterval(() => void cache.refresh(eventDetail(event.id)), POLL_MS);
    return () => clearInterval(timer);
  }, [awaited, isAwaited, setAwaited, cache, event.id]);

  return {
    awaitedCents: isAwaited ? awaited.amountCents : 0,
    awaitPayment: ({ id, amountCents }) =>
      setAwaited({ checkoutId: id, amountCents, until: Date.now() + CHECKOUT_MINUTES * 60_000 }),
  };
}
