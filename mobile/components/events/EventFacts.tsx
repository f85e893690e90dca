import { TYPE_LABELS, type EventFields } from '@dancecard/domain/events';
import { formatCount } from '@dancecard/domain/money';
import { crossesMidnight, formatDate, formatHours } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow, SectionTitle } from '@/components/ui';

export function EventFacts({ event }: { event: EventFields }): ReactNode {
  return (
    <View>
      <SectionTitle title="Details" />
      <DetailRow label="Venue" value={event.venueName || 'Not chosen yet'} />
      <DetailRow label="Address" value={event.venueAddress || 'Not given'} />
      <DetailRow label="Guests" value={formatCount(event.guestCount)} />
      <DetailRow label="Type" value={TYPE_LABELS[event.type]} />
      <DetailRow label="Date" value={formatDate(event.date, 'long')} />
      <DetailRow label="Time" value={`${formatHours(event)}${crossesMidnight(event) ? ', next day' : ''}`} />
      <DetailRow label="Special requirements" value={event.requirements || 'None'} />
    </View>
  );
}
