import { holdingOf } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorBanner, Row } from "#components/index.ts";
import { AREA_EMBLEMS, HOLDING_EMBLEMS, type Emblem } from "#constants/icons.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";

type Thing = {
  kind: "area" | "product";
  id: string;
  name: string;
  active: boolean;
  emblem: Emblem;
};

export function ArchivedList({ onRestored }: { onRestored(): void }): ReactNode {
  const { t } = useTranslation("setup");
  const { areas, products } = useSetup();
  const edit = useSetupEdit();
  const restore = useMutation({
    mutationFn: ({ kind, id }: Thing) =>
      edit((api) =>
        (kind === "area" ? api.updateArea : api.updateProduct)({
          params: { id },
          body: { active: true },
        }),
      ),
    onSuccess: onRestored,
  });
  const archived = [
    ...areas.map((area): Thing => ({ ...area, kind: "area", emblem: AREA_EMBLEMS[area.type] })),
    ...products.map((product): Thing => ({
      ...product,
      kind: "product",
      emblem: HOLDING_EMBLEMS[holdingOf(product)],
    })),
  ].filter(({ active }) => !active);

  return (
    <>
      <ErrorBanner error={restore.error} />
      {archived.map((thing) => (
        <Row
          key={thing.id}
          {...thing.emblem}
          title={thing.name}
          caption={t(`archived.${thing.kind}`)}
          trailing={
            <Button
              compact
              variant="tinted"
              label={t("archived.restore")}
              disabled={restore.isPending}
              onPress={() => restore.mutate(thing)}
            />
          }
        />
      ))}
    </>
  );
}
