import { useState, type ReactNode } from "react";
import type { ScreenProps } from "#routes.ts";
import { CatalogBrowser } from "./components/CatalogBrowser.tsx";
import { GuideReview } from "./components/GuideReview.tsx";
import { useCatalog, type Guide } from "./hooks/useCatalog.ts";
import type { CatalogParams } from "./index.ts";

export function CatalogScreen({ route }: ScreenProps<CatalogParams>): ReactNode {
  const catalog = useCatalog();
  const [guide, setGuide] = useState<Guide | null>(null);
  return guide && catalog.data ? (
    <GuideReview guide={guide} catalog={catalog.data.items} onClose={() => setGuide(null)} />
  ) : (
    <CatalogBrowser catalog={catalog} areaId={route.params?.areaId} onGuideRead={setGuide} />
  );
}
