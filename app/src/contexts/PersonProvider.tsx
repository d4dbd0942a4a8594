import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useIdleLock } from "#hooks/useIdleLock.ts";
import { InUseContext } from "./InUseContext.ts";
import { usePlatform } from "./ServicesProvider.tsx";

// A request is always tried, so that being offline shows as such and not as endless loading.
const TRY_ONCE = { networkMode: "always", retry: false } as const;

/** Holds what must not outlive one person's sign-in. Its key is the person's id. */
export function PersonProvider({ children }: { children: ReactNode }): ReactNode {
  const { network, system } = usePlatform();
  const noteUse = useIdleLock();
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: TRY_ONCE, mutations: TRY_ONCE } }),
  );

  useEffect(() => system.onActiveChange((active) => focusManager.setFocused(active)), [system]);

  useEffect(
    () =>
      network.onChange((connected) => {
        if (connected)
          void client.refetchQueries({
            type: "active",
            predicate: ({ state }) => state.error !== null,
          });
      }),
    [network, client],
  );

  return (
    <QueryClientProvider client={client}>
      <View
        style={{ flex: 1 }}
        onStartShouldSetResponderCapture={() => {
          noteUse();
          return false;
        }}
      >
        <InUseContext value={noteUse}>{children}</InUseContext>
      </View>
    </QueryClientProvider>
  );
}
