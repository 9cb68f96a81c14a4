interface Backoff {
  firstDelayMs: number
  maxDelayMs: number
}

/** Returns `firstDelayMs` for a `failureCount` of 1, doubled for each further failure. */
export function getBackoffDelayMs(
  failureCount: number,
  { firstDelayMs, maxDelayMs }: Backoff,
): number {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs)
}
