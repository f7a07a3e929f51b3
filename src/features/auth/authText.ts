import { AuthError, type AuthErrorCode } from '../../services/backend';

const AUTH_ERROR_MESSAGES: Record<AuthErrorCode, string> = {
  wrong_credentials: 'Wrong email or password',
  invalid_email: 'That doesn’t look like an email address.',
  unreachable: 'No connection, try again',
  account_disabled: 'This account has been turned off. Ask your office to turn it back on.',
  too_many_attempts: 'Too many attempts. Wait a few minutes, or reset your password.',
  profile_missing: 'This account isn’t set up for Dayround yet. Ask your office to add you.',
  unsupported_role: 'This is an office account. Use the web dashboard, or sign in as a worker.',
  unknown: 'Something went wrong. Try again.',
};

export function getAuthErrorMessage(error: unknown): string {
  return AUTH_ERROR_MESSAGES[error instanceof AuthError ? error.code : 'unknown'];
}

/** Checks only the shape. Firebase decides whether the address is valid. */
export function getEmailError(email: string): string | null {
  if (email.trim() === '') {
    return 'Enter your email.';
  }
  return /^[^\s@]+@[^\s@]+$/.test(email.trim()) ? null : AUTH_ERROR_MESSAGES.invalid_email;
}
