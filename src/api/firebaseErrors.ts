import { FirebaseError } from 'firebase/app';

export function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}
