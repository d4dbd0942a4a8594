import { standingReadings } from "@holdline/core";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { useEntries } from "#hooks/useLog.ts";

export type ThumbnailKeys = Map<string, string | null>;

/** A photo of each product: its most typical one, or else its latest in the log. */
export function useThumbnailKeys(): ThumbnailKeys {
  const { capture } = useServices();
  const restaurantId = useRestaurantId();
  const { data: typical } = useQuery({
    queryKey: ["thumbnailKeys", restaurantId],
    queryFn: () => capture.thumbnailKeys(restaurantId),
  });
  const latest = standingReadings(useEntries()).map(
    ({ productId, photoKey }) => [productId, photoKey] as const,
  );
  return new Map([...latest, ...Object.entries(typical ?? {})].filter(([, key]) => key !== null));
}
