import type { Unsubscribe } from '../platform/types';

const THROTTLE_INTERVAL_MS = 500;

/** Tells subscribers that stored data changed. */
export class ChangeEmitter {
  private readonly listeners = new Set<() => void>();
  private throttledTaskCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;

  /** Calls `listener` after every change. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Notifies the listeners: at once, or after a delay while a throttled task runs. */
  emit(): void {
    if (this.throttledTaskCount === 0) this.notifyListeners();
    else this.timer ??= setTimeout(() => this.notifyListeners(), THROTTLE_INTERVAL_MS);
  }

  /** Runs `task`, during which the listeners are notified at most once per interval. */
  async runThrottled<Result>(task: () => Promise<Result>): Promise<Result> {
    this.throttledTaskCount += 1;
    try {
      return await task();
    } finally {
      this.throttledTaskCount -= 1;
      if (this.timer !== null) this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
    this.listeners.forEach((listener) => listener());
  }
}
