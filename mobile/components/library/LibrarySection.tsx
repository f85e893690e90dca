import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useResource } from '@/hooks/useResource';
import { libraryStatus } from '@/stores/resources';
import { LibraryImporter } from './LibraryImporter';

export function LibrarySection(): ReactNode {
  const status = useResource(libraryStatus);
  return (
    <View>
      <SectionTitle title="Your library" />
      {status.data ? <LibraryImporter library={status.data.library} /> : <Unloaded {...status} />}
    </View>
  );
}
