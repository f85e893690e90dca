import type { ReactNode } from 'react';
import { Chip } from '@/components/ui';
import { useIsQueued } from '@/hooks/useIsQueued';

/** Shows "Queued" while a write to the subject waits in the outbox. */
export function QueuedMark({ subject, className }: { subject: string; className?: string }): ReactNode {
  return useIsQueued(subject) && <Chip label="Queued" icon="time-outline" className={className} />;
}
