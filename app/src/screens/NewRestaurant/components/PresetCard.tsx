import { defaultLimits, holdingSchema, type Preset, type Unit } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Detail } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { createFormat } from "#i18n/format.ts";

export function PresetCard({ preset, unit }: { preset: Preset; unit: Unit }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const format = createFormat({ ...useFormat(), unit });
  return (
    <Card gap={4}>
      {holdingSchema.options.map((holding) => (
        <Detail
          key={holding}
          label={t(`common:holdings.${holding}`)}
          value={format.limits(defaultLimits(preset, holding))}
        />
      ))}
      <Detail label={t("rule.reheatTo")} value={format.temperature(preset.reheatToF)} />
    </Card>
  );
}
