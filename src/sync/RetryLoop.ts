import { getBackoffMs, type Timer } from './timing';

/** Runs `runStep` until it resolves to false, one step at a time, backing off after each failure. */
export class RetryLoop {
  private failureCount = 0;
  private backoffTimer: Timer | undefined;
  private isRunning = false;
  private isStopped = false;
  private hasNewWork = false;
  private shouldSkipBackoff = false;

  constructor(private readonly runStep: () => Promise<boolean>) {}

  /** Reports new work. It waits for a running step or a backoff to end. */
  requestRun(): void {
    this.hasNewWork = true;
    if (!this.isRunning && !this.backoffTimer) {
      this.runSteps();
    }
  }

  retryNow(): void {
    this.failureCount = 0;
    this.shouldSkipBackoff = this.isRunning;
    this.endBackoff();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.backoffTimer);
  }

  private endBackoff(): void {
    clearTimeout(this.backoffTimer);
    this.backoffTimer = undefined;
    this.requestRun();
  }

  private async runSteps(): Promise<void> {
    this.isRunning = true;
    try {
      while (this.hasNewWork && !this.isStopped) {
        this.hasNewWork = false;
        this.shouldSkipBackoff = false;
        const didWork = await this.runStep();
        this.hasNewWork ||= didWork;
        this.failureCount = 0;
      }
    } catch {
      this.failureCount += 1;
      if (!this.isStopped) {
        const delayMs = this.shouldSkipBackoff ? 0 : getBackoffMs(this.failureCount);
        this.backoffTimer = setTimeout(() => this.endBackoff(), delayMs);
      }
    } finally {
      this.isRunning = false;
    }
  }
}
