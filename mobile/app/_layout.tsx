import type { ReactNode } from 'react';
import { PushListener } from '@/components/notifications/PushListener';
import { SyncBars } from '@/components/offline/SyncBars';
import { Stack } from '@/components/ui';
import { ScreenNoticeContext } from '@/contexts/ScreenNoticeContext';
import { useStage } from '@/hooks/useStage';

export default function RootLayout(): ReactNode {
  const stage = useStage();
  const isInside = stage === 'client' || stage === 'provider';
  return (
    <ScreenNoticeContext value={isInside && <SyncBars />}>
      <Stack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'nameless'}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
        <Stack.Protected guard={isInside}>
          <Stack.Screen name="(client)" />
          <Stack.Screen name="(provider)" />
          <Stack.Screen name="events" />
          <Stack.Screen name="outbox" />
        </Stack.Protected>
      </Stack>
      {isInside && <PushListener />}
    </ScreenNoticeContext>
  );
}
