import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { KeepAwake } from '@/components/KeepAwake';
import { ProviderOnly } from '@/components/ProviderOnly';
import { ShowScreen } from '@/components/show/ShowScreen';
import { TickScreen } from '@/components/show/TickScreen';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { ScreenNoticeContext } from '@/contexts/ScreenNoticeContext';
import { useEvent } from '@/hooks/useEvent';

function Show() {
  const { data: event, ...load } = useEvent();
  const { list } = useLocalSearchParams<{ list?: string }>();
  if (!event) {
    return (
      <Screen back close title="Show mode">
        <Unloaded {...load} />
      </Screen>
    );
  }
  return list === 'must' || list === 'dedications' ? (
    <TickScreen event={event} list={list} />
  ) : (
    <ShowScreen event={event} />
  );
}

/** It needs no connection, so it has no Offline bar. */
export default function ShowRoute(): ReactNode {
  return (
    <ProviderOnly>
      <KeepAwake />
      <ScreenNoticeContext value={null}>
        <Show />
      </ScreenNoticeContext>
    </ProviderOnly>
  );
}
