import type { Network } from "@holdline/app/src/platform/network.ts";
import axios, { AxiosError } from "axios";
import type { StoreApi } from "zustand/vanilla";
import type { PhoneDials } from "./controls.ts";

export type BrowserNetwork = Network & { hold(): Promise<void>; release(): void };

/** Airplane mode cuts the API alone: the page, its workers and the dev clock stay in reach. */
export function createNetwork(apiUrl: string, dials: StoreApi<PhoneDials>): BrowserNetwork {
  const xhr = axios.getAdapter("xhr");
  const inFlight = new Set<Promise<unknown>>();
  let signalLost = new AbortController();
  let held = Promise.resolve();
  let release = (): void => {};

  const onChange: Network["onChange"] = (listener) =>
    dials.subscribe(({ airplane }, before) => {
      if (airplane !== before.airplane) listener(!airplane);
    });

  function follow(connected: boolean): void {
    if (connected) signalLost = new AbortController();
    else signalLost.abort(new TypeError("Network request failed"));
  }
  follow(!dials.getState().airplane);
  onChange(follow);

  // Streams go through fetch, and so do the photos that expo-image loads.
  const realFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = String(input);
    if (!url.startsWith(apiUrl) || url.startsWith(`${apiUrl}/dev/`)) return realFetch(input, init);
    const signals = [signalLost.signal, ...(init?.signal ? [init.signal] : [])];
    return realFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  return {
    onChange,
    openStream: (url, request) => fetch(url, request),
    async adapter(config) {
      await held;
      const { signal } = signalLost;
      const lost = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      if (signal.aborted) throw lost;
      const request = xhr(config);
      inFlight.add(request);
      return request.finally(() => {
        inFlight.delete(request);
        if (signal.aborted) throw lost;
      });
    },
    async hold() {
      held = new Promise((resolve) => (release = resolve));
      await Promise.allSettled(inFlight);
    },
    release: () => release(),
  };
}
