import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldNotes {
  error?: string;
  hint?: string;
  className?: string;
}

/** The border of a field, which shows its error or its focus. */
export function fieldBorder(error: string | undefined, focused = false): string {
  const resting = focused ? 'border-brand' : 'border-line-strong';
  return `rounded-xl border ${error ? 'border-danger' : resting} ${focused ? 'bg-brand-tint' : 'bg-surface'}`;
}

/** Puts an error or a hint, and a counter, under a control. */
export function FieldFrame({
  error,
  hint,
  counter,
  className = '',
  children,
}: FieldNotes & { counter?: string; children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row gap-3 px-1">
          {error ? (
            <Text role="alert" aria-live="polite" variant="detail" tone="danger" className="flex-1">
              {error}
            </Text>
          ) : (
            <Text variant="caption" tone="muted" className="flex-1">
              {hint}
            </Text>
          )}
          {counter !== undefined && (
            <Text variant="caption" tone="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
