import { endpoints, presetIdSchema, PRESETS, type PresetId, type Unit } from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { SubmitButton, useSchemaForm } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useOpenRestaurant } from "#hooks/useOpenRestaurant.ts";
import { countryOf, UNIT_OPTIONS } from "#screens/Setup/index.ts";
import { PresetCard } from "./PresetCard.tsx";

type Restaurant = z.output<typeof endpoints.createRestaurant.body>;
export type RestaurantBasics = Omit<Restaurant, "preset" | "unit">;

const PRESET_BY_COUNTRY: Record<string, PresetId> = { CA: "quebec", FR: "france", ES: "spain" };

function usualUnit(country: string): Unit {
  return country === "US" ? "F" : "C";
}

/** Guesses the limits from the time zone, and creates the restaurant once they are confirmed. */
export function PresetForm({ basics }: { basics: RestaurantBasics }): ReactNode {
  const { t } = useTranslation("setup");
  const api = useApi();
  const open = useOpenRestaurant();
  const country = countryOf(basics.timezone) ?? "US";
  const form = useSchemaForm({
    schema: endpoints.createRestaurant.body,
    defaultValues: {
      ...basics,
      preset: PRESET_BY_COUNTRY[country] ?? "us",
      unit: usualUnit(country),
    },
    async onSubmit(body) {
      const { id } = await api.createRestaurant({ body });
      await open(id);
    },
  });
  const { preset, unit } = useStore(form.store, (state) => state.values);
  const places = presetIdSchema.options.map((value) => ({ value, label: t(`presets.${value}`) }));

  return (
    <>
      <form.AppField
        name="preset"
        listeners={{ onChange: ({ value }) => form.setFieldValue("unit", PRESETS[value].unit) }}
      >
        {(field) => <field.Chips label={t("create.place")} options={places} />}
      </form.AppField>
      <PresetCard preset={PRESETS[preset]} unit={unit} />
      <form.AppField name="unit">
        {(field) => <field.Segmented label={t("restaurant.unit")} options={UNIT_OPTIONS} />}
      </form.AppField>
      <SubmitButton form={form} label={t("create.submit")} />
    </>
  );
}
