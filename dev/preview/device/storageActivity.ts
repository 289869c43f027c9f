const POLL_INTERVAL_MS = 50;

let pendingCount = 0;
let lastActivityAtMs = 0;

/** Counts `operation` as storage activity until it settles. */
export function trackActivity<Result>(operation: Promise<Result>): Promise<Result> {
  pendingCount++;
  return operation.finally(() => {
    pendingCount--;
    lastActivityAtMs = performance.now();
  });
}

/** Resolves once no query or file read has run for `quietMs`, or after `timeoutMs`. */
export async function waitForIdleStorage(quietMs: number, timeoutMs: number): Promise<void> {
  lastActivityAtMs = performance.now();
  const deadlineMs = lastActivityAtMs + timeoutMs;
  const isIdle = () => pendingCount === 0 && performance.now() - lastActivityAtMs >= quietMs;
  while (!isIdle() && performance.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
