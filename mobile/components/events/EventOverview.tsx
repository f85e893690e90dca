import type { EventDetail } from '@dancecard/domain/events';
import { checkDetailsEditable } from '@dancecard/domain/locks';
import { isBooked } from '@dancecard/domain/status';
import { formatDate, formatHours } from '@dancecard/domain/time';
import { countOf, excerpt } from '@dancecard/domain/words';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ClientContact } from '@/components/bookings/ClientContact';
import { DeclineSheet } from '@/components/bookings/DeclineSheet';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { MoneyCard } from '@/components/payments/MoneyCard';
import { PaySheet } from '@/components/payments/PaySheet';
import { EventTools } from '@/components/runsheet/EventTools';
import { Deferred, Screen, TextLink } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useSheetInAddress } from '@/hooks/useSheetInAddress';
import { useStatusMoves } from '@/hooks/useStatusMoves';
import { eventHref } from '@/utils/eventHref';
import { ClosingActions } from './ClosingActions';
import { EventActions } from './EventActions';
import { EventFacts } from './EventFacts';
import { EventHistory } from './EventHistory';
import { EventLinks } from './EventLinks';
import { PackageSection } from './PackageSection';
import { StatusBanners } from './StatusBanners';

/** Event detail, for both roles. */
export function EventOverview({ event }: { event: EventDetail }): ReactNode {
  const { role } = useAccount();
  const { move, declining } = useStatusMoves();
  const [isPaying, setPaying] = useSheetInAddress('pay');
  useMarkSeen(event);

  const askForPush = usePushPermission();
  const expectsNews = isBooked(event.status);
  useEffect(() => {
    if (expectsNews) askForPush();
  }, [expectsNews, askForPush]);

  return (
    <Screen
      back
      title={event.name}
      subtitle={`${formatDate(event.date, 'weekday')} · ${formatHours(event)}`}
      actions={
        <>
          <QueuedMark subject={event.id} />
          {!checkDetailsEditable(event) && (
            <TextLink label="Edit" onPress={() => router.push(eventHref(event.id, 'edit'))} />
          )}
        </>
      }
      footer={<EventActions event={event} role={role} onMove={move} onPay={() => setPaying(true)} />}
    >
      <View className="gap-3">
        <StatusBanners event={event} role={role} />
        {event.packageHours !== null && (
          <MoneyCard
            event={event}
            heading={`${excerpt(event.packageName ?? '', 24)} · ${countOf(event.packageHours, 'hour')}`}
          />
        )}
        <EventLinks event={event} />
      </View>
      <Deferred>
        {' '}
        <View className="gap-6">
          {role === 'provider' && <ClientContact event={event} />}
          <EventFacts event={event} />
          <PackageSection event={event} role={role} />
          <EventTools event={event} />
          <EventHistory history={event.history} role={role} />
        </View>
        <ClosingActions event={event} role={role} onMove={move} />
      </Deferred>
      <PaySheet event={event} open={isPaying} onClose={() => setPaying(false)} />
      <DeclineSheet {...declining} />
    </Screen>
  );
}
