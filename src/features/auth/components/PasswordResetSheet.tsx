import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Sheet } from '../../../components/ui';
import { useSessionManager } from '../../../sync/contexts';
import { getAuthErrorMessage, getEmailError } from '../authText';
import EmailField from './EmailField';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose: () => void;
}

function PasswordResetForm({ initialEmail, onClose }: PasswordResetSheetProps): ReactElement {
  const sessionManager = useSessionManager();
  const [email, setEmail] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);
  const [status, setStatus] = useState<'editing' | 'sending' | 'sent'>('editing');

  function handleChangeEmail(text: string): void {
    setEmail(text);
    setError(null);
  }

  async function handleSubmit(): Promise<void> {
    const emailError = getEmailError(email);
    setError(emailError);
    if (emailError || status === 'sending') {
      return;
    }
    setStatus('sending');
    try {
      await sessionManager.sendPasswordReset(email.trim());
      setStatus('sent');
    } catch (sendError) {
      setError(getAuthErrorMessage(sendError));
      setStatus('editing');
    }
  }

  if (status === 'sent') {
    return (
      <>
        <Notice
          variant="success"
          icon={MailCheck}
          title="Check your email"
          message={`If ${email.trim()} has an account, a reset link is on its way.`}
        />
        <Button label="Back to sign in" size="large" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <EmailField
        value={email}
        error={error}
        returnKeyType="send"
        onChangeText={handleChangeEmail}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label="Send reset link"
        size="large"
        isLoading={status === 'sending'}
        onPress={handleSubmit}
      />
    </>
  );
}

export default function PasswordResetSheet(props: PasswordResetSheetProps): ReactElement {
  return (
    <Sheet
      title="Reset your password"
      subtitle="It changes for the web dashboard too."
      onClose={props.onClose}
    >
      <PasswordResetForm {...props} />
    </Sheet>
  );
}
