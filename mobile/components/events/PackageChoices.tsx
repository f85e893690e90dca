import { overtimeNotice, type Package } from '@dancecard/domain/business';
import { checkPackageChoice, type EventRecord } from '@dancecard/domain/events';
import { offerFor } from '@dancecard/domain/offers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, EmptyState } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useAccount } from '@/contexts/AppContext';
import { useResource } from '@/hooks/useResource';
import { packages } from '@/stores/resources';
import { eventHref } from '@/utils/eventHref';
import { PackageCard } from './PackageCard';

interface Props {
  event: EventRecord;
  /** The package whose choice is on its way to the server. */
  savingId: string | null;
  onChoose(offer: Package): void;
}

export function PackageChoices({ event, savingId, onChoose }: Props): ReactNode {
  const { role } = useAccount();
  const catalogue = useResource(packages);
  if (!catalogue.data) return <Unloaded {...catalogue} />;
  const offers = catalogue.data.map((listed) => offerFor(event, listed, role)).filter(({ active }) => active);
  if (offers.length === 0) {
    const ask = { label: 'Message your DJ', onPress: () => router.push(eventHref(event.id, 'chat')) };
    const advice =
      role === 'client'
        ? { message: 'Your event is saved as a draft.', action: ask }
        : { message: 'Switch one on in Packages.' };
    return <EmptyState icon="diamond-outline" title="No packages on offer" {...advice} />;
  }
  return (
    <View className="gap-3">
      {offers.map((offer) => {
        const isChosen = offer.id === event.packageId;
        const isFixed = checkPackageChoice(event, role, { packageId: offer.id, priceCents: offer.price }) !== null;
        const overtime = overtimeNotice(event, offer.hours);
        return (
          <PackageCard key={offer.id} offer={offer} selected={isChosen}>
            {overtime !== null && <Banner tone="warning" icon="time-outline" message={overtime} />}
            <Button
              size="small"
              label={`Choose ${offer.name}`}
              variant={isChosen ? 'primary' : 'outline'}
              loading={savingId === offer.id}
              disabled={isFixed || (savingId !== null && savingId !== offer.id)}
              onPress={() => onChoose(offer)}
            />
          </PackageCard>
        );
      })}
    </View>
  );
}
