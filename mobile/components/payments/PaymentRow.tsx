import { formatMoney } from '@dancecard/domain/money';
import {
  METHOD_LABELS,
  isCheckoutMethod,
  type DisputeState,
  type Payment,
  type PaymentState,
  type Refund,
} from '@dancecard/domain/payments';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, Icon, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { METHOD_ICONS } from './methodIcons';

const CHIPS: Record<PaymentState, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

const REFUND_WORDS: Record<Refund['state'], string> = {
  pending: 'refund in progress',
  completed: 'refunded',
  failed: 'refund failed',
};

const DISPUTE_WORDS: Partial<Record<DisputeState, string>> = {
  inquiry: 'Questioned by the cardholder’s bank',
  open: 'Disputed by the cardholder',
  lost: 'Taken back after a dispute',
};

function dayOf(instant: string): string {
  const day = dayjs(instant);
  return day.format(day.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

interface Props {
  payment: Payment;
  note?: string;
  onPress?: () => void;
}

export function PaymentRow({ payment, note, onPress }: Props): ReactNode {
  const { method, kind, externalRef, dispute, createdAt } = payment;
  const notes = [
    `${METHOD_LABELS[method]} · ${kind} · ${dayOf(createdAt)}`,
    externalRef && !isCheckoutMethod(method) && `Ref. ${externalRef}`,
    ...payment.refunds.map(
      (refund) => `${formatMoney(refund.amountCents)} ${REFUND_WORDS[refund.state]} · ${dayOf(refund.createdAt)}`,
    ),
    note,
  ];
  const alert = dispute && DISPUTE_WORDS[dispute];
  const content = (
    <View className="flex-row gap-3 py-2.5">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-quiet">
        <Icon name={METHOD_ICONS[method]} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="medium" className="grow">
            {formatMoney(payment.amountCents)}
          </Text>
          <Chip {...CHIPS[payment.state]} />
          {onPress && <Icon name="ellipsis-vertical" size={16} tone="muted" />}
        </View>
        <Text variant="detail" tone="muted">
          {notes.filter(Boolean).join('\n')}
        </Text>
        {Boolean(alert) && (
          <Text variant="detail" weight="medium" tone="danger">
            {alert}
          </Text>
        )}
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
