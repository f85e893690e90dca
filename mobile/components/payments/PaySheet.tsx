import { useState, type ReactNode } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { ClientPaySheet } from './ClientPaySheet';
import type { PaySheetProps } from './paySheetProps';
import { RecordPaymentSheet } from './RecordPaymentSheet';

/** A client pays, and is then taken to Payments. A provider records a payment. Each opening starts afresh. */
export function PaySheet(props: PaySheetProps): ReactNode {
  const RoleSheet = useAccount().role === 'client' ? ClientPaySheet : RecordPaymentSheet;
  const [seen, setSeen] = useState({ open: false, openings: 0 });
  if (props.open !== seen.open) setSeen({ open: props.open, openings: seen.openings + Number(props.open) });
  return seen.openings > 0 && <RoleSheet key={seen.openings} {...props} />;
}
