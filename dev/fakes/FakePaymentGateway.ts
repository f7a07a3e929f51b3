import { createStore } from 'zustand/vanilla';
import type { ChargeResult, PaymentGateway } from '../../src/services/vendors';
import { generateId } from '../../src/utils/ids';
import type { DevSettingsStore } from './devSettings';

interface PendingCharge {
  amountPence: number;
  resolve: (result: ChargeResult) => void;
}

/** Holds each charge until FakeCardSheet, or a test, settles it. No money moves. */
export class FakePaymentGateway implements PaymentGateway {
  readonly store = createStore<{ pendingCharge: PendingCharge | null }>(() => ({
    pendingCharge: null,
  }));

  constructor(private readonly settings: DevSettingsStore) {}

  charge(amountPence: number): Promise<ChargeResult> {
    return new Promise(resolve => this.store.setState({ pendingCharge: { amountPence, resolve } }));
  }

  /** Declines instead while the `isCardDeclined` setting is on. */
  approveCharge(providerRef = `CARD-${generateId().slice(0, 8).toUpperCase()}`): void {
    if (this.settings.getState().isCardDeclined) {
      this.declineCharge();
    } else {
      this.settleCharge({ outcome: 'approved', providerRef });
    }
  }

  declineCharge(): void {
    this.settleCharge({ outcome: 'declined', message: 'Not enough funds. Try another card.' });
  }

  cancelCharge(): void {
    this.settleCharge({ outcome: 'cancelled' });
  }

  private settleCharge(result: ChargeResult): void {
    this.store.getState().pendingCharge?.resolve(result);
    this.store.setState({ pendingCharge: null });
  }
}
