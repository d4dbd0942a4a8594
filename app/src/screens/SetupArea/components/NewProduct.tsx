import type { Area, Product } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, Chip, ErrorBanner, Inline, Labelled, useSnackbar } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { matchesSearch } from "#i18n/search.ts";
import { dotted } from "#services/reports/wording.ts";
import { ProductForm } from "./ProductForm.tsx";

const MOST_SUGGESTED = 3;

/** A product that the restaurant already has keeps what the camera has learned, so it is offered first. */
export function NewProduct({ area, onDone }: { area: Area; onDone(): void }): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const edit = useSetupEdit();
  const snackbar = useSnackbar();
  const [another, setAnother] = useState(false);
  const [lastAddedId, setLastAddedId] = useState<string>();
  const elsewhere = useSetup().products.filter(
    ({ id, active }) => !active || !area.productIds.includes(id),
  );
  const params = { id: area.id };

  function moveOn({ id, name }: Product): void {
    if (!another) return onDone();
    snackbar.success(t("product.added", { name }));
    setLastAddedId(id);
  }

  const reuse = useMutation({
    mutationFn: (productId: string) =>
      edit((api) => api.addProduct({ params, body: { productId } })),
    onSuccess: moveOn,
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
              label={dotted([product.name, format.limits(product)])}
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
      key={lastAddedId}
      area={area}
      suggest={suggest}
      onSave={(body) => edit((api) => api.addProduct({ params, body })).then(moveOn)}
    >
      <CheckRow label={t("product.another")} checked={another} onChange={setAnother} />
    </ProductForm>
  );
}
