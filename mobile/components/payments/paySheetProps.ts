import type { EventDetail } from '@dancecard/domain/events';

export interface PaySheetProps {
  event: EventDetail;
  open: boolean;
  onClose(): void;
}
