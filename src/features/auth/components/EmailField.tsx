import type { ReactElement } from 'react';
import { TextField } from '../../../components/ui';

interface EmailFieldProps {
  value: string;
  error?: string | null;
  returnKeyType: 'next' | 'send';
  onChangeText: (email: string) => void;
  onSubmitEditing: () => void;
}

export default function EmailField(props: EmailFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}
