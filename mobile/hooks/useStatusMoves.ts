import type { EventSummary } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import type { Refusal } from '@dancecard/domain/refusal';
import { statusMoveSchema, type EventStatus, type StatusMove } from '@dancecard/domain/status';
import { useState } from 'react';
import { haptics } from '@/utils/haptics';
import { toast } from '@/utils/toast';
import { useConfirm } from './useConfirm';
import { useOverbook } from './useOverbook';
import { useStableCallback } from './useStableCallback';
import { useStrayTap } from './useStrayTap';
import { useSubmit } from './useSubmit';
import { useZodForm, type ZodForm } from './useZodForm';

export type MoveBooking = (event: EventSummary, status: EventStatus) => Promise<void>;

export interface Declining {
  /** The request whose reason is being typed. */
  event: EventSummary | null;
  form: ZodForm<{ reason: string }>;
  close(): void;
}

function questionBefore({ paidCents, balanceCents }: EventSummary, status: EventStatus) {
  if (status === 'cancelled') {
    const refund = paidCents > 0 ? ` The ${formatMoney(paidCents)} paid isn’t refunded automatically.` : '';
    return {
      title: 'Cancel this booking?',
      message: `This can’t be undone.${refund}`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
      destructive: true,
    };
  }
  if (status !== 'completed') return null;
  const owed = balanceCents > 0 ? ` The ${formatMoney(balanceCents)} owed can still be paid.` : '';
  return {
    title: 'Mark this event completed?',
    message: `Its details, music and timeline become read-only.${owed}`,
    confirmLabel: 'Yes, it’s done',
    cancelLabel: 'Not yet',
  };
}

/** Call it from the screen: a row's buttons vanish as soon as the move shows, and would miss the server's answer. */
export function useStatusMoves(): { move: MoveBooking; declining: Declining } {
  const submit = useSubmit();
  const confirm = useConfirm();
  const withOverbook = useOverbook();
  const isStray = useStrayTap();
  const [request, setRequest] = useState<EventSummary | null>(null);
  const close = () => setRequest(null);

  const send = (eventId: string, body: StatusMove): Promise<Refusal | null> =>
    withOverbook((choice) => submit({ type: 'event.move', eventId, body: { ...body, ...choice } }));

  const form = useZodForm({
    schema: statusMoveSchema,
    initialValues: { reason: '' },
    toInput: ({ reason }) => ({ status: 'declined', reason }),
    onSubmit: async (body) => (request && (await send(request.id, body))) ?? close(),
  });

  const move: MoveBooking = useStableCallback(async (event, status) => {
    if (isStray(event.id)) return;
    if (status === 'declined') {
      form.reset();
      return setRequest(event);
    }
    const question = questionBefore(event, status);
    if (question && !(await confirm(question))) return;
    const refusal = await send(event.id, { status });
    if (!refusal) haptics.success();
    else if (refusal.code !== 'date_unavailable') toast.error(refusal.message);
  });

  return { move, declining: { event: request, form, close } };
}
