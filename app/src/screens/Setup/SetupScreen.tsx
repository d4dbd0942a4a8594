import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyCard, Row, Screen, Section, Sheet, useSheets } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useToday } from "#hooks/useRecords.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import type { ScreenProps } from "#routes.ts";
import { ArchivedList } from "./components/ArchivedList.tsx";
import { AreaForm } from "./components/AreaForm.tsx";
import { AreaRow } from "./components/AreaRow.tsx";
import { ClosedDates } from "./components/ClosedDates.tsx";
import { DisplayCode } from "./components/DisplayCode.tsx";
import { OfflineBanner } from "./components/OfflineBanner.tsx";
import { ReorderForm } from "./components/ReorderForm.tsx";
import { RestaurantForm } from "./components/RestaurantForm.tsx";
import { RuleRow } from "./components/RuleRow.tsx";
import type { SetupParams } from "./index.ts";
import { timezoneName } from "./timezones.ts";

type SheetName = "addArea" | "reorder" | "archived" | "restaurant" | "closed" | "display";

export function SetupScreen({ route }: ScreenProps<SetupParams>): ReactNode {
  const { t } = useTranslation("setup");
  const navigation = useNavigation();
  const format = useFormat();
  const setup = useSetup();
  const edit = useSetupEdit();
  const today = useToday();
  const sheets = useSheets<SheetName>(route.params?.addArea && "addArea");

  const areas = setup.areas.filter(({ active }) => active);
  const hasArchived = [...setup.areas, ...setup.products].some(({ active }) => !active);
  const closedDates = setup.closedDates.filter((date) => date >= today);

  function openNewArea(areaId: string): void {
    sheets.close();
    // Whoever came from Home to add an area goes back there when it is ready.
    const go = route.params?.addArea ? StackActions.replace : StackActions.push;
    navigation.dispatch(go("SetupArea", { areaId }));
  }

  return (
    <Screen
      title={t("title")}
      footer={<Button icon="plus" label={t("area.add")} onPress={() => sheets.open("addArea")} />}
    >
      <OfflineBanner />
      <Section
        title={t("area.section")}
        action={
          areas.length > 1
            ? { label: t("reorder.action"), onPress: () => sheets.open("reorder") }
            : undefined
        }
      >
        {areas.length === 0 && (
          <EmptyCard icon="countertop-outline" title={t("area.none")} text={t("area.noneText")} />
        )}
        {areas.map((area) => (
          <AreaRow key={area.id} area={area} />
        ))}
        {hasArchived && (
          <Row
            icon="archive-outline"
            tone="muted"
            title={t("archived.title")}
            onPress={() => sheets.open("archived")}
          />
        )}
      </Section>

      <Section title={t("restaurant.section")}>
        <Row
          icon="storefront-outline"
          title={setup.name}
          caption={t("restaurant.caption", {
            unit: setup.unit,
            zone: timezoneName(setup.timezone),
          })}
          onPress={() => sheets.open("restaurant")}
        />
        <Row
          icon="book-open-outline"
          tone="amber"
          title={t("catalog.title")}
          caption={t("catalog.caption")}
          onPress={() => navigation.navigate("Catalog")}
        />
        <Row
          icon="calendar-remove-outline"
          tone="hot"
          title={t("closed.title")}
          caption={
            closedDates[0]
              ? t("closed.next", { date: format.date(closedDates[0]) })
              : t("closed.none")
          }
          onPress={() => sheets.open("closed")}
        />
        <Row
          icon="monitor"
          tone="cold"
          title={t("display.title")}
          caption={t("display.caption")}
          onPress={() => sheets.open("display")}
        />
      </Section>

      <Section title={t("rule.section")} caption={t("rule.sectionCaption")}>
        {setup.rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </Section>

      <Sheet {...sheets.propsOf("addArea")} title={t("area.new")}>
        <AreaForm onSaved={openNewArea} />
      </Sheet>
      <Sheet {...sheets.propsOf("reorder")} title={t("reorder.areas")}>
        <ReorderForm
          items={areas}
          onSave={(areaIds) =>
            edit((api) =>
              api.reorderAreas({ params: { id: setup.restaurantId }, body: { areaIds } }),
            ).then(sheets.close)
          }
        />
      </Sheet>
      <Sheet {...sheets.propsOf("archived")} title={t("archived.title")}>
        <ArchivedList onRestored={sheets.close} />
      </Sheet>
      <Sheet {...sheets.propsOf("restaurant")} title={t("restaurant.section")}>
        <RestaurantForm onSaved={sheets.close} />
      </Sheet>
      <Sheet {...sheets.propsOf("closed")} title={t("closed.title")} caption={t("closed.caption")}>
        <ClosedDates dates={closedDates} today={today} />
      </Sheet>
      <Sheet {...sheets.propsOf("display")} title={t("display.title")}>
        <DisplayCode />
      </Sheet>
    </Screen>
  );
}
