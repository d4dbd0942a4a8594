import type { Cancel, System } from "#platform/system.ts";

export type Timer = { restart(ms: number): void; cancel(): void };

export function createTimer(system: Pick<System, "after">, run: () => void): Timer {
  let cancel: Cancel | undefined;
  return {
    restart(ms) {
      cancel?.();
      cancel = system.after(ms, run);
    },
    cancel: () => cancel?.(),
  };
}
