import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { discardChanges, useConfirm } from './useConfirm';

/** Asks before a screen with unsaved changes closes. Call the result once they are saved, just before navigating. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirm(discardChanges))) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    saved.current = true;
  }, []);
}
