import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

/** A button while there is something to open, and plain text to a screen reader when there isn't. */
export function RowBody({ onPress, ...rest }: { onPress?(): void; className: string; children: ReactNode }): ReactNode {
  return onPress ? <Touchable onPress={() => onPress()} {...rest} /> : <View {...rest} />;
}
