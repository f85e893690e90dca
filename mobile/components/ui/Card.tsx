import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ selected, className = '', ...rest }: ViewProps & { selected?: boolean }): ReactNode {
  const look = selected ? 'border-2 border-brand bg-brand-tint p-[15px]' : 'border border-line bg-surface p-4';
  return <View className={`rounded-2xl ${look} ${className}`} {...rest} />;
}
