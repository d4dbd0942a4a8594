import { windowEndpoint, wrap, type Remote } from "comlink";
import { create } from "zustand";
import type { PhoneControls, PhoneStatus } from "../browser/controls.ts";

const POLL_MS = 400;

export type FramedPhone = {
  status: PhoneStatus;
  controls: Remote<PhoneControls>;
  /** Shows what a control did without waiting for the next poll, or else why it failed. */
  act(done: Promise<unknown>): void;
};

type Phones = { phones: Partial<Record<string, FramedPhone>>; problem: string | null };

/** The phones whose frames have started, by name. */
export const usePhones = create<Phones>(() => ({ phones: {}, problem: null }));

export function showOutcome(done: Promise<unknown>): void {
  done.then(
    () => usePhones.setState({ problem: null }),
    (error: Error) => usePhones.setState({ problem: error.message }),
  );
}

export function connectFrame({ contentWindow, title }: HTMLIFrameElement): () => void {
  if (!contentWindow) throw new Error("The frame is not in the page");
  const controls = wrap<PhoneControls>(windowEndpoint(contentWindow));
  const put = (phone?: FramedPhone): void =>
    usePhones.setState(({ phones }) => ({ phones: { ...phones, [title]: phone } }));
  const act: FramedPhone["act"] = (done) => showOutcome(done.then(refresh));

  async function refresh(): Promise<void> {
    put({ controls, act, status: await controls.status() });
  }

  const poll = setInterval(refresh, POLL_MS);
  return () => {
    clearInterval(poll);
    put();
  };
}
