import type { EventDetail } from '@dancecard/domain/events';
import { formatDollars } from '@dancecard/domain/money';
import {
  amountDue,
  checkBesideCheckout,
  checkBesidePending,
  checkNewPayment,
  checkUnpaidHolds,
  pendingInTheWay,
  suggestedCents,
  takesDate,
} from '@dancecard/domain/paying';
import { isCheckoutMethod, paymentFormSchema, type PaymentMethod } from '@dancecard/domain/payments';
import { refuseField, type Refusal } from '@dancecard/domain/refusal';
import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { dateAvailability, eventList } from '@/stores/resources';
import type { CheckoutFlow } from './useCheckout';
import { useCreateOnce } from './useCreateOnce';
import { usePaymentMoves } from './usePaymentMoves';
import { usePayments } from './usePayments';
import { useToday } from './useToday';
import { useZodForm, type ZodForm } from './useZodForm';

interface PayValues {
  amount: string;
  /** Null until the client chooses one. */
  method: PaymentMethod | null;
  externalRef: string;
}

export interface PayForm extends ZodForm<PayValues> {
  method: PaymentMethod;
  /** Set while the provider's Venmo, Zelle or cash details are shown. */
  sendingCents: number | null;
  chooseAgain(): void;
}

interface Options {
  methods: readonly PaymentMethod[];
  startCheckout: CheckoutFlow['start'];
  onPaid(): void;
}

/** A client's payment. Submitting opens checkout, or first shows where to send the money and then records it. */
export function usePayForm(event: EventDetail, { methods, startCheckout, onPaid }: Options): PayForm {
  const { cache } = useAccount();
  const today = useToday();
  const { write } = usePayments(event.id);
  const { reject: withdraw } = usePaymentMoves(event);
  const createOnce = useCreateOnce(event.payments, onPaid);
  // Once they have gone to send a deposit it stays one, so it isn't made again if the DJ records it first.
  const [sending, setSending] = useState<ReturnType<typeof amountDue> | null>(null);
  const sendingCents = sending?.amountCents ?? null;
  const { kind, amountCents: dueCents } = sending ?? amountDue(event);
  const fixedCents = sendingCents ?? (kind === 'deposit' ? dueCents : null);
  const methodOf = ({ method }: PayValues): PaymentMethod =>
    methods.find((offered) => offered === method) ?? methods[0]!;

  /** Nobody is told of another client's deposit, so this asks afresh. The sheet shows the answer. */
  async function hasDateGone(): Promise<boolean> {
    const date = dateAvailability(event.date, event.id);
    await cache.refresh(date);
    return Boolean(cache.read(date)?.unavailable.length);
  }

  /** Asked before the provider's details are shown, since the server would say so only after the money has gone. */
  function checkOtherHolds(): Refusal | null {
    const events = cache.read(eventList())?.flatMap((page) => page.items) ?? [];
    const unpaid = events.filter(
      ({ status, holdsDate, paidCents }) => status === 'requested' && holdsDate && paidCents === 0,
    );
    return takesDate(event, kind) ? checkUnpaidHolds(unpaid.length) : null;
  }

  const form = useZodForm({
    schema: paymentFormSchema,
    initialValues: {
      amount: formatDollars(suggestedCents(event, event.payments)),
      method: null,
      externalRef: '',
    } as PayValues,
    toInput: (values) => ({
      ...values,
      method: methodOf(values),
      ...(fixedCents && { amount: formatDollars(fixedCents) }),
    }),
    async onSubmit({ amount: amountCents, method, externalRef }): Promise<Refusal | null | void> {
      const offer = { eventId: event.id, kind, amountCents, method };
      const refusal =
        checkNewPayment(event, offer, 'client', today) ??
        checkBesideCheckout(event.checkout, offer) ??
        checkOtherHolds();
      if (refusal) return fixedCents ? refusal : refuseField('amount', refusal.message);
      if (takesDate(event, kind) && (await hasDateGone())) return;

      const crowding = checkBesidePending(event, amountCents);
      if (crowding) {
        const inTheWay = pendingInTheWay(event, event.payments, amountCents);
        if (!(await withdraw(inTheWay, crowding.message))) return;
        // The sheet now asks for the deposit again, which is not what they chose to pay.
        if (inTheWay.some((payment) => payment.kind === 'deposit')) return;
      }
      if (isCheckoutMethod(method)) return startCheckout({ ...offer, method });
      if (!sending) return setSending({ kind, amountCents });
      return createOnce((id) => write((payments) => payments.record({ ...offer, id, method, externalRef })));
    },
  });
  return { ...form, method: methodOf(form.values), sendingCents, chooseAgain: () => setSending(null) };
}
