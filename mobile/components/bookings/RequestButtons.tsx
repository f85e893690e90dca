import type { EventSummary } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import type { MoveBooking } from '@/hooks/useStatusMoves';

interface Props {
  event: EventSummary;
  size?: 'large' | 'small';
  onMove: MoveBooking;
}

export function RequestButtons({ event, size, onMove }: Props): ReactNode {
  const half = { size, className: 'flex-1' };
  return (
    <View className="flex-row gap-3">
      <Button label="Decline" variant="outline" onPress={() => onMove(event, 'declined')} {...half} />
      <Button label="Confirm" variant="brand" onPress={() => onMove(event, 'confirmed')} {...half} />
    </View>
  );
}
