import type { EventDetail } from '@dancecard/domain/events';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { ClientPaySheet } from './ClientPaySheet';
import { RecordPaymentSheet } from './RecordPaymentSheet';

interface Props {
  event: EventDetail;
  open: boolean;
  onClose(): void;
}

/** A client pays, and is then taken to Payments. A provider records a payment. Each opening starts afresh. */
export function PaySheet(props: Props): ReactNode {
  const RoleSheet = useAccount().role === 'client' ? ClientPaySheet : RecordPaymentSheet;
  const [seen, setSeen] = useState({ open: false, openings: 0 });
  if (props.open !== seen.open) setSeen({ open: props.open, openings: seen.openings + Number(props.open) });
  return seen.openings > 0 && <RoleSheet key={seen.openings} {...props} />;
}
