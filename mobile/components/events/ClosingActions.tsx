import type { Role } from '@dancecard/domain/accounts';
import type { EventDetail } from '@dancecard/domain/events';
import { checkStatusMove } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import type { MoveBooking } from '@/hooks/useStatusMoves';
import { useToday } from '@/hooks/useToday';

/** The ways to end a booking, with the reason where one has to wait or is the other side's to take. */
export function ClosingActions(props: { event: EventDetail; role: Role; onMove: MoveBooking }): ReactNode {
  const { event, role, onMove } = props;
  const today = useToday();
  const noCancel = checkStatusMove(event, 'cancelled', role, today);
  const noComplete = checkStatusMove(event, 'completed', role, today);
  if (noCancel && event.status !== 'confirmed') return null;
  const tooEarly = noComplete?.code === 'too_early' ? noComplete : null;
  const reason = noCancel ?? tooEarly;
  return (
    <View className="gap-2">
      {tooEarly && (
        <Button disabled variant="outline" label="Mark completed" onPress={() => onMove(event, 'completed')} />
      )}
      {reason && (
        <Text variant="caption" tone="muted" className="mb-1 text-center">
          {reason.message}.
        </Text>
      )}
      {!noCancel && (
        <Button variant="dangerOutline" label="Cancel booking" onPress={() => onMove(event, 'cancelled')} />
      )}
    </View>
  );
}
