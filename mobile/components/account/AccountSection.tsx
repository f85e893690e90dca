import type { User } from '@dancecard/domain/accounts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationToggle } from '@/components/notifications/NotificationToggle';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { Button, DetailRow, SectionTitle, Sheet, TextLink } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useResource } from '@/hooks/useResource';
import { useSignOut } from '@/hooks/useSignOut';
import { profile } from '@/stores/resources';
import { ProfileFields } from './ProfileFields';

function ProfileDetails({ user }: { user: User }) {
  const [isEditing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const form = useProfileForm(user, close);

  function edit() {
    form.reset();
    setEditing(true);
  }

  return (
    <View>
      <SectionTitle
        title="Your details"
        action={
          <>
            <QueuedMark subject="profile" />
            <TextLink label="Edit" aria-label="Edit your details" onPress={edit} />
          </>
        }
      />
      <DetailRow label="Name" value={user.displayName} />
      <DetailRow label="Phone" value={user.phone ?? 'Not given'} />
      <DetailRow label="E-mail" value={user.email} />
      <NotificationToggle />
      <Sheet
        open={isEditing}
        onClose={close}
        dirty={form.dirty}
        title="Your details"
        footer={<Button label="Save" loading={form.submitting} onPress={form.submit} />}
      >
        <ProfileFields form={form} />
      </Sheet>
    </View>
  );
}

/** Name, phone, notifications and sign-out, for both roles. */
export function AccountSection(): ReactNode {
  const user = useResource(profile);
  const signOut = useSignOut();
  return (
    <>
      {user.data ? <ProfileDetails user={user.data} /> : <Unloaded {...user} />}
      <Button label="Sign out" variant="outline" icon="log-out-outline" onPress={signOut} className="mt-2" />
    </>
  );
}
