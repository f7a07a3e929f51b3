import type { OutboxItem } from '../../domain/outbox';
import { getBackoffMs, type Timer } from '../timing';

/** Delays the next attempt of each rejected item without delaying any other item. */
export class RejectionBackoff {
  private readonly timerByItemId = new Map<string, Timer>();

  constructor(private readonly onDelayEnd: () => void) {}

  isDelayed(item: OutboxItem): boolean {
    return item.status === 'failed' && this.timerByItemId.has(item.id);
  }

  delayItem(item: OutboxItem): void {
    clearTimeout(this.timerByItemId.get(item.id));
    const timer = setTimeout(() => {
      this.timerByItemId.delete(item.id);
      this.onDelayEnd();
    }, getBackoffMs(item.attempts));
    this.timerByItemId.set(item.id, timer);
  }

  clearDelays(): void {
    this.timerByItemId.forEach(timer => clearTimeout(timer));
    this.timerByItemId.clear();
  }
}
