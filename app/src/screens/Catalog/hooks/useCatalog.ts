import {
  batchesOf,
  INVENTORY_READ_MS,
  MAX_GUIDE_BYTES,
  SECOND_MS,
  type Catalog,
  type CatalogItem,
  type GuidePreview,
  type InventoryAccount,
} from "@holdline/core";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { AppError } from "#api/AppError.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { useRestaurantId } from "#hooks/useAuth.ts";

export type Guide = GuidePreview & { fileName: string };

type CatalogActions = {
  link(account: InventoryAccount): Promise<unknown>;
  unlink(): Promise<unknown>;
  refresh(): Promise<unknown>;
  /** Null when the user picks no file. */
  openGuide(): Promise<Guide | null>;
  keep(items: CatalogItem[]): Promise<unknown>;
  remove(items: CatalogItem[]): Promise<unknown>;
};

/** Android's file providers each have their own name for CSV. */
const GUIDE_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export function useCatalog(): UseQueryResult<Catalog> {
  const api = useApi();
  const id = useRestaurantId();
  return useQuery({ queryKey: ["catalog", id], queryFn: () => api.getCatalog({ params: { id } }) });
}

async function inBatches(
  items: CatalogItem[],
  send: (body: { items: CatalogItem[] }) => Promise<unknown>,
): Promise<void> {
  for (const batch of batchesOf(items)) await send({ items: batch });
}

/** Each change settles once the catalog is loaded again, since even a failed one can leave news. */
export function useCatalogActions(): CatalogActions {
  const api = useApi();
  const { documents } = usePlatform();
  const queries = useQueryClient();
  const params = { id: useRestaurantId() };
  const timeoutMs = INVENTORY_READ_MS + 10 * SECOND_MS;
  const reload = () => queries.invalidateQueries({ queryKey: ["catalog", params.id] });

  return {
    link: (body) => api.linkInventory({ params, body, timeoutMs }).finally(reload),
    unlink: () => api.unlinkInventory({ params }).finally(reload),
    refresh: () => api.refreshCatalog({ params, timeoutMs }).finally(reload),
    async openGuide() {
      const file = await documents.pick(GUIDE_TYPES);
      if (!file) return null;
      if ((file.size ?? 0) > MAX_GUIDE_BYTES) throw new AppError("guide_too_large");
      return { ...(await api.previewOrderGuide({ params, file: file.part })), fileName: file.name };
    },
    keep: (items) =>
      inBatches(items, (body) => api.keepCatalogItems({ params, body })).finally(reload),
    remove: (items) =>
      inBatches(items, (body) => api.removeCatalogItems({ params, body })).finally(reload),
  };
}
