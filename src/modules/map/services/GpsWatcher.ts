import type { GpsFix, LocationAvailability, LocationSource, Unsubscribe } from '../../../platform/types';
import { isCachedFix, type ReceivedGpsFix } from '../../../utils/gpsFixValidation';

const CHECK_INTERVAL_MS = 2000;
/** After this long without a fix the position is unknown again. */
const FIX_EXPIRY_MS = 10_000;

interface GpsListener {
  onFix(fix: ReceivedGpsFix | null): void;
  onAvailability(availability: LocationAvailability): void;
}

/**
 * One position watch that recovers by itself. The system reports neither that location was turned on nor, on Android,
 * that it was turned off, so the watcher polls the availability.
 */
export class GpsWatcher {
  private unsubscribe: Unsubscribe | null = null;
  private checkTimer: ReturnType<typeof setTimeout> | undefined;
  private lastFixAtMs = 0;
  private previousFix: ReceivedGpsFix | null = null;
  private isStopped = false;

  constructor(
    private readonly location: LocationSource,
    private readonly listener: GpsListener,
  ) {}

  /** Starts watching. A stopped watcher cannot start again. */
  start(): void {
    void this.checkWatch();
  }

  /** Ends the watch and clears the fix. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.checkTimer);
    this.endWatch();
  }

  private async checkWatch(): Promise<void> {
    if (Date.now() - this.lastFixAtMs > FIX_EXPIRY_MS) this.listener.onFix(null);
    await this.updateWatch().catch(console.warn);
    if (!this.isStopped) this.checkTimer = setTimeout(() => void this.checkWatch(), CHECK_INTERVAL_MS);
  }

  private async updateWatch(): Promise<void> {
    const availability = await this.location.requestAvailability();
    if (this.isStopped) return;
    this.listener.onAvailability(availability);
    if (availability === 'off' || availability === 'denied') this.endWatch();
    else if (!this.unsubscribe) await this.beginWatch();
  }

  private async beginWatch(): Promise<void> {
    const unsubscribe = await this.location.watchPosition(
      (fix) => this.handleFix(fix),
      () => this.endWatch(),
    );
    if (this.isStopped) unsubscribe();
    else this.unsubscribe = unsubscribe;
  }

  private handleFix(fix: GpsFix): void {
    if (this.isStopped) return;
    const receivedFix = { ...fix, receivedAtMs: Date.now() };
    const isCached = isCachedFix(receivedFix, this.previousFix);
    this.previousFix = receivedFix;
    if (isCached) return;
    this.lastFixAtMs = receivedFix.receivedAtMs;
    this.listener.onFix(receivedFix);
  }

  private endWatch(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.lastFixAtMs = 0;
    this.listener.onFix(null);
  }
}
