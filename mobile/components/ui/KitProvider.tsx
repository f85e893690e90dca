import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './DialogProvider';

/** What the kit's parts need above them: gestures, safe areas, and a place for sheets, dialogs and toasts. */
export function KitProvider({ dialogScope, children }: PropsWithChildren<{ dialogScope?: unknown }>): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DialogProvider scope={dialogScope}>{children}</DialogProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
