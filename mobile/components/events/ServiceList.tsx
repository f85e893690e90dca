import { servicesOf } from '@dancecard/domain/business';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function ServiceList({ description }: { description: string }): ReactNode {
  return (
    <View className="gap-0.5">
      {servicesOf(description).map((service, index) => (
        <View key={index} className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name="checkmark" size={15} tone="brand" />
          </View>
          <Text variant="detail" className="flex-1">
            {service}
          </Text>
        </View>
      ))}
    </View>
  );
}
