import type { Role } from '@dancecard/domain/accounts';
import type { EventDetail } from '@dancecard/domain/events';
import { depositDueCents } from '@dancecard/domain/ledger';
import { formatMoney } from '@dancecard/domain/money';
import { isBooked, isOpen, STATUS_LABELS } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useIsQueued } from '@/hooks/useIsQueued';
import { claimsDate } from '@/stores/commands';
import { DateConflict } from './DateConflict';
import { STATUS_TONES } from './StatusChip';
import { UnavailableDate } from './UnavailableDate';

type Wording = Record<Role, string>;

function requestWording(event: EventDetail): Wording {
  if (!event.holdsDate) {
    const wasRefunded = event.payments.filter(({ kind }) => kind === 'deposit').at(-1)?.state === 'refunded';
    const lost = `The deposit was ${wasRefunded ? 'refunded' : 'rejected or withdrawn'}, so the date is no longer held.`;
    return { client: `${lost} Pay it to hold the date again.`, provider: lost };
  }
  const dueCents = depositDueCents(event);
  if (dueCents > 0) {
    const short = `${formatMoney(dueCents)} of the deposit is still due.`;
    return { client: `Your date is held, and ${short}`, provider: `The date is held, and ${short}` };
  }
  if (event.payments.some(({ kind, state }) => kind === 'deposit' && state === 'pending')) {
    return {
      client: 'Your date is held while the deposit is pending.',
      provider: 'The date is held, and the deposit is yours to check.',
    };
  }
  return {
    client: 'Your deposit is in. Your DJ will confirm soon.',
    provider: 'The client is waiting for your answer.',
  };
}

function statusWording(event: EventDetail): Wording {
  switch (event.status) {
    case 'draft':
      return {
        client: 'Your date isn’t secured until you pay the deposit.',
        provider: 'The date isn’t held until a deposit is paid or promised.',
      };
    case 'requested':
      return requestWording(event);
    case 'confirmed':
      return { client: 'Your date is secured.', provider: 'The date is secured.' };
    case 'declined':
      return { client: event.declineReason ?? '', provider: event.declineReason ?? '' };
    case 'completed':
      return { client: 'Thank you for celebrating with us.', provider: 'Its details and plan are read-only.' };
    case 'cancelled':
      return { client: 'This booking isn’t going ahead.', provider: 'It no longer holds the date.' };
  }
}

export function StatusBanners({ event, role }: { event: EventDetail; role: Role }): ReactNode {
  const { status, refundDueCents } = event;
  const isDateUnchecked = useIsQueued(event.id, claimsDate) && isBooked(status);
  const refund = `${formatMoney(refundDueCents)} to ${role === 'client' ? 'you' : 'the client'}`;
  return (
    <>
      {isDateUnchecked ? (
        <Banner
          tone="warning"
          title="Not sent yet."
          message="This date isn’t secured until your change has gone through."
        />
      ) : (
        <Banner tone={STATUS_TONES[status]} title={`${STATUS_LABELS[status]}.`} message={statusWording(event)[role]} />
      )}
      <DateConflict event={event} role={role} />
      {isOpen(status) && !event.holdsDate && <UnavailableDate event={event} />}
      {refundDueCents > 0 && <Banner tone="warning" icon="arrow-undo" title="Refund pending" message={`· ${refund}`} />}
    </>
  );
}
