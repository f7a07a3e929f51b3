import type { Unsubscribe } from '../../src/services/backend';
import type { PushGateway, PushMessage } from '../../src/services/vendors';

export class MemoryPushGateway implements PushGateway {
  token = 'token-1';
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string> {
    return this.token;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
