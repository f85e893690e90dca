import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="disc-outline"
        title="Nothing playing here"
        message="This link is old or mistyped."
        action={{ label: 'Go home', onPress: () => router.replace('/' as Href) }}
      />
    </Screen>
  );
}
