import { pushTargetSchema } from '@dancecard/domain/notifications';
import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { useDevice } from '@/contexts/DeviceContext';
import { eventHref } from '@/utils/eventHref';

/** Opens the screen that a tapped notification names, unless it was meant for an earlier user of this phone. */
export function usePushTaps(): void {
  const { push } = useDevice();
  const { userId } = useAccount();
  // Any sooner, the redirect to the home screen would replace the one opened here. The device keeps the tap meanwhile.
  const [group] = useSegments();
  const hasArrived = group !== undefined && group !== '(auth)';

  useEffect(() => {
    if (!hasArrived) return;
    return push.onOpen((data) => {
      const target = pushTargetSchema.safeParse(data).data;
      if (target?.userId !== userId) return;
      const { eventId, screen } = target;
      router.navigate(eventHref(eventId, screen === 'event' ? 'detail' : screen));
    });
  }, [push, userId, hasArrived]);
}
