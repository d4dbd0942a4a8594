import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { fetch } from "expo/fetch";
import type { Network } from "../network.ts";

export function createNetwork(apiUrl: string): Network {
  // Left alone, NetInfo on iOS polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    // Only XMLHttpRequest can send a file from its address.
    adapter: axios.getAdapter("xhr"),
    openStream: (url, request) => fetch(url, request),
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener(isConnected);
      }),
  };
}
