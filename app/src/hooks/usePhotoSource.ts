import { photoKeyOf } from "@holdline/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { PhotoSource } from "#services/log/photos.ts";

/** For `<Photo source>`: the phone's own copy until that is sent, and then the server's. */
export function usePhotoSource(key: string | null | undefined): PhotoSource | undefined {
  const { photos, log } = useServices();
  const unsent = useStore(log.store, ({ entries }) =>
    entries.some((entry) => entry.receivedAt === null && photoKeyOf(entry) === key),
  );
  return useQuery({
    queryKey: ["photoSource", key, unsent],
    queryFn: key ? () => photos.source(key) : skipToken,
    placeholderData: (last) => (last?.cacheKey === key ? last : undefined),
    networkMode: "always",
    // It holds a file's address or a person's token, and either can go stale.
    gcTime: 0,
  }).data;
}
