import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Puts its children out of reach of touch, the keyboard and screen readers. */
export function Inert({ when, ...rest }: ViewProps & { when: boolean }): ReactNode {
  const blocking = Platform.OS === 'web' ? { inert: true } : { pointerEvents: 'none' as const };
  return <View collapsable={false} aria-hidden={when} {...(when && blocking)} {...rest} />;
}
