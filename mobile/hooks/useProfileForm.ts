import { profileSchema, type User } from '@dancecard/domain/accounts';
import { changedFields } from '@dancecard/domain/changedFields';
import { useSubmit } from './useSubmit';
import { useZodForm, type ZodForm } from './useZodForm';

export type ProfileForm = ZodForm<{ displayName: string; phone: string }>;

export function useProfileForm(user: Pick<User, 'displayName' | 'phone'>, onSaved?: () => void): ProfileForm {
  const submit = useSubmit();
  return useZodForm({
    schema: profileSchema,
    initialValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSubmit: async (fields) =>
      (await submit({ type: 'profile.edit', body: changedFields(user, fields) })) ?? onSaved?.(),
  });
}
