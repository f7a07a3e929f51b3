import type { AccountApi } from '../services/backend';
import type { ListenerState } from '../store/accountStore';

/**
 * NetInfo misses many outages. Requests and listeners back off independently, for up to a minute
 * each, so whichever reaches the server first ends the other's backoff.
 */
export class OutageRecovery {
  private isConnectionSuspect = false;
  private wereListenersOffline = false;

  constructor(
    private readonly api: AccountApi,
    private readonly retryRequests: () => void,
  ) {}

  restartConnection(): Promise<void> {
    this.isConnectionSuspect = false;
    return this.api.restartConnection();
  }

  /** The listeners' stream can be dead too, without the SDK having noticed. */
  handleRequestFailure(): void {
    this.isConnectionSuspect = true;
  }

  async handleRequestSuccess(): Promise<void> {
    if (this.isConnectionSuspect) {
      await this.restartConnection();
    }
  }

  handleListenerState(state: ListenerState): void {
    if (state === 'offline') {
      this.isConnectionSuspect = true;
      this.wereListenersOffline = true;
    } else if (state === 'live') {
      this.isConnectionSuspect = false;
      if (this.wereListenersOffline) {
        this.wereListenersOffline = false;
        this.retryRequests();
      }
    }
  }
}
