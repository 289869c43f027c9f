import type { Unsubscribe } from '../../platform/types';

/** Calls `listener` when any of `signals` aborts, or at once if one already has. */
export function subscribeToAbort(signals: (AbortSignal | undefined)[], listener: () => void): Unsubscribe {
  for (const signal of signals) {
    if (signal?.aborted) listener();
    else signal?.addEventListener('abort', listener);
  }
  return () => signals.forEach((signal) => signal?.removeEventListener('abort', listener));
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  await new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
    unsubscribe = subscribeToAbort([signal], resolve);
  });
  clearTimeout(timer);
  unsubscribe?.();
}
