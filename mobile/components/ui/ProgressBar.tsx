import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  className?: string;
}

export function ProgressBar({ fraction, label, className = '' }: Props): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-line ${className}`}
    >
      <View className="h-full rounded-full bg-brand-light" style={{ width: `${percent}%` }} />
    </View>
  );
}
