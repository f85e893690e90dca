import type { ReactNode } from 'react';
import { tabOptions, Tabs } from '@/components/ui';
import { useResource } from '@/hooks/useResource';
import { overview } from '@/stores/resources';

export default function ProviderTabs(): ReactNode {
  const { data } = useResource(overview);
  return (
    <Tabs>
      <Tabs.Screen name="bookings" options={tabOptions('Bookings', 'calendar-outline', data?.eventsWithUpdates)} />
      <Tabs.Screen name="messages" options={tabOptions('Messages', 'chatbubble-outline', data?.unreadMessages)} />
      <Tabs.Screen name="packages" options={tabOptions('Packages', 'diamond-outline')} />
      <Tabs.Screen name="settings" options={tabOptions('Settings', 'settings-outline')} />
    </Tabs>
  );
}
