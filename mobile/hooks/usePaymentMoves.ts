import type { EventDetail } from '@dancecard/domain/events';
import { ledgerOf } from '@dancecard/domain/ledger';
import type { Payment, PaymentMove } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { useAccount } from '@/contexts/AppContext';
import { toast } from '@/utils/toast';
import { useConfirm } from './useConfirm';
import { useOverbook } from './useOverbook';
import { usePayments } from './usePayments';

interface PaymentMoves {
  isBusy: boolean;
  confirm(payment: Payment): Promise<void>;
  /** For a client, withdraws them. Asks first, and resolves to whether it was done. */
  reject(payments: Payment[], why?: string): Promise<boolean>;
}

const WORDING = {
  client: { verb: 'Withdraw', advice: 'Withdraw only money that you haven’t sent.' },
  provider: { verb: 'Reject', advice: 'It won’t count as paid, and the client is told.' },
};

export function usePaymentMoves(event: EventDetail): PaymentMoves {
  const { verb, advice } = WORDING[useAccount().role];
  const { isBusy, write } = usePayments(event.id);
  const ask = useConfirm();
  const withOverbooking = useOverbook();

  async function move(payment: Payment, state: PaymentMove['state']): Promise<boolean> {
    const refusal = await withOverbooking((choice) =>
      write((payments) => payments.move(payment.id, { state, from: payment.state, ...choice })),
    );
    if (refusal) toast.error(refusal.message);
    return !refusal;
  }

  return {
    isBusy,
    async confirm(payment) {
      if (await move(payment, 'confirmed')) toast.success('Payment confirmed');
    },
    async reject(payments, why) {
      const others = event.payments.filter(({ id }) => !payments.some((payment) => payment.id === id));
      const freesDate = event.holdsDate && !ledgerOf(event, others).holdsDate;
      const effect = freesDate ? `${advice} The date will no longer be held.` : advice;
      const isMeant = await ask({
        title: `${verb} ${payments.length === 1 ? 'this payment' : 'these payments'}${why ? ' first' : ''}?`,
        message: [payments.map(describePayment).join('\n'), why ? `${why}. ${effect}` : effect].join('\n\n'),
        confirmLabel: verb,
        cancelLabel: 'Not now',
        destructive: true,
      });
      if (!isMeant) return false;
      for (const payment of payments) if (!(await move(payment, 'rejected'))) return false;
      return true;
    },
  };
}
