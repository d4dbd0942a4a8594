import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useSetup } from "#hooks/useLog.ts";

const TONES = { name_only: "muted", learning: "amber", well_known: "primary" } as const;

/** For a list of products, whose badges share one request. Nothing shows until it is answered. */
export function FamiliarityBadge({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation("teach");
  const api = useApi();
  const { restaurantId } = useSetup();
  const { data } = useQuery({
    queryKey: ["knowledge", "products", restaurantId],
    queryFn: () => api.listProductKnowledge({ params: { id: restaurantId } }),
  });
  if (!data?.available) return null;

  const known = data.products.find((product) => product.productId === productId);
  const familiarity = known?.familiarity ?? "name_only";
  return (
    <Badge
      label={t(`familiarity.${familiarity}`)}
      tone={TONES[familiarity]}
      icon="camera-outline"
    />
  );
}
