import { formatDollars, formatMoney } from '@dancecard/domain/money';
import { amountToRecord, checkWithinBalance } from '@dancecard/domain/paying';
import { METHOD_LABELS, OFF_APP_METHODS, recordFormSchema, type OffAppMethod } from '@dancecard/domain/payments';
import { refuseField } from '@dancecard/domain/refusal';
import { useState, type ReactNode } from 'react';
import { Banner, ChoiceChips, Field, Sheet, SwitchRow } from '@/components/ui';
import { useCreateOnce } from '@/hooks/useCreateOnce';
import { useOverbook } from '@/hooks/useOverbook';
import { usePayments } from '@/hooks/usePayments';
import { useZodForm } from '@/hooks/useZodForm';
import { toast } from '@/utils/toast';
import { AmountField } from './AmountField';
import type { PaySheetProps } from './paySheetProps';
import { SubmitMoney } from './SubmitMoney';

const METHODS = OFF_APP_METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));

export function RecordPaymentSheet({ event, open, onClose }: PaySheetProps): ReactNode {
  // As it was on opening, so a deposit that a colleague records meanwhile is refused, not counted again as balance.
  const [{ kind, amountCents: dueCents }] = useState(() => amountToRecord(event));
  const { write } = usePayments(event.id);
  const withOverbooking = useOverbook();
  const createOnce = useCreateOnce(event.payments, () => {
    toast.success('Payment recorded');
    onClose();
  });

  const form = useZodForm({
    schema: recordFormSchema,
    initialValues: {
      method: 'cash' as OffAppMethod,
      amount: dueCents ? formatDollars(dueCents) : '',
      externalRef: '',
      isPromised: false,
    },
    onSubmit({ amount: amountCents, isPromised, ...details }) {
      const refusal = checkWithinBalance(event, amountCents);
      if (refusal) return refuseField('amount', refusal.message);
      const payment = {
        ...details,
        eventId: event.id,
        kind,
        amountCents,
        state: isPromised ? 'pending' : 'confirmed',
      } as const;
      return createOnce((id) =>
        withOverbooking((choice) => write((payments) => payments.record({ ...payment, ...choice, id }))),
      );
    },
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      dirty={form.dirty}
      title="Record payment"
      subtitle={
        kind === 'deposit' ? `Deposit due: ${formatMoney(dueCents)}` : `Balance: ${formatMoney(event.balanceCents)}`
      }
      footer={
        <SubmitMoney
          eventId={event.id}
          form={form}
          label={form.values.isPromised ? 'Record as pending' : 'Record as paid'}
        />
      }
    >
      {event.pendingCents > 0 && (
        <Banner
          tone="warning"
          message={`${formatMoney(event.pendingCents)} is pending. If this is that money, confirm it in Payments instead.`}
        />
      )}
      <ChoiceChips label="Method" options={METHODS} {...form.field('method')} />
      <AmountField {...form.field('amount')} />
      <Field label="Reference (optional)" {...form.field('externalRef')} />
      <SwitchRow
        title="Promised, not received"
        subtitle={
          kind === 'deposit' ? 'Holds the date until you confirm or reject it' : 'Stays pending until you confirm it'
        }
        {...form.field('isPromised')}
      />
    </Sheet>
  );
}
