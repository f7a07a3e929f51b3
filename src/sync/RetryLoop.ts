import { getBackoffMs, type Timer } from './timing';

/** Runs `runStep` until it resolves to false, one step at a time, backing off after each failure. */
export class RetryLoop {
  private failureCount = 0;
  private backoffTimer: Timer | undefined;
  private stepController: AbortController | undefined;
  private isRunning = false;
  private isStopped = false;
  private hasNewWork = false;
  private shouldSkipBackoff = false;

  constructor(private readonly runStep: (signal: AbortSignal) => Promise<boolean>) {}

  /** Reports new work. It waits for a running step or a backoff to end. */
  requestRun(): void {
    this.hasNewWork = true;
    if (!this.isRunning && !this.backoffTimer) {
      this.runSteps();
    }
  }

  /** Skips the current backoff, or the next one if a step is running. */
  retryNow(): void {
    this.failureCount = 0;
    this.shouldSkipBackoff = this.isRunning;
    this.endBackoff();
  }

  /** Like retryNow, and also aborts the signal of a running step, whose request may be stalled. */
  restartNow(): void {
    this.stepController?.abort();
    this.retryNow();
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
        this.stepController = new AbortController();
        const didWork = await this.runStep(this.stepController.signal);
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
