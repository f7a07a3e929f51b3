import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '../../../sync/contexts';
import { getAuthErrorMessage, getEmailError } from '../authText';
import PasswordResetSheet from '../components/PasswordResetSheet';
import SignInView, { type Credentials, type SignInErrors } from './SignInScreen.view';

export default function SignInScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const expiredEmail = useStore(sessionManager.store, ({ session }) =>
    session.status === 'signedOut' ? session.expiredEmail : null,
  );
  const [credentials, setCredentials] = useState({ email: expiredEmail ?? '', password: '' });
  const [errors, setErrors] = useState<SignInErrors>({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);

  function handleChange(change: Partial<Credentials>): void {
    setCredentials(current => ({ ...current, ...change }));
    setErrors({});
  }

  async function handleSubmit(): Promise<void> {
    const fieldErrors = {
      email: getEmailError(credentials.email),
      password: credentials.password === '' ? 'Enter your password.' : null,
    };
    setErrors(fieldErrors);
    if (fieldErrors.email || fieldErrors.password || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await sessionManager.signIn(credentials.email.trim(), credentials.password);
    } catch (error) {
      setErrors({ request: getAuthErrorMessage(error) });
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <SignInView
        credentials={credentials}
        errors={errors}
        isSessionExpired={expiredEmail !== null}
        isSubmitting={isSubmitting}
        onChange={handleChange}
        onSubmit={handleSubmit}
        onResetPassword={() => setIsResetOpen(true)}
      />
      {isResetOpen && (
        <PasswordResetSheet
          initialEmail={credentials.email}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </>
  );
}
