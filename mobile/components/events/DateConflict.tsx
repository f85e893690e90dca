import type { Role } from '@dancecard/domain/accounts';
import type { EventSummary } from '@dancecard/domain/events';
import { formatDate } from '@dancecard/domain/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';

const CONFLICT: Record<Role, string> = {
  client: 'The date filled before your deposit arrived. Your DJ will decide whether it can still go ahead.',
  provider: 'The date filled before this deposit arrived. Overbook it, move the event or decline.',
};

export function DateConflict({ event, role }: { event: EventSummary; role: Role }): ReactNode {
  const title = `Date conflict on ${formatDate(event.date, 'short')}.`;
  return event.dateConflict && <Banner tone="danger" title={title} message={CONFLICT[role]} />;
}
