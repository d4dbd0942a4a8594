import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { PhotoSource } from "#services/log/photos.ts";
import { useStore } from "zustand";
import { photoKeyOf } from "@holdline/core";

/** For `<Photo source>`: the phone's own copy until that is sent, and then the server's. */
export function usePhotoSource(key: string | null | undefined): PhotoSource | undefined {
  const { photos, log } = useServices();
  const unsent = useStore(log.store, ({ entries }) =>
    entries.some((entry) => entry.receivedAt === null && photoKeyOf(entry) === key),
  );
  return useQuery({
    queryKey: ["photoSource", key, unsent],
    queryFn: key ? () => photos.source(key) : skipToken,
    networkMode: "always",
    // It holds a file's address or a person's token, and either can go stale.
    gcTime: 0,
  }).data;
}
