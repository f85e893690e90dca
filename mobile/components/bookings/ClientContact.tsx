import type { EventRecord } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { DetailRow, SectionTitle } from '@/components/ui';
import { toast } from '@/utils/toast';

function open(url: string) {
  Linking.openURL(url).catch(() => toast.error('No app on this phone can open that'));
}

// Whatever follows the number, such as "ext. 12", must not be dialled as part of it.
const call = (phone: string) => open(`tel:${/[+\d][\d\s()./–-]*/.exec(phone)?.[0].replace(/[^+\d]/g, '')}`);
const mail = (address: string) => open(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);

export function ClientContact({ event }: { event: EventRecord }): ReactNode {
  const { clientName, clientEmail, clientPhone } = event;
  return (
    <View>
      <SectionTitle title="Client" />
      {clientName !== clientEmail && <DetailRow label="Name" value={clientName} />}
      {clientPhone ? <DetailRow label="Phone" value={clientPhone} onPress={() => call(clientPhone)} /> : null}
      {clientEmail ? <DetailRow label="E-mail" value={clientEmail} onPress={() => mail(clientEmail)} /> : null}
    </View>
  );
}
