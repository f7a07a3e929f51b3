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

export interface PushMessage {
  title: string;
  body: string;
  target: { type: 'job' | 'message'; id: string };
}

export interface PushGateway {
  /** Resolves to this phone's token. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
