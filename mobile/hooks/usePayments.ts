import type { Refusal } from '@dancecard/domain/refusal';
import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { refusalOf } from '@/services/apiError';
import { paymentsThrough, type Payments } from '@/services/payments';
import { eventDetail } from '@/stores/resources';
import { useIsQueued } from './useIsQueued';
import { useOnline } from './useOnline';

interface PaymentWriter {
  isBusy: boolean;
  /** Resolves to the refusal, or to null, once the event on the screen shows the outcome. */
  write(request: (payments: Payments) => Promise<unknown>): Promise<Refusal | null>;
}

export function usePayments(eventId: string): PaymentWriter {
  const { api, cache } = useAccount();
  const [isBusy, setBusy] = useState(false);
  return {
    isBusy,
    async write(request) {
      setBusy(true);
      const refusal = await request(paymentsThrough(api)).then(() => null, refusalOf);
      if (refusal?.code !== 'offline') await cache.refresh(eventDetail(eventId));
      setBusy(false);
      return refusal;
    },
  };
}

/** Money moves only while the server can be reached, and knows the event as this phone shows it. */
export function useCanMoveMoney(eventId: string): boolean {
  const isQueued = useIsQueued(eventId);
  return useOnline() && !isQueued;
}
