import { eventFormSchema } from '@dancecard/domain/bookingForms';
import { checkDeposit } from '@dancecard/domain/business';
import { changedFields } from '@dancecard/domain/changedFields';
import { checkDate, checkHours, type EventRecord, type NewEvent } from '@dancecard/domain/events';
import type { EventPlace } from '@dancecard/domain/nextStep';
import type { Refusal } from '@dancecard/domain/refusal';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { packages } from '@/stores/resources';
import { eventHref, leaveTo } from '@/utils/eventHref';
import type { Anchor } from './useFirstErrorInView';
import { useLeaveGuard } from './useLeaveGuard';
import { useOverbook } from './useOverbook';
import { useSubmit } from './useSubmit';
import { useToday } from './useToday';
import { useZodForm, type ZodForm } from './useZodForm';

function valuesOf(event: Partial<EventRecord> = {}) {
  const { name = '', type = '', date = '', startTime = '', endTime = '' } = event;
  const { venueName = '', venueAddress = '', guestCount = '', requirements = '' } = event;
  return {
    ...{ name, type, date, startTime, endTime, venueName, venueAddress, requirements },
    guestCount: String(guestCount),
    clientEmail: event.clientEmail ?? '',
    clientName: (event.clientName !== event.clientEmail && event.clientName) || '',
    clientPhone: event.clientPhone ?? '',
    packageId: '',
    priceCents: '',
    depositCents: '',
  };
}

type EventValues = ReturnType<typeof valuesOf>;

interface EventForm extends ZodForm<EventValues> {
  asksForContact: boolean;
  asksForTerms: boolean;
}

export interface EventFieldsProps {
  form: EventForm;
  anchor: Anchor<EventValues>;
}

/** Edits the event, or without one creates it: a client's own, or one that a provider takes by phone. */
export function useEventForm(event?: EventRecord): EventForm {
  const { role, cache, newId } = useAccount();
  const today = useToday();
  const submit = useSubmit();
  const withOverbook = useOverbook();
  const [eventId] = useState(event?.id ?? newId);
  // Changes count from what the form opened with, so an edit made meanwhile by the other side is left alone.
  const [opened] = useState(() => valuesOf(event));
  const asksForTerms = role === 'provider' && !event;
  const asksForContact =
    asksForTerms || (role === 'provider' && Boolean(event?.bookedByProvider && opened.clientEmail));

  async function create(body: NewEvent): Promise<Refusal | void> {
    const chosen = cache.read(packages)?.find(({ id }) => id === body.packageId);
    const refusal =
      checkDeposit({ price: body.priceCents ?? 0, deposit: body.depositCents ?? 0 }, 'depositCents') ??
      (await submit({ type: 'event.create', eventId, body, chosen }));
    if (refusal) return refusal;
    const next: EventPlace = role === 'client' ? 'package' : chosen ? 'pay' : 'detail';
    allowLeaving();
    // The form leaves the stack, so that Back can never create the event again.
    router.replace(eventHref(eventId, next));
  }

  async function edit(fields: NewEvent): Promise<Refusal | void> {
    const changes = changedFields({ ...opened, guestCount: Number(opened.guestCount) }, fields);
    const send = (choice: object) => submit({ type: 'event.edit', eventId, body: { ...changes, ...choice } });
    const refusal = Object.keys(changes).length > 0 && (await withOverbook(send));
    if (refusal)
      return refusal.code === 'date_unavailable' ? { ...refusal, fields: { date: refusal.message } } : refusal;
    allowLeaving();
    leaveTo(eventId);
  }

  const form = useZodForm({
    schema: eventFormSchema,
    initialValues: opened,
    toInput: ({ clientEmail, clientName, clientPhone, packageId, priceCents, depositCents, ...fields }) => ({
      ...fields,
      ...(asksForContact && { clientEmail, clientName, clientPhone }),
      ...(packageId && { packageId, priceCents, depositCents }),
    }),
    onSubmit: (fields) =>
      (fields.date === opened.date ? null : checkDate(fields.date, today)) ??
      checkHours(fields) ??
      (event ? edit(fields) : create(fields)),
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  return { ...form, asksForContact, asksForTerms };
}
