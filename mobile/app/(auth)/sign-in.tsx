import { SIGN_IN_FAILED } from '@dancecard/domain/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Banner, Button, Field, TextLink } from '@/components/ui';
import { useApp } from '@/contexts/AppContext';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInScreen(): ReactNode {
  const { form, sentTo, failure, resend, startOver } = useSignIn();
  const hasExpired = useStore(useApp().session, (session) => session.hasExpired);
  const field = form.field(sentTo ? 'code' : 'email');
  const input = { ...field, error: field.error ?? failure ?? undefined, onSubmitEditing: form.submit };
  return (
    <WelcomeFrame
      title={sentTo ? 'Check your e-mail' : 'Book your DJ.\nPlan every song.'}
      message={sentTo ? `We sent a six-digit code to ${sentTo}.` : 'We’ll e-mail you a code. No password needed.'}
    >
      {failure !== null && <Banner tone="danger" message={SIGN_IN_FAILED} />}
      {hasExpired && !sentTo && failure === null && (
        <Banner message="Your sign-in has ended. Sign in again to carry on." />
      )}
      {sentTo ? (
        <Field key="code" label="Code" autoFocus keyboardType="number-pad" autoComplete="one-time-code" {...input} />
      ) : (
        <Field
          key="email"
          label="E-mail"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          {...input}
        />
      )}
      <Button label="Sign in" loading={form.submitting} onPress={form.submit} />
      {sentTo !== null && (
        <View className="-mt-2 flex-row flex-wrap justify-between">
          <TextLink label="Send a new code" onPress={resend} />
          <TextLink label="Change address" onPress={startOver} />
        </View>
      )}
    </WelcomeFrame>
  );
}
