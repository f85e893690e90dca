import type { EventDetail } from '@dancecard/domain/events';
import { checkDetailsEditable } from '@dancecard/domain/locks';
import { isBooked } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContactFields, TermsFields } from '@/components/bookings/PhoneBookingFields';
import { Banner, Button, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useEventForm } from '@/hooks/useEventForm';
import { useFirstErrorInView } from '@/hooks/useFirstErrorInView';
import { eventHref } from '@/utils/eventHref';
import { BookingStep } from './BookingStep';
import { EventFormFields } from './EventFormFields';

const NEW_EVENT = {
  client: { title: 'Plan an event', subtitle: 'You can change any of this later', save: 'Save and continue' },
  provider: { title: 'New booking', subtitle: 'For a client who called or wrote', save: 'Save booking' },
};
const WHO_IS_TOLD = { client: 'Your DJ will be told what changed', provider: 'The client will be told what changed' };

export function EventFormScreen({ event }: { event?: EventDetail }): ReactNode {
  const { role } = useAccount();
  const form = useEventForm(event);
  const { scrollRef, fieldsRef, anchor, submit } = useFirstErrorInView(form);
  const readOnly = event && checkDetailsEditable(event);
  const failure = readOnly?.message ?? form.error;
  const { save, ...heading } = event
    ? { title: 'Edit event', subtitle: isBooked(event.status) ? WHO_IS_TOLD[role] : undefined, save: 'Save changes' }
    : NEW_EVENT[role];

  return (
    <Screen
      {...heading}
      back={event ? eventHref(event.id) : true}
      scrollRef={scrollRef}
      actions={!event && role === 'client' && <BookingStep step={1} />}
      footer={
        <>
          {failure !== undefined && <Banner tone="danger" message={failure} />}
          <Button label={save} disabled={Boolean(readOnly)} loading={form.submitting} onPress={submit} />
        </>
      }
    >
      <View ref={fieldsRef} collapsable={false} className="gap-3">
        {form.asksForContact && <ContactFields form={form} anchor={anchor} />}
        <EventFormFields form={form} anchor={anchor} event={event} />
        {form.asksForTerms && <TermsFields form={form} anchor={anchor} />}
      </View>
    </Screen>
  );
}
