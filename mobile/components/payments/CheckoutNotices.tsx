import { formatMoney } from '@dancecard/domain/money';
import { closingNotice } from '@dancecard/domain/paying';
import type { Checkout } from '@dancecard/domain/payments';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner, Text } from '@/components/ui';
import { textColors } from '@/constants/theme';

export function ConfirmingPayment({ cents }: { cents: number }): ReactNode {
  return (
    <View aria-live="polite" className="flex-row items-center gap-3 rounded-xl bg-info-tint px-3.5 py-3">
      <ActivityIndicator aria-hidden color={textColors.info} />
      <View className="flex-1">
        <Text variant="detail" weight="semibold" tone="info">
          Confirming payment
        </Text>
        <Text variant="detail" tone="info">
          Your {formatMoney(cents)} shows as soon as Square confirms it. There’s no need to pay again.
        </Text>
      </View>
    </View>
  );
}

/** Draws nothing unless Square has yet to confirm that the checkout is cancelled. */
export function UnconfirmedCancel({ checkout }: { checkout: Checkout | null }): ReactNode {
  return checkout?.state === 'closing' && <Banner tone="warning" message={closingNotice(checkout)} />;
}
