import type { ReactNode } from 'react';
import { AccountSection } from '@/components/account/AccountSection';
import { BusinessSettings } from '@/components/business/BusinessSettings';
import { LibrarySection } from '@/components/library/LibrarySection';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { PaymentsExportRow } from '@/components/payments/PaymentsExportRow';
import { Screen } from '@/components/ui';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" subtitle="Your business and your account" actions={<QueuedMark subject="settings" />}>
      <BusinessSettings />
      <PaymentsExportRow />
      <LibrarySection />
      <AccountSection />
    </Screen>
  );
}
