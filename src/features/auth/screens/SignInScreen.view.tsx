import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Notice, Screen, Stack, Text, TextField } from '../../../components/ui';
import { SPACING } from '../../../theme';
import EmailField from '../components/EmailField';
import SignInHeader from '../components/SignInHeader';
import { useStyles } from './SignInScreen.styles';

export interface Credentials {
  email: string;
  password: string;
}

export interface SignInErrors {
  email?: string | null;
  password?: string | null;
  request?: string;
}

export interface SignInViewProps {
  credentials: Credentials;
  errors: SignInErrors;
  isSessionExpired: boolean;
  isSubmitting: boolean;
  onChange: (change: Partial<Credentials>) => void;
  onSubmit: () => unknown;
  onResetPassword: () => void;
}

/** Keeps an error and the Sign in button between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 150;

export default function SignInView({
  credentials,
  errors,
  isSessionExpired,
  isSubmitting,
  onChange,
  onSubmit,
  onResetPassword,
}: SignInViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const passwordInputRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Screen background="surface" statusBarBackground="surfaceInverse">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHeader />
        <View style={[styles.form, { paddingBottom: insets.bottom + SPACING.gap }]}>
          {isSessionExpired && (
            <Notice
              variant="primary"
              icon={ShieldCheck}
              title="Please sign in again"
              message="Any work you haven’t sent is safe on this phone. It will send once you’re back in."
            />
          )}
          <EmailField
            value={credentials.email}
            error={errors.email}
            returnKeyType="next"
            onChangeText={email => onChange({ email })}
            onSubmitEditing={() => passwordInputRef.current?.focus()}
          />
          <TextField
            ref={passwordInputRef}
            label="Password"
            value={credentials.password}
            error={errors.password}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            returnKeyType="go"
            secureTextEntry={!isPasswordVisible}
            onChangeText={password => onChange({ password })}
            onSubmitEditing={onSubmit}
            trailing={
              <IconButton
                icon={isPasswordVisible ? EyeOff : Eye}
                label={isPasswordVisible ? 'Hide password' : 'Show password'}
                color="onSurfaceVariant"
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          {errors.request ? <Notice variant="danger" message={errors.request} /> : null}
          <Stack gap={4}>
            <Button label="Sign in" isLoading={isSubmitting} onPress={onSubmit} />
            <Button label="Forgot password?" variant="link" onPress={onResetPassword} />
          </Stack>
          <Text variant="secondary" align="center" style={styles.footnote}>
            Use the same details as the web dashboard.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
