import type { Role } from '@dancecard/domain/accounts';
import type { EventDetail } from '@dancecard/domain/events';
import { nextStep, payingStep, type NextStep } from '@dancecard/domain/nextStep';
import { checkStatusMove } from '@dancecard/domain/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RequestButtons } from '@/components/bookings/RequestButtons';
import { Button } from '@/components/ui';
import type { MoveBooking } from '@/hooks/useStatusMoves';
import { useToday } from '@/hooks/useToday';
import { eventHref } from '@/utils/eventHref';

// Music and Timeline have rows of their own, so the button is for money first.
function clientStep(event: EventDetail, today: string): NextStep {
  const isAwaitingAnswer = event.status === 'requested' && event.holdsDate;
  const step = (!isAwaitingAnswer && payingStep(event, today)) || nextStep(event, today);
  return step.place === 'detail' ? { label: 'Message your DJ', place: 'chat' } : step;
}

function providerStep(event: EventDetail, today: string): NextStep {
  if (event.pendingCents > 0) return { label: 'Review payment', place: 'payments' };
  if (event.refundDueCents > 0) return { label: 'Settle the refund', place: 'payments' };
  if (event.clientEmail === null) return { label: 'See payments', place: 'payments' };
  const step = payingStep(event, today) ?? { label: 'Message the client', place: 'chat' };
  return step.place === 'pay' ? { ...step, label: event.holdsDate ? 'Record payment' : 'Record deposit' } : step;
}

interface Props {
  event: EventDetail;
  role: Role;
  onMove: MoveBooking;
  onPay(): void;
}

/** The main action of Event detail. */
export function EventActions({ event, role, onMove, onPay }: Props): ReactNode {
  const today = useToday();
  if (!checkStatusMove(event, 'confirmed', role, today)) return <RequestButtons event={event} onMove={onMove} />;
  if (!checkStatusMove(event, 'completed', role, today))
    return <Button label="Mark completed" onPress={() => onMove(event, 'completed')} />;
  const { label, place } = role === 'client' ? clientStep(event, today) : providerStep(event, today);
  return <Button label={label} onPress={place === 'pay' ? onPay : () => router.push(eventHref(event.id, place))} />;
}
