import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { textColors, type TextTone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'ink' }: { name: IconName; size?: number; tone?: TextTone }): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={textColors[tone]} />;
}
