import type { EventDetail } from '@dancecard/domain/events';
import { amountDue, pendingPayments } from '@dancecard/domain/paying';
import { isCheckoutMethod, METHOD_LABELS, type PaymentMethod } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, RadioRow } from '@/components/ui';
import type { PayForm } from '@/hooks/usePayForm';
import { usePaymentMoves } from '@/hooks/usePaymentMoves';
import { AmountField } from './AmountField';
import { UnconfirmedCancel } from './CheckoutNotices';
import { METHOD_ICONS } from './methodIcons';

interface Props {
  event: EventDetail;
  form: PayForm;
  methods: readonly PaymentMethod[];
}

export function PayChoices({ event, form, methods }: Props): ReactNode {
  const { reject: withdraw } = usePaymentMoves(event);
  return (
    <>
      <UnconfirmedCancel checkout={event.checkout} />
      {pendingPayments(event.payments).map((payment) => (
        <Banner
          key={payment.id}
          tone="warning"
          icon={null}
          message={`${describePayment(payment)} is pending`}
          action={{ label: 'Withdraw', onPress: () => withdraw([payment]) }}
        />
      ))}
      {amountDue(event).kind === 'balance' && (
        <AmountField hint="Pay all of it, or any part" {...form.field('amount')} />
      )}
      <View role="radiogroup" aria-label="Payment method">
        {methods.map((method) => (
          <RadioRow
            key={method}
            icon={METHOD_ICONS[method]}
            title={METHOD_LABELS[method]}
            subtitle={isCheckoutMethod(method) ? 'Confirmed right away' : 'Your DJ confirms it'}
            selected={method === form.method}
            onPress={() => form.setValue('method', method)}
          />
        ))}
      </View>
    </>
  );
}
