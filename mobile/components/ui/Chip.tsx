import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Chip({ label, tone = 'neutral', icon, className = '' }: Props): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-3 py-[5px] ${className}`}
      style={{ backgroundColor: colors[tone].tint }}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </View>
  );
}
