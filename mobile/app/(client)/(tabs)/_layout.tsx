import type { ReactNode } from 'react';
import { tabOptions, Tabs } from '@/components/ui';
import { useResource } from '@/hooks/useResource';
import { overview } from '@/stores/resources';

export default function ClientTabs(): ReactNode {
  const { data } = useResource(overview);
  return (
    <Tabs>
      <Tabs.Screen name="events" options={tabOptions('Events', 'calendar-outline', data?.eventsWithUpdates)} />
      <Tabs.Screen name="messages" options={tabOptions('Messages', 'chatbubble-outline', data?.unreadMessages)} />
      <Tabs.Screen name="profile" options={tabOptions('Profile', 'person-outline')} />
    </Tabs>
  );
}
