import { useEffect } from 'react';
import { useAccount, useApp } from '@/contexts/AppContext';
import { registerForPush } from '@/stores/pushRegistration';

/** Keeps the server's token true without prompting. Permission can change whenever the app is in the background. */
export function usePushRegistration(): void {
  const { device, system, connection } = useApp();
  const account = useAccount();
  useEffect(() => {
    const register = (): void => void registerForPush(device, account, { mayAsk: false });
    const subscriptions = [system.onForeground(register), connection.onRestored(register)];
    register();
    return () => subscriptions.forEach((stop) => stop());
  }, [device, system, connection, account]);
}
