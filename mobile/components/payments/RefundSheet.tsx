import type { EventDetail } from '@dancecard/domain/events';
import { formatDollars, formatMoney, typedAmount } from '@dancecard/domain/money';
import { refundFormSchema, type Payment } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { refuseField } from '@dancecard/domain/refusal';
import { checkRefund, checkSquareRefund, refundableCents, unreturnedCents } from '@dancecard/domain/settling';
import { isCalledOff } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, RadioRow, Sheet } from '@/components/ui';
import { useCreateOnce } from '@/hooks/useCreateOnce';
import type { EditorProps } from '@/hooks/useEditor';
import { usePayments } from '@/hooks/usePayments';
import { useResource } from '@/hooks/useResource';
import { useZodForm } from '@/hooks/useZodForm';
import { settings } from '@/stores/resources';
import { toast } from '@/utils/toast';
import { AmountField } from './AmountField';
import { SubmitMoney } from './SubmitMoney';

const WAYS = [
  { viaSquare: true, icon: 'card-outline', title: 'Through Square', subtitle: 'Sends the money back to their card' },
  { viaSquare: false, icon: 'create-outline', title: 'Already refunded', subtitle: 'Records one made outside Square' },
] as const;

export function RefundSheet({
  event,
  item: payment,
  open,
  onClose,
}: EditorProps<Payment> & { event: EventDetail }): ReactNode {
  const canUseSquare = useResource(settings).data?.cardPayments !== false && !checkSquareRefund(payment);
  const leftCents = refundableCents(payment);
  const dueCents = unreturnedCents(event, event.payments);
  const { write } = usePayments(event.id);
  const refunds = event.payments.flatMap((each) => each.refunds).filter(({ state }) => state !== 'failed');
  const createOnce = useCreateOnce(refunds, () => {
    toast.success(form.values.viaSquare ? 'Refund sent to Square' : 'Refund recorded');
    onClose();
  });

  const form = useZodForm({
    schema: refundFormSchema,
    initialValues: { amount: formatDollars(Math.min(leftCents, dueCents || leftCents)), viaSquare: canUseSquare },
    onSubmit({ amount: amountCents, viaSquare }) {
      const refusal = checkRefund(payment, { amountCents, viaSquare });
      if (refusal) return refuseField('amount', refusal.message);
      return createOnce((id) => write((payments) => payments.refund(payment.id, { id, amountCents, viaSquare })));
    },
  });
  const cents = typedAmount.safeParse(form.values.amount).data ?? 0;
  const amount = cents ? formatMoney(cents) : 'it';
  const label = form.values.viaSquare ? `Send ${amount} back to the card` : `Record ${amount} as refunded`;

  return (
    <Sheet
      open={open}
      onClose={onClose}
      dirty={form.dirty}
      title="Refund"
      subtitle={describePayment(payment)}
      footer={<SubmitMoney eventId={event.id} form={form} label={label} />}
    >
      <AmountField hint={`Up to ${formatMoney(leftCents)}`} {...form.field('amount')} />
      {canUseSquare || form.values.viaSquare ? (
        <View role="radiogroup" aria-label="How to refund">
          {WAYS.map(({ viaSquare, ...way }) => (
            <RadioRow
              key={way.title}
              {...way}
              selected={viaSquare === form.values.viaSquare}
              onPress={() => form.setValue('viaSquare', viaSquare)}
            />
          ))}
        </View>
      ) : (
        <Banner message="This moves no money. Send the refund yourself, then record it here." />
      )}
      {!isCalledOff(event.status) && cents > event.refundDueCents && (
        <Banner
          tone="warning"
          message="The client’s balance goes up again. For a discount, lower the event’s price first."
        />
      )}
    </Sheet>
  );
}
