import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/ui';

type Typed = Pick<ComponentProps<typeof Field>, 'value' | 'onChange' | 'error'>;

const dollars = { inputMode: 'decimal', returnKeyType: 'done', selectTextOnFocus: true, className: 'flex-1' } as const;

export function PriceFields({
  priceLabel,
  price,
  deposit,
}: {
  priceLabel: string;
  price: Typed;
  deposit: Typed;
}): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Field label={`${priceLabel} ($)`} {...dollars} {...price} />
      <Field label="Deposit ($)" {...dollars} {...deposit} />
    </View>
  );
}
