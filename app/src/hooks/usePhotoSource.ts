import { photoKeyOf } from "@holdline/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { PhotoSource } from "#services/log/photos.ts";
import { useWhileInFront } from "./useWhileInFront.ts";

/** For `<Photo source>`: the phone's own copy until that is sent, and then the server's. */
export function usePhotoSource(key: string | null | undefined): PhotoSource | undefined {
  const { photos, log } = useServices();
  const unsent = useWhileInFront(log.store.subscribe, () =>
    log.store.getState().entries.some((entry) => !entry.receivedAt && photoKeyOf(entry) === key),
  );
  return useQuery({
    queryKey: ["photoSource", key, unsent],
    queryFn: key ? () => photos.source(key) : skipToken,
    placeholderData: (last) => (last?.cacheKey === key ? last : undefined),
    // It holds a file's address or a person's token, and either can go stale.
    gcTime: 0,
  }).data;
}
