import type { PaymentMethod } from '@dancecard/domain/payments';
import type { IconName } from '@/components/ui';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  card: 'card-outline',
  square: 'square-outline',
  venmo: 'phone-portrait-outline',
  zelle: 'business-outline',
  cash: 'cash-outline',
};
