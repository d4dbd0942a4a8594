import type { Cancel } from "@holdline/app/src/platform/system.ts";

/** One run of the app. Killing it is as abrupt as on a phone: no cleanup code gets to run. */
export type AppProcess = {
  signal: AbortSignal;
  /** The same port, but once the process is dead its promises never settle and its listeners go. */
  through<Port extends object>(port: Port): Port;
  kill(): void;
  /** Kills it just before, or just after, one of its next calls to a port: each call is two steps. */
  killAfter(steps: number): void;
};

export function createAppProcess(): AppProcess {
  const life = new AbortController();
  const listeners = new Set<Cancel>();
  let stepsLeft = Infinity;

  function kill(): void {
    life.abort();
    for (const cancel of listeners) cancel();
  }

  async function survive(): Promise<void> {
    if (stepsLeft-- === 0) kill();
    if (life.signal.aborted) await new Promise(() => {});
  }

  async function callAsync(call: () => unknown): Promise<unknown> {
    const alive = survive();
    if (life.signal.aborted) return alive;
    try {
      return await call();
    } finally {
      await survive();
    }
  }

  function callAtOnce(call: () => unknown): unknown {
    const result = call();
    if (typeof result !== "function") return result;
    const cancel = () => {
      listeners.delete(cancel);
      result();
    };
    listeners.add(cancel);
    if (life.signal.aborted) cancel();
    return cancel;
  }

  function guard(member: unknown): unknown {
    if (typeof member !== "function") return member;
    const call = member.constructor === survive.constructor ? callAsync : callAtOnce;
    return (...values: unknown[]) => call(() => member(...values));
  }

  return {
    signal: life.signal,
    through: (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, member]) => [name, guard(member)]),
      ) as typeof port,
    kill,
    killAfter: (steps) => (stepsLeft = steps),
  };
}
