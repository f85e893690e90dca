import { useRef } from 'react';

const DOUBLE_TAP_MS = 700;

/**
 * For a list whose rows leave when they are answered. Tells whether a tap on this row is the second half of a double
 * tap on the one that was there a moment ago.
 */
export function useStrayTap(): (rowId: string) => boolean {
  const last = useRef({ rowId: '', at: 0 });
  return (rowId) => {
    const at = Date.now();
    const isStray = rowId !== last.current.rowId && Math.abs(at - last.current.at) < DOUBLE_TAP_MS;
    if (!isStray) last.current = { rowId, at };
    return isStray;
  };
}
