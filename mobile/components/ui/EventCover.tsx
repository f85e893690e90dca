import type { ReactNode } from 'react';
import { View } from 'react-native';
import { eventCoverColors } from '@/constants/theme';
import { RecordArt, Waveform } from './RecordArt';

export function EventCover({ type }: { type: keyof typeof eventCoverColors }): ReactNode {
  const { ground, accent } = eventCoverColors[type];
  return (
    <View className="h-[116px] justify-center overflow-hidden rounded-2xl pl-5" style={{ backgroundColor: ground }}>
      <View className="absolute -right-5 -top-4">
        <RecordArt size={164} label={accent} />
      </View>
      <Waveform width="39%" color={accent} />
    </View>
  );
}
