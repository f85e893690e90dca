import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useResource } from '@/hooks/useResource';
import { settings } from '@/stores/resources';
import { BUSINESS, PAYMENT_DETAILS } from './settingsGroups';
import { SettingsSection } from './SettingsSection';

export function BusinessSettings(): ReactNode {
  const { data: business, ...loading } = useResource(settings);
  if (!business) return <Unloaded {...loading} />;
  return (
    <>
      <SettingsSection group={BUSINESS} business={business} />
      <SettingsSection group={PAYMENT_DETAILS} business={business}>
        <DetailRow label="Card and Square" value={business.cardPayments ? 'Connected' : 'Not connected'} />
      </SettingsSection>
    </>
  );
}
