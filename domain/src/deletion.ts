import type { Ledger } from './ledger';
import { refuse, type Refusal } from './refusal';
import { isBooked, type EventStatus } from './status';

export function checkAccountDeletion(events: (Ledger & { name: string; status: EventStatus })[]): Refusal | null {
  const booked = events.find((event) => isBooked(event.status));
  if (booked)
    return refuse(
      'booking_open',
      `${booked.name} is still booked. You can delete your account once it is completed or cancelled`,
    );
  const unsettled = events.find(
    (event) => event.status !== 'draft' && event.balanceCents + event.refundDueCents + event.pendingCents > 0,
  );
  return unsettled
    ? refuse('money_owed', `Money is still owed for ${unsettled.name}. Settle it with your DJ first`)
    : null;
}
