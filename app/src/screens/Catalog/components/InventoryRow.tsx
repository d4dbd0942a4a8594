import { inventoryAccountSchema, type InventoryLink } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ConfirmSheet,
  ErrorBanner,
  Row,
  Sheet,
  SubmitButton,
  Text,
  useSchemaForm,
  useSheets,
  useSnackbar,
} from "#components/index.ts";
import { useErrorText, useFormat } from "#contexts/LocaleProvider.tsx";
import { useCatalogActions } from "../hooks/useCatalog.ts";

export function InventoryRow({ link }: { link: InventoryLink | null }): ReactNode {
  const { t } = useTranslation("catalog");
  const format = useFormat();
  const errorText = useErrorText();
  const actions = useCatalogActions();
  const sheets = useSheets<"link" | "manage" | "unlink">();
  const caption = link?.refreshedAt
    ? t("inventory.updated", { when: format.dateTime(link.refreshedAt) })
    : t("inventory.caption");

  return (
    <>
      <Row
        icon="link-variant"
        title={t(link ? "inventory.linked" : "inventory.link")}
        caption={caption}
        onPress={() => sheets.open(link ? "manage" : "link")}
      />
      {link?.failure ? (
        <Banner title={t("inventory.failed")} text={errorText({ reason: link.failure })} />
      ) : null}

      <Sheet {...sheets.propsOf("link")} title={t("inventory.link")}>
        <AccountForm accountId={link?.accountId ?? ""} onLinked={sheets.close} />
      </Sheet>
      <Sheet {...sheets.propsOf("manage")} title={t("inventory.linked")} caption={link?.accountId}>
        <Text tone="muted">{t("inventory.daily")}</Text>
        <RefreshButton onRefreshed={sheets.close} />
        <Button
          variant="tinted"
          label={t("inventory.change")}
          onPress={() => sheets.open("link")}
        />
        <Button
          variant="plain"
          tone="danger"
          label={t("inventory.unlink")}
          onPress={() => sheets.open("unlink")}
        />
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("unlink")}
        title={t("inventory.unlinkQuestion")}
        text={t("inventory.unlinkText")}
        confirmLabel={t("inventory.unlink")}
        onConfirm={actions.unlink}
      />
    </>
  );
}

function AccountForm({ accountId, onLinked }: { accountId: string; onLinked(): void }): ReactNode {
  const { t } = useTranslation("catalog");
  const actions = useCatalogActions();
  const form = useSchemaForm({
    schema: inventoryAccountSchema,
    defaultValues: { accountId, key: "" },
    onSubmit: (account) => actions.link(account).then(onLinked),
  });
  return (
    <>
      <form.AppField name="accountId">
        {(field) => <field.Text label={t("inventory.accountId")} kind="verbatim" />}
      </form.AppField>
      <form.AppField name="key">
        {(field) => (
          <field.Text label={t("inventory.key")} hint={t("inventory.keyHint")} kind="secret" />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t("inventory.submit")} />
    </>
  );
}

function RefreshButton({ onRefreshed }: { onRefreshed(): void }): ReactNode {
  const { t } = useTranslation("catalog");
  const snackbar = useSnackbar();
  const refresh = useMutation({
    mutationFn: useCatalogActions().refresh,
    onSuccess() {
      snackbar.success(t("inventory.refreshed"));
      onRefreshed();
    },
  });
  return (
    <>
      <ErrorBanner error={refresh.error} />
      <Button
        icon="refresh"
        label={t("inventory.refresh")}
        busy={refresh.isPending}
        onPress={refresh.mutate}
      />
    </>
  );
}
