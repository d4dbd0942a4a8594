import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useStore, type AnyFormApi } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmSheet } from "../sheets/ConfirmSheet.tsx";

/** Has a screen ask before what was typed into its form is lost, as a sheet does by itself. */
export function LeaveQuestion({ form }: { form: AnyFormApi }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting);
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    Keyboard.dismiss();
    setWayOut(data.action);
  });

  return (
    <ConfirmSheet
      open={wayOut !== null}
      title={t("form.unsaved")}
      text={t("form.unsavedText")}
      confirmLabel={t("form.leave")}
      onConfirm={() => wayOut && navigation.dispatch(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
