import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner, Chip, ListRow, SectionTitle } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Inbox } from './inbox';

export function TestLogins({
  logins,
  onChoose,
}: {
  logins: Inbox['logins'];
  onChoose(email: string): Promise<void>;
}): ReactNode {
  const [signingIn, setSigningIn] = useState<string | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);

  async function choose(email: string) {
    if (signingIn) return;
    setSigningIn(email);
    setFailure(null);
    await onChoose(email).catch(setFailure);
    setSigningIn(null);
  }

  return (
    <View>
      <SectionTitle
        title="Test logins"
        subtitle="One tap signs in. Any other address makes a new client."
        className="mb-1"
      />
      {logins.map(({ email, name, role }) => (
        <ListRow
          key={email}
          title={name}
          subtitle={email}
          onPress={() => choose(email)}
          trailing={
            email === signingIn ? (
              <ActivityIndicator aria-label="Signing in" color={colors.brand.DEFAULT} />
            ) : (
              <Chip label={role} tone={role === 'provider' ? 'success' : 'neutral'} />
            )
          }
        />
      ))}
      {failure && <Banner tone="danger" message={failure.message} className="mt-3" />}
    </View>
  );
}
