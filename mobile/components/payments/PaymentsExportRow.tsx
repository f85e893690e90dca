import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useSharedDownload } from '@/hooks/useSharedDownload';
import { useToday } from '@/hooks/useToday';
import { NEEDS_CONNECTION } from '@/services/apiError';

export function PaymentsExportRow(): ReactNode {
  const isOnline = useOnline();
  const { isBusy, share } = useSharedDownload({
    path: '/payments.csv',
    name: `payments-${useToday()}.csv`,
    mimeType: 'text/csv',
  });
  const about = isBusy ? 'Preparing…' : 'A CSV file for your accountant';
  return (
    <ListRow
      icon="download-outline"
      title="Export payments"
      subtitle={isOnline ? about : NEEDS_CONNECTION}
      onPress={isOnline ? share : undefined}
    />
  );
}
