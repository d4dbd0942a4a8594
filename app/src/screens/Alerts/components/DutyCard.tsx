import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { useStore } from "zustand";
import { Button, Card, IconTile, Inline, useSnackbar } from "#components/index.ts";
import { Captioned } from "#components/typography/Captioned.tsx";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useNow } from "#hooks/useNow.ts";

/** What this phone rings for, with the switch for a shift and the test. */
export function DutyCard(): ReactNode {
  const { t } = useTranslation("alerts");
  const format = useFormat();
  const snackbar = useSnackbar();
  const { alerts } = useServices();
  const { role, link } = useAuth();
  const { shiftEndsAt, permission } = useStore(alerts.store);
  const now = useNow();
  const until = shiftEndsAt !== null && now < shiftEndsAt ? shiftEndsAt : null;
  const worksShifts = useMay("capture") && !link;
  const resting = worksShifts && !until;

  const shift = useMutation({ mutationFn: alerts.setOnShift, onError: snackbar.error });
  const test = useMutation({
    mutationFn: alerts.sendTest,
    onError: snackbar.error,
    onSuccess: () =>
      permission === "granted"
        ? snackbar.success(t("test.arrived"))
        : snackbar.warn(t("test.arrivedSilently")),
  });

  const [title, text] = match({ shared: link !== null, role, until })
    .returnType<[string, string]>()
    .with({ shared: true }, () => [t("shift.shared"), t("shift.sharedText")])
    .with({ role: "franchisee" }, () => [t("shift.franchisee"), t("shift.franchiseeText")])
    .with({ until: P.string.select() }, (end) => [
      t("shift.on"),
      t("shift.onText", { time: format.time(end) }),
    ])
    .with({ role: "manager" }, () => [t("shift.off"), t("shift.offManagerText")])
    .otherwise(() => [t("shift.off"), t("shift.offText")]);

  return (
    <Card>
      <Inline gap={12}>
        <IconTile
          icon={resting ? "bell-sleep-outline" : "bell-ring-outline"}
          tone={resting ? "muted" : "primary"}
        />
        <Captioned title={title} caption={text} />
      </Inline>
      <Inline align="stretch">
        {worksShifts && (
          <Button
            label={t(resting ? "shift.start" : "shift.end")}
            variant={resting ? "filled" : "tinted"}
            onPress={() => shift.mutate(resting)}
            compact
            grow
          />
        )}
        <Button
          label={t("test.send")}
          variant="tinted"
          busy={test.isPending}
          onPress={test.mutate}
          compact
          grow
        />
      </Inline>
    </Card>
  );
}
