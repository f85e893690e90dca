import type { EventRecord } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, ListRow } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useEventFile } from '@/hooks/useEventFile';
import { useOnline } from '@/hooks/useOnline';
import { NEEDS_CONNECTION } from '@/services/apiError';

export function RunSheetRow({ event }: { event: EventRecord }): ReactNode {
  const { isBusy, share } = useEventFile(event, 'run-sheet.pdf');
  const isOnline = useOnline();
  const mark = isBusy ? (
    <ActivityIndicator aria-label="Preparing" color={colors.brand.DEFAULT} />
  ) : (
    <Icon name="share-outline" tone="muted" />
  );
  return (
    <ListRow
      icon="document-text-outline"
      title="Run sheet"
      subtitle={isOnline ? 'The whole plan as a PDF to print' : NEEDS_CONNECTION}
      trailing={isOnline && mark}
      chevron={false}
      onPress={isOnline ? share : undefined}
    />
  );
}
