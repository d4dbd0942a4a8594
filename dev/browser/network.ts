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

  // expo-image loads photos by itself, and on a phone it keeps them on disk.
  const realFetch = window.fetch.bind(window);
  window.fetch = async (input, init) => {
    if (!String(input).startsWith(`${apiUrl}/media/`)) return realFetch(input, init);
    const disk = await caches.open("images");
    const kept = await disk.match(input, { ignoreVary: true });
    if (kept) return kept;
    const response = await realFetch(input, { ...init, signal: signalLost.signal });
    if (response.ok) await disk.put(input, response.clone());
    return response;
  };

  return {
    onChange,
    openStream: (url, { headers, signal }) =>
      fetch(url, { headers, signal: AbortSignal.any([signal, signalLost.signal]) }),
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
