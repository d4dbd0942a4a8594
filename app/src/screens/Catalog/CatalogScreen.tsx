import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function CatalogScreen(): ReactNode {
  return <Screen title="Catalog" />;
}
