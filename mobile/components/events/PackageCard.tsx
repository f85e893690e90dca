import type { Package } from '@dancecard/domain/business';
import { formatPrice } from '@dancecard/domain/money';
import { countOf } from '@dancecard/domain/words';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { ServiceList } from './ServiceList';

export function PackageCard({
  offer,
  selected,
  children,
}: PropsWithChildren<{ offer: Package; selected?: boolean }>): ReactNode {
  return (
    <Card selected={selected} className="gap-2.5">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
            {offer.name}
          </Text>
          <Text variant="detail" tone="muted">
            {countOf(offer.hours, 'hour')}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="heading">{formatPrice(offer.price)}</Text>
          <Text variant="detail" tone="muted">
            {formatPrice(offer.deposit)} deposit
          </Text>
        </View>
      </View>
      <ServiceList description={offer.description} />
      {children}
    </Card>
  );
}
