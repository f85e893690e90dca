import { useAccount } from '@/contexts/AppContext';
import { useDevice } from '@/contexts/DeviceContext';
import { registerForPush } from '@/stores/pushRegistration';
import { profile } from '@/stores/resources';
import { useNote } from './useNote';
import { useStableCallback } from './useStableCallback';

/** Returns what to call when the user has a reason to expect news. It prompts once at most, and never rejects. */
export function usePushPermission(): () => void {
  const device = useDevice();
  const account = useAccount();
  const [wasAsked, setAsked] = useNote<boolean>('push/asked');
  return useStableCallback(() => {
    if (wasAsked || account.cache.read(profile)?.notificationsEnabled === false) return;
    setAsked(true);
    void registerForPush(device, account, { mayAsk: true });
  });
}
