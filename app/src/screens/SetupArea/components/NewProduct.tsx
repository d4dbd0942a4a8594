import type { Area } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ErrorBanner, Inline, Labelled } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { matchesSearch } from "#i18n/search.ts";
import { ProductForm } from "./ProductForm.tsx";

const MOST_SUGGESTED = 3;

/** A product that the restaurant already has keeps what the camera has learned, so it is offered first. */
export function NewProduct({ area, onAdded }: { area: Area; onAdded(): void }): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const edit = useSetupEdit();
  const elsewhere = useSetup().products.filter(
    ({ id, active }) => !active || !area.productIds.includes(id),
  );
  const params = { id: area.id };
  const reuse = useMutation({
    mutationFn: (productId: string) =>
      edit((api) => api.addProduct({ params, body: { productId } })),
    onSuccess: onAdded,
  });

  function suggest(typed: string): ReactNode {
    const known = elsewhere
      .filter(({ name }) => matchesSearch(name, typed))
      .slice(0, MOST_SUGGESTED);
    if (typed.trim() === "" || known.length === 0) return null;
    return (
      <Labelled label={t("product.known")}>
        <Inline wrap>
          {known.map((product) => (
            <Chip
              key={product.id}
              icon="plus"
              tone="primary"
              label={`${product.name} · ${format.limits(product)}`}
              onPress={() => reuse.mutate(product.id)}
            />
          ))}
        </Inline>
        <ErrorBanner error={reuse.error} />
      </Labelled>
    );
  }

  return (
    <ProductForm
      areaType={area.type}
      suggest={suggest}
      onSave={(body) => edit((api) => api.addProduct({ params, body })).then(onAdded)}
    />
  );
}
