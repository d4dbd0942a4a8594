import { findArea, productsOf, type Area } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ConfirmSheet,
  EmptyCard,
  Inline,
  Screen,
  Section,
  Sheet,
  SkeletonRows,
  useSheets,
  type Action,
} from "#components/index.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { AreaForm, OfflineBanner, ReorderForm } from "#screens/Setup/index.ts";
import type { ScreenProps } from "#routes.ts";
import { NewProduct } from "./components/NewProduct.tsx";
import { ProductRow } from "./components/ProductRow.tsx";
import { ScheduleForm } from "./components/ScheduleForm.tsx";
import { ScheduleRow } from "./components/ScheduleRow.tsx";
import type { SetupAreaParams } from "./index.ts";

export function SetupAreaScreen({ route }: ScreenProps<SetupAreaParams>): ReactNode {
  const area = findArea(useSetup(), route.params.areaId);
  if (area) return <AreaEditor area={area} />;
  // It has just been added, and the pull that brings it hasn't got through yet.
  return (
    <Screen>
      <OfflineBanner />
      <SkeletonRows />
    </Screen>
  );
}

function AreaEditor({ area }: { area: Area }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const navigation = useNavigation();
  const edit = useSetupEdit();
  const products = productsOf(useSetup(), area.id);
  const sheets = useSheets<"area" | "archive" | "addProduct" | "reorder" | "schedule">();
  const params = { id: area.id };

  const addProduct: Action = {
    icon: "plus",
    label: t("product.add"),
    onPress: () => sheets.open("addProduct"),
  };
  function nextStep(): Action {
    if (products.length === 0) return addProduct;
    // Deliveries come when they come.
    if (area.schedule.timesOfDay.length === 0 && area.type !== "receiving") {
      return {
        icon: "clock-outline",
        label: t("schedule.set"),
        onPress: () => sheets.open("schedule"),
      };
    }
    return { label: t("common:actions.done"), onPress: () => navigation.goBack() };
  }

  return (
    <Screen
      title={area.name}
      subtitle={t(`common:areaTypes.${area.type}`)}
      right={{ icon: "pencil-outline", label: t("area.edit"), onPress: () => sheets.open("area") }}
      footer={<Button {...nextStep()} />}
    >
      <OfflineBanner />
      <Section title={t("schedule.title")}>
        <ScheduleRow schedule={area.schedule} onPress={() => sheets.open("schedule")} />
      </Section>
      <Section
        title={t("product.section")}
        action={
          products.length > 1
            ? { label: t("reorder.action"), onPress: () => sheets.open("reorder") }
            : undefined
        }
      >
        {products.length === 0 && (
          <EmptyCard
            icon="food-drumstick-outline"
            title={t("product.none")}
            text={t("product.noneText")}
          />
        )}
        {products.map((product) => (
          <ProductRow key={product.id} area={area} product={product} />
        ))}
        <Inline align="stretch">
          {products.length > 0 && <Button {...addProduct} variant="tinted" compact grow />}
          <Button
            icon="book-open-outline"
            label={t("product.fromCatalog")}
            variant="tinted"
            compact
            grow
            onPress={() => navigation.navigate("Catalog", { areaId: area.id })}
          />
        </Inline>
      </Section>

      <Sheet {...sheets.propsOf("addProduct")} title={t("product.new")}>
        <NewProduct area={area} onDone={sheets.close} />
      </Sheet>
      <Sheet {...sheets.propsOf("schedule")} title={t("schedule.title")} caption={area.name}>
        <ScheduleForm area={area} onSaved={sheets.close} />
      </Sheet>
      <Sheet
        {...sheets.propsOf("reorder")}
        title={t("reorder.products")}
        caption={t("reorder.productsHint")}
      >
        <ReorderForm
          items={products}
          onSave={(productIds) =>
            edit((api) => api.reorderProducts({ params, body: { productIds } })).then(sheets.close)
          }
        />
      </Sheet>
      <Sheet {...sheets.propsOf("area")} title={t("area.edit")}>
        <AreaForm area={area} onSaved={sheets.close} />
        <Button
          variant="plain"
          tone="danger"
          label={t("area.archive")}
          onPress={() => sheets.open("archive")}
        />
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("archive")}
        title={t("archived.question", { name: area.name })}
        text={t("area.archiveText")}
        confirmLabel={t("archived.confirm")}
        onConfirm={() =>
          edit((api) => api.updateArea({ params, body: { active: false } })).then(() =>
            navigation.goBack(),
          )
        }
      />
    </Screen>
  );
}
