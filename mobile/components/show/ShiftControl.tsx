import { describeShift, SHIFT_MIN } from '@dancecard/domain/show';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';

function ShiftButton({ minutes, onShift }: { minutes: number; onShift(minutes: number): void }) {
  return (
    <Touchable
      aria-label={`${SHIFT_MIN} minutes ${minutes > 0 ? 'later' : 'earlier'}`}
      onPress={() => onShift(minutes)}
      className="min-h-12 min-w-12 items-center justify-center rounded-full bg-show-control"
    >
      <Text weight="medium" tone="inverse">
        {`${minutes > 0 ? '+' : '−'}${SHIFT_MIN}`}
      </Text>
    </Touchable>
  );
}

export function ShiftControl({ lateMin, onShift }: { lateMin: number; onShift(minutes: number): void }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <ShiftButton minutes={-SHIFT_MIN} onShift={onShift} />
      <Text aria-live="polite" weight="medium" tone="inverse" className="flex-1 text-center">
        {describeShift(lateMin)}
      </Text>
      <ShiftButton minutes={SHIFT_MIN} onShift={onShift} />
    </View>
  );
}
