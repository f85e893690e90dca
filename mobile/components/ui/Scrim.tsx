import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Dims what lies under a sheet or a dialog. Screen readers use the close button in its place. */
export function Scrim({ visible = true, onPress }: { visible?: boolean; onPress(): void }): ReactNode {
  return (
    <MotiView
      from={{ opacity: 0 }}
      animate={{ opacity: visible ? 1 : 0 }}
      transition={{ type: 'timing', duration: 180 }}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={() => onPress()} className="flex-1 bg-scrim" />
    </MotiView>
  );
}
