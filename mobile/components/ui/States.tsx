import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; icon?: IconName; disabled?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactNode {
  return (
    <View className="w-full max-w-xs grow items-center justify-center gap-2 self-center py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-quiet">
        <Icon name={icon} size={32} tone="brand" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="w-full text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-4 min-w-48" />}
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <View className="grow items-center justify-center py-12">
      <ActivityIndicator aria-label={label} size="large" color={colors.brand.DEFAULT} />
    </View>
  );
}

interface ErrorProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  message = 'Check your connection.',
  onRetry,
}: ErrorProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
