import type { Package } from '@dancecard/domain/business';
import type { ReactNode } from 'react';
import { PackageSheet } from '@/components/business/PackageSheet';
import { PackageCard } from '@/components/events/PackageCard';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Banner, Button, Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEditor } from '@/hooks/useEditor';
import { useResource } from '@/hooks/useResource';
import { packages } from '@/stores/resources';

export default function PackagesScreen(): ReactNode {
  const offers = useResource(packages);
  const editor = useEditor<Package>();
  return (
    <Screen title="Packages" subtitle="What clients choose from">
      {offers.data?.map((offer) => (
        <PackageCard key={offer.id} offer={offer}>
          {!offer.active && <Banner icon="eye-off-outline" title="Inactive." message="Clients don’t see it." />}
          <QueuedMark subject={offer.id} className="self-start" />
          <Button size="small" variant="outline" label={`Edit ${offer.name}`} onPress={() => editor.edit(offer)} />
        </PackageCard>
      )) ?? <Unloaded {...offers} />}
      {editor.props && <PackageSheet key={editor.key} {...editor.props} />}
    </Screen>
  );
}
