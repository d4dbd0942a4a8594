import { MAX_ADDED_AT_ONCE, type Area, type Catalog } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ConfirmSheet,
  IconButton,
  Inline,
  Sheet,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { useCatalogActions } from "../hooks/useCatalog.ts";
import { AddToAreaForm } from "./AddToAreaForm.tsx";

type SelectionActionsProps = { items: Catalog["items"]; into?: Area; onDone(): void };

export function SelectionActions({ items, into, onDone }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation(["catalog", "common"]);
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const actions = useCatalogActions();
  const sheets = useSheets<"add" | "remove">();
  // The next refresh would bring the inventory's items back.
  const removable = items.filter(({ source }) => source === "guide");

  function finishAdding(area: Area): void {
    snackbar.success(t("add.done", { area: area.name }));
    sheets.close();
    if (into) navigation.goBack();
    else onDone();
  }

  return (
    <>
      <Inline>
        {removable.length > 0 && !into && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t("remove.action")}
            onPress={() => sheets.open("remove")}
          />
        )}
        <Button
          grow
          label={items.length > 0 ? t("add.action", { count: items.length }) : t("add.choose")}
          disabled={items.length === 0}
          onPress={() => sheets.open("add")}
        />
      </Inline>
      <Sheet
        {...sheets.propsOf("add")}
        title={into ? t("add.to", { area: into.name }) : t("add.title")}
      >
        {items.length > MAX_ADDED_AT_ONCE ? (
          <Banner title={t("add.tooMany", { max: MAX_ADDED_AT_ONCE })} />
        ) : (
          <AddToAreaForm items={items} into={into} onAdded={finishAdding} />
        )}
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("remove")}
        title={t("remove.question", { count: removable.length })}
        text={t("remove.text")}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() => actions.remove(removable).then(onDone)}
      />
    </>
  );
}
