import type { EventDetail } from '@dancecard/domain/events';
import { describeLock } from '@dancecard/domain/locks';
import { formatMoney } from '@dancecard/domain/money';
import type { EventPlace } from '@dancecard/domain/nextStep';
import { countOf } from '@dancecard/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { eventHref } from '@/utils/eventHref';

const LIST_WORDS = { must: 'must-play', love: 'loved', dnp: 'banned' };

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

function musicSummary({ songs, dedications }: EventDetail) {
  const counts = Object.entries(LIST_WORDS).map(([list, word]) => {
    const count = songs.filter((song) => song.list === list).length;
    return count > 0 && `${count} ${word}`;
  });
  return joined(...counts) || (dedications.length > 0 ? countOf(dedications.length, 'dedication') : 'No songs yet');
}

function paymentsSummary({ payments, pendingCents }: EventDetail) {
  if (payments.length === 0) return 'Nothing paid yet';
  return joined(countOf(payments.length, 'payment'), pendingCents > 0 && `${formatMoney(pendingCents)} pending`);
}

export function EventLinks({ event }: { event: EventDetail }): ReactNode {
  const { role } = useAccount();
  const lock = describeLock(event, role, useNow());
  const { timeline, unreadMessages } = event;
  const moments = timeline.length > 0 ? countOf(timeline.length, 'moment') : 'No moments';
  const invitation = `Write to ${role === 'client' ? 'your DJ' : event.clientName}`;
  const open = (place: EventPlace) => () => router.push(eventHref(event.id, place));
  return (
    <View>
      <ListRow icon="musical-notes-outline" title="Music" subtitle={musicSummary(event)} onPress={open('music')} />
      <ListRow icon="time-outline" title="Timeline" subtitle={joined(moments, lock)} onPress={open('timeline')} />
      <ListRow icon="card-outline" title="Payments" subtitle={paymentsSummary(event)} onPress={open('payments')} />
      {(role === 'client' || event.clientEmail !== null) && (
        <ListRow
          icon="chatbubble-outline"
          title="Messages"
          subtitle={unreadMessages > 0 ? `${unreadMessages} unread` : invitation}
          badge={unreadMessages}
          onPress={open('chat')}
        />
      )}
    </View>
  );
}
