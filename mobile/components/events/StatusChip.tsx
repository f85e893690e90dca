import { STATUS_LABELS, type EventStatus } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const STATUS_TONES: Record<EventStatus, Tone> = {
  draft: 'neutral',
  requested: 'warning',
  confirmed: 'success',
  declined: 'danger',
  completed: 'info',
  cancelled: 'neutral',
};

export function StatusChip({ status }: { status: EventStatus }): ReactNode {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
