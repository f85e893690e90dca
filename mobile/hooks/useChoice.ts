import { use } from 'react';
import { DialogContext, type Ask } from '@/contexts/DialogContext';

/** A menu of actions, shown above screens and sheets. */
export function useChoice(): Ask {
  const ask = use(DialogContext);
  if (!ask) throw new Error('useChoice needs <Root> above it.');
  return ask;
}
