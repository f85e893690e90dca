import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that the first screenful shows sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
