import type { ReactNode } from 'react';
import { ProfileFields } from '@/components/account/ProfileFields';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button, TextLink } from '@/components/ui';
import { useApp } from '@/contexts/AppContext';
import { useProfileForm } from '@/hooks/useProfileForm';

export default function WelcomeScreen(): ReactNode {
  const { signOut } = useApp();
  const form = useProfileForm({ displayName: '', phone: null });
  return (
    <WelcomeFrame title="What’s your name?" message="It goes on your bookings and messages.">
      <ProfileFields form={form} />
      <Button label="Continue" loading={form.submitting} onPress={form.submit} />
      <TextLink label="Use another account" onPress={signOut} className="-mt-2" />
    </WelcomeFrame>
  );
}
