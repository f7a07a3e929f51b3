import type { Unsubscribe } from './backend';

export type ChargeResult =
  | { outcome: 'approved'; providerRef: string }
  /** `message` is shown to the worker. */
  | { outcome: 'declined'; message: string }
  | { outcome: 'cancelled' };

export interface PaymentGateway {
  /** Presents the vendor's payment sheet. A rejection means that the outcome is unknown. */
  charge(amountPence: number, visitId: string | null): Promise<ChargeResult>;
}

export interface MediaStore {
  /** Resolves to the storage_key. Uploading the same `key` again replaces the file. */
  upload(localUri: string, key: string): Promise<string>;
  remove(key: string): Promise<void>;
  getUrl(storageKey: string): Promise<string>;
}

/**
 * Carries no customer data, because an offline sign-out leaves the phone's token on the server and
 * the system shows a notification whoever is signed in. The app reads the details from Firestore.
 */
export interface PushMessage {
  /** "New job", "New reply". */
  title: string;
  target: { type: 'job' | 'message'; id: string };
}

export interface PushGateway {
  /** Resolves to this phone's token. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
