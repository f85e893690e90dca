import type { EventSummary } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import { isCalledOff } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ProgressBar, Text } from '@/components/ui';

function Total({ cents, label, className }: { cents: number; label: string; className?: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${formatMoney(cents)}`} className={className}>
      <Text variant="heading">{formatMoney(cents)}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** An event's total, paid and balance. `heading` names the package, such as "Golden · 6 hours". */
export function MoneyCard({ event, heading }: { event: EventSummary; heading?: string }): ReactNode {
  const { priceCents, paidCents, balanceCents, pendingCents, keptCents } = event;
  const notes = [
    pendingCents > 0 && `${formatMoney(pendingCents)} pending`,
    keptCents > 0 && `${formatMoney(keptCents)} kept after the cancellation`,
  ].filter(Boolean);
  return (
    <Card className="gap-2">
      {heading !== undefined && (
        <View className="flex-row gap-3">
          <Text variant="detail" weight="medium" className="flex-1">
            {heading}
          </Text>
          <Text variant="detail" tone="muted">
            Total {formatMoney(priceCents)}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Total cents={paidCents} label={heading === undefined ? `Paid of ${formatMoney(priceCents)}` : 'Paid'} />
        <Total cents={balanceCents} label="Balance" className="ml-auto items-end" />
      </View>
      {!isCalledOff(event.status) && (
        <ProgressBar fraction={paidCents / priceCents} label="Part of the price that is paid" />
      )}
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
