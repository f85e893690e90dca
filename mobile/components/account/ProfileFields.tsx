import type { ReactNode } from 'react';
import { Banner, Field } from '@/components/ui';
import type { ProfileForm } from '@/hooks/useProfileForm';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
      <Field
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <Field
        label="Phone (optional)"
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
      {form.error !== undefined && <Banner tone="danger" message={form.error} />}
    </>
  );
}
