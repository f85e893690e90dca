import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { colors } from '@/constants/theme';

const GROOVES = [27, 33, 39, 45].map((r) => `M${r} 0A${r} ${r} 0 0 0 -${r} 0A${r} ${r} 0 0 0 ${r} 0`).join('');
const LEVELS = [4, 46, 13, 15, 9, 28, 35, 34, 41, 15, 12, 5, 34, 10, 50, 22, 30];
const WAVE = LEVELS.map((level, index) => `M${2 + index * 9} ${27 - level / 2}v${level}`).join('');

export function RecordArt({
  size,
  disc = colors.show.DEFAULT,
  label = colors.gold,
}: {
  size: number;
  disc?: string;
  label?: string;
}): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={disc} />
        <Path d={GROOVES} fill="none" stroke={colors.surface} strokeOpacity={0.13} strokeWidth={100 / size} />
        <Circle r={17} fill={label} />
        <Circle r={2.5} fill={disc} />
      </Svg>
    </View>
  );
}

export function Waveform({ width, color = colors.gold }: { width: number | `${number}%`; color?: string }): ReactNode {
  return (
    <View aria-hidden style={{ width }}>
      <Svg width="100%" height={56} viewBox="0 0 148 54" preserveAspectRatio="xMinYMid meet">
        <Path d={WAVE} stroke={color} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
