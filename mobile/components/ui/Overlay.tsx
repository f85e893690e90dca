import { createContext, use, useCallback, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { Inert } from './Inert';
import { Toaster } from './Toaster';

type Place = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<Place | null>(null);

/** Draws sheets and dialogs in the order they opened, then toasts. Only the top layer can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const place = useCallback<Place>((id, content) => {
    setLayers((current) => {
      const next = new Map(current).set(id, content);
      if (content === null) next.delete(id);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={place}>
      <View className="flex-1 web:overflow-clip">
        <Inert when={layers.size > 0} className="flex-1">
          {children}
        </Inert>
        {[...layers].map(([id, content], index) => (
          <Inert key={id} when={index < layers.size - 1} className="absolute inset-0">
            {content}
          </Inert>
        ))}
        <Toaster raised={layers.size > 0} />
      </View>
    </OverlayContext>
  );
}

/** Draws its children in the OverlayHost, so they see the app's contexts but not their screen's. */
export function Overlay({ onBack, children }: { onBack(): void; children: ReactNode }): ReactNode {
  const place = use(OverlayContext);
  if (!place) throw new Error('Overlay needs <Root> above it.');
  const id = useId();
  const goBack = useStableCallback(onBack);

  // Any later than layout, and a controlled input would lag a keystroke behind and lose its cursor.
  useLayoutEffect(() => place(id, children), [place, id, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => place(id, null);
  }, [place, id]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [goBack]);

  return null;
}
