import type { SettingsEdit } from '@dancecard/domain/business';
import type { ComponentProps } from 'react';
import type { Field } from '@/components/ui';

export interface SettingsGroup {
  title: string;
  subtitle?: string;
  fields: ({ name: keyof SettingsEdit } & Omit<ComponentProps<typeof Field>, 'value' | 'onChange'>)[];
}

export const BUSINESS: SettingsGroup = {
  title: 'Business',
  fields: [
    {
      name: 'businessName',
      label: 'Business name',
      hint: 'Clients see it on messages and receipts',
      autoCapitalize: 'words',
    },
    {
      name: 'eventsPerDay',
      label: 'Events per day',
      hint: 'A date with this many is no longer offered',
      inputMode: 'numeric',
    },
  ],
};

export const PAYMENT_DETAILS: SettingsGroup = {
  title: 'Payment details',
  subtitle: 'Shown to clients when they pay',
  fields: [
    { name: 'venmoHandle', label: 'Venmo handle', autoCapitalize: 'none', autoCorrect: false },
    {
      name: 'zelleInstructions',
      label: 'Zelle instructions',
      hint: 'The address or number to send to',
      multiline: true,
    },
    { name: 'cashNote', label: 'Cash note', hint: 'When and where you take cash', multiline: true },
  ],
};
