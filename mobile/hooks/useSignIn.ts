import { codeRequestSchema, SIGN_IN_FAILED, signInSchema } from '@dancecard/domain/accounts';
import { useState } from 'react';
import { useApp } from '@/contexts/AppContext';
import { refusalOf } from '@/services/apiError';
import { toast } from '@/utils/toast';
import { useZodForm, type ZodForm } from './useZodForm';

interface SignIn {
  form: ZodForm<{ email: string; code: string }>;
  /** The address that a code has been sent to. */
  sentTo: string | null;
  /** Why the last try failed. */
  failure: string | null;
  resend(): Promise<void>;
  startOver(): void;
}

export function useSignIn(): SignIn {
  const app = useApp();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function attempt(step: Promise<void>): Promise<void> {
    setFailure(null);
    await step.catch((error) => {
      const { message } = refusalOf(error);
      setFailure(message === SIGN_IN_FAILED ? 'That code is wrong or has expired.' : message);
    });
  }

  const form = useZodForm<SignIn['form']['values'], { email: string; code?: string }>({
    schema: sentTo ? signInSchema : codeRequestSchema,
    initialValues: { email: '', code: '' },
    toInput: ({ email, code }) => ({ email, code: code.replace(/[\s-]/g, '') }),
    onSubmit: ({ email, code }) => attempt(code ? app.signIn(email, code) : sendCode(email)),
  });

  async function sendCode(email: string): Promise<void> {
    await app.requestCode(email);
    form.reset({ email, code: '' });
    setSentTo(email);
  }

  return {
    form,
    sentTo,
    failure,
    resend: () => attempt(sendCode(form.values.email).then(() => toast.success('We sent a new code'))),
    startOver() {
      form.reset({ email: form.values.email, code: '' });
      setSentTo(null);
      setFailure(null);
    },
  };
}
