import type { Role } from '@dancecard/domain/accounts';
import { overtimeNotice } from '@dancecard/domain/business';
import { checkPackageChoice, type EventDetail } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import { isOpen } from '@dancecard/domain/status';
import { excerpt } from '@dancecard/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, SectionTitle, TextLink } from '@/components/ui';
import { eventHref } from '@/utils/eventHref';
import { ServiceList } from './ServiceList';

export function PackageSection({ event, role }: { event: EventDetail; role: Role }): ReactNode {
  if (event.packageHours === null) return null;
  const overtime = isOpen(event.status) ? overtimeNotice(event, event.packageHours) : null;
  const change = (
    <TextLink
      label="Change"
      aria-label={role === 'provider' ? 'Change package or price' : 'Change package'}
      onPress={() => router.push(eventHref(event.id, 'package'))}
    />
  );
  return (
    <View className="gap-2">
      <SectionTitle
        title="Package"
        subtitle={`${excerpt(event.packageName ?? '', 40)}, with a deposit of ${formatMoney(event.depositCents)}`}
        action={checkPackageChoice(event, role) === null && change}
      />
      <ServiceList description={event.packageDescription ?? ''} />
      {overtime !== null && <Banner icon="time-outline" message={overtime} />}
    </View>
  );
}
