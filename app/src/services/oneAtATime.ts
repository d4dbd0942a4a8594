import { Mutex } from "async-mutex";

/**
 * Runs never overlap, and calls that come during one share the next. So a call's promise always
 * belongs to a run that began after it.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= mutex.runExclusive(() => {
      next = null;
      return work();
    }));
}

/** For work that will come round again by itself, so that its failure needs no answer now. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await Promise.allSettled([work]);
}
