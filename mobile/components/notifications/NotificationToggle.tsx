import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, SwitchRow } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useDevice } from '@/contexts/DeviceContext';
import { useNote } from '@/hooks/useNote';
import { useResource } from '@/hooks/useResource';
import { PUSH_OBSTACLE, registerForPush, type PushObstacle } from '@/stores/pushRegistration';
import { profile } from '@/stores/resources';

/** The account's choice, and what to do when this phone stands in its way. */
export function NotificationToggle(): ReactNode {
  const device = useDevice();
  const account = useAccount();
  const user = useResource(profile).data;
  const [obstacle] = useNote<PushObstacle>(PUSH_OBSTACLE);
  const askPermission = () => void registerForPush(device, account, { mayAsk: true });

  function change(notificationsEnabled: boolean) {
    account.outbox.enqueue({ type: 'profile.edit', body: { notificationsEnabled } });
    if (notificationsEnabled) askPermission();
  }

  if (!user) return null;
  return (
    <View className="gap-3">
      <SwitchRow
        title="Notifications"
        subtitle="Messages, bookings and payments"
        value={user.notificationsEnabled}
        onChange={change}
      />
      {user.notificationsEnabled && obstacle === 'not-asked' && (
        <Banner
          icon={null}
          message="This phone needs your permission to show them."
          action={{ label: 'Allow', onPress: askPermission }}
        />
      )}
      {user.notificationsEnabled && obstacle === 'denied' && (
        <Banner
          tone="warning"
          icon={null}
          message="This phone blocks them, so you’ll only see badges."
          action={{ label: 'Open settings', onPress: device.push.openSettings }}
        />
      )}
    </View>
  );
}
