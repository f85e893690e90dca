import { formatMoney, typedAmount } from '@dancecard/domain/money';
import { amountDue } from '@dancecard/domain/paying';
import { isCheckoutMethod, METHOD_LABELS, type Checkout } from '@dancecard/domain/payments';
import { paidBy } from '@dancecard/domain/paymentWords';
import type { Refusal } from '@dancecard/domain/refusal';
import { formatDate } from '@dancecard/domain/time';
import dayjs from 'dayjs';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { UnavailableDate } from '@/components/events/UnavailableDate';
import { Banner, Button, Field, Text, TextLink } from '@/components/ui';
import type { CheckoutFlow } from '@/hooks/useCheckout';
import type { PayForm } from '@/hooks/usePayForm';
import { ConfirmingPayment } from './CheckoutNotices';
import { MoneyButton } from './MoneyButton';
import { PayChoices } from './PayChoices';
import { SendingDetails } from './SendingDetails';
import { SubmitMoney } from './SubmitMoney';

/** What the client's Pay sheet holds at one point of paying. */
export interface PayStep {
  title: string;
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

function Figure({ cents, note }: { cents: number; note?: string }) {
  return (
    <View className="pointer-events-none -mt-4">
      <Text variant="display">{formatMoney(cents)}</Text>
      {Boolean(note) && (
        <Text variant="detail" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

function DateLostWhileSending(props: ComponentProps<typeof UnavailableDate>) {
  return (
    <>
      <UnavailableDate {...props} />
      <Text variant="detail" tone="muted">
        If you have already sent the money, change the date and finish here, or message your DJ.
      </Text>
    </>
  );
}

export function choosingStep(choices: ComponentProps<typeof PayChoices>, isDateTaken: boolean): PayStep {
  const { event, form } = choices;
  const due = amountDue(event);
  const isDeposit = due.kind === 'deposit';
  const restCents = event.balanceCents - due.amountCents;
  const depositNote = [
    !event.holdsDate && !isDateTaken && `Secures ${formatDate(event.date, 'short')}.`,
    restCents > 0 && `The other ${formatMoney(restCents)} can wait.`,
  ];
  const cents = isDeposit ? due.amountCents : typedAmount.safeParse(form.values.amount).data;
  const payLabel = cents ? `Pay ${formatMoney(cents)}` : 'Pay';
  const label = isCheckoutMethod(form.method) ? payLabel : `Continue with ${METHOD_LABELS[form.method]}`;
  return {
    title: isDeposit ? 'Deposit due' : 'Balance due',
    header: isDeposit ? (
      <Figure cents={due.amountCents} note={depositNote.filter(Boolean).join(' ')} />
    ) : (
      <Figure cents={event.balanceCents} />
    ),
    children: (
      <>
        {isDateTaken && <UnavailableDate event={event} />}
        <PayChoices {...choices} />
      </>
    ),
    footer: <SubmitMoney eventId={event.id} form={form} label={label} disabled={isDateTaken} />,
  };
}

export function sendingStep(
  details: ComponentProps<typeof SendingDetails>,
  form: PayForm,
  isDateTaken: boolean,
): PayStep {
  const { event, method, amountCents } = details;
  const label = method === 'cash' ? 'I’ll pay in cash' : `I’ve sent ${formatMoney(amountCents)}`;
  return {
    title: `Pay ${paidBy(method)}`,
    header: <Figure cents={amountCents} note="It stays pending until your DJ confirms it." />,
    children: (
      <>
        {isDateTaken ? <DateLostWhileSending event={event} /> : <SendingDetails {...details} />}
        {method !== 'cash' && (
          <Field
            label="Reference (optional)"
            hint="The confirmation number, or who it comes from"
            {...form.field('externalRef')}
          />
        )}
      </>
    ),
    footer: (
      <>
        <SubmitMoney eventId={event.id} form={form} label={label} disabled={isDateTaken} />
        <TextLink label="Pay another way" disabled={form.submitting} onPress={form.chooseAgain} className="-mb-2" />
      </>
    ),
  };
}

export function resumingStep(checkout: Checkout, flow: CheckoutFlow): PayStep {
  const holds = checkout.kind === 'deposit' ? ', and holds your date,' : '';
  return {
    title: 'Checkout in progress',
    header: <Figure cents={checkout.amountCents} />,
    children: (
      <Text tone="muted">
        It stays open{holds} until {dayjs(checkout.expiresAt).format('h:mm\u00a0A')}. Cancel it to pay another way.
      </Text>
    ),
    footer: (
      <>
        <MoneyButton
          eventId={checkout.eventId}
          label="Resume checkout"
          disabled={flow.isCancelling}
          loading={flow.isStarting}
          onPress={() => flow.resume(checkout)}
        />
        <Button
          label="Cancel checkout"
          variant="outline"
          loading={flow.isCancelling}
          onPress={() => flow.cancel(checkout)}
        />
      </>
    ),
  };
}

export function confirmingStep(cents: number): PayStep {
  return { title: 'Thank you', children: <ConfirmingPayment cents={cents} /> };
}

export function nothingDueStep({ message }: Refusal): PayStep {
  return { title: 'Nothing to pay', children: <Banner message={message} /> };
}
