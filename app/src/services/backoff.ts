type Backoff = { firstMs: number; longestMs: number };

/** Doubles with each failure. Jittered, so that a chain's phones don't all come back at once. */
export function backoffMs(
  { firstMs, longestMs }: Backoff,
  failures: number,
  random: number,
): number {
  return (Math.min(firstMs * 2 ** failures, longestMs) * (1 + random)) / 2;
}
