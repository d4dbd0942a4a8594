import { holdingSchema, type Holding } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Labelled, Segmented } from "#components/index.ts";

type HoldingFieldProps = {
  value: Holding | null | undefined;
  hint?: string;
  onChange(holding: Holding): void;
};

export function HoldingField({ value, hint, onChange }: HoldingFieldProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  return (
    <Labelled label={t("product.holding")} hint={hint}>
      <Segmented
        label={t("product.holding")}
        options={holdingSchema.options.map((holding) => ({
          value: holding,
          label: t(`common:holdings.${holding}`),
        }))}
        value={value}
        onChange={(holding) => holding && onChange(holding)}
      />
    </Labelled>
  );
}
