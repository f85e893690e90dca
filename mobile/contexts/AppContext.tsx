import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/stores/account';
import type { App } from '@/stores/createApp';
import { DeviceContext } from './DeviceContext';

const AppContext = createContext<App | null>(null);
const AccountContext = createContext<Account | null | undefined>(null);

export function AppProvider({ app, children }: PropsWithChildren<{ app: App }>): ReactNode {
  const current = useStore(app.session, (session) => session.account);
  // Screens that are still sliding away after a sign-out keep their closed account.
  const [account, setAccount] = useState(current);
  if (current && current !== account) setAccount(current);
  return (
    <AppContext value={app}>
      <DeviceContext value={app.device}>
        <AccountContext value={account}>{children}</AccountContext>
      </DeviceContext>
    </AppContext>
  );
}

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs <Root> above it.');
  return app;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount is for screens behind sign-in.');
  return account;
}
