import { useCallback, useEffect, useRef } from 'react';

/** For slow work that must report elsewhere once its screen or sheet is gone. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return useCallback(() => isMounted.current, []);
}
