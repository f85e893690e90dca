import type { EventDetail } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import { checkPayable } from '@dancecard/domain/paying';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { eventHref } from '@/utils/eventHref';

export function NoPayments({ event }: { event: EventDetail }): ReactNode {
  const refusal = checkPayable(event);
  const nextStep = `A deposit of ${formatMoney(event.depositCents)} secures the date`;
  const choosePackage = { label: 'Choose a package', onPress: () => router.push(eventHref(event.id, 'package')) };
  return (
    <EmptyState
      icon="wallet-outline"
      title="No payments yet"
      message={`${refusal?.message ?? nextStep}.`}
      action={refusal?.code === 'no_package' ? choosePackage : undefined}
    />
  );
}
