import {
  AREA_HOLDING,
  defaultLimits,
  PRESETS,
  type Area,
  type CatalogItem,
  type Holding,
} from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyCard, ErrorBanner, RadioGroup } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { HoldingField } from "#screens/Setup/index.ts";

type AddToAreaFormProps = {
  items: CatalogItem[];
  /** Left out, the manager picks one. */
  into?: Area;
  onAdded(area: Area): void;
};

export function AddToAreaForm({ items, into, onAdded }: AddToAreaFormProps): ReactNode {
  const { t } = useTranslation(["catalog", "setup", "common"]);
  const format = useFormat();
  const edit = useSetupEdit();
  const setup = useSetup();
  const areas = setup.areas.filter(({ active }) => active);
  const [areaId, setAreaId] = useState(into?.id);
  const [chosenHolding, setHolding] = useState<Holding | null>();
  const area = areas.find(({ id }) => id === areaId);
  const holding = chosenHolding ?? (area && AREA_HOLDING[area.type]);

  const add = useMutation({
    mutationFn: (choice: { area: Area; holding: Holding }) =>
      edit((api) =>
        api.addCatalogProducts({
          params: { id: choice.area.id },
          body: { items, holding: choice.holding },
        }),
      ),
    onSuccess: (_, choice) => onAdded(choice.area),
  });

  if (areas.length === 0) {
    return (
      <EmptyCard icon="map-marker-outline" title={t("setup:area.none")} text={t("add.noAreas")} />
    );
  }
  return (
    <>
      {!into && (
        <RadioGroup
          label={t("setup:area.section")}
          options={areas.map(({ id, name, type }) => ({
            value: id,
            label: name,
            ...AREA_EMBLEMS[type],
          }))}
          value={areaId}
          onChange={(id) => {
            setAreaId(id);
            setHolding(null);
          }}
        />
      )}
      <HoldingField
        value={holding}
        hint={
          holding
            ? t("add.limits", {
                limits: format.limits(defaultLimits(PRESETS[setup.preset], holding)),
              })
            : t("add.holdingHint")
        }
        onChange={setHolding}
      />
      <ErrorBanner error={add.error} />
      <Button
        label={t("common:actions.add")}
        disabled={!area || !holding}
        busy={add.isPending}
        onPress={() => area && holding && add.mutate({ area, holding })}
      />
    </>
  );
}
