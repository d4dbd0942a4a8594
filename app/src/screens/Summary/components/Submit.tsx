import type { SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorBanner, Inline, Text, useSnackbar, type Action } from "#components/index.ts";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { ThumbButton } from "#screens/Temping/index.ts";

function obstacleOf(state: SessionState, t: TFunction<"temping">): string | null {
  const { complete, remaining, corrections, progress } = state;
  if (complete) return null;
  if (remaining.length > 0) return t("summary.needsItems", { count: remaining.length });
  if (progress.done === 0) return t("summary.needsOne");
  const open = corrections.filter(({ outcome }) => outcome === "open");
  return t("summary.needsOutcomes", { count: open.length });
}

export function Submit({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation("temping");
  const { log } = useServices();
  const { ui } = usePlatform();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const sessionId = state.session.id;
  const obstacle = obstacleOf(state, t);

  const submit = useMutation({
    async mutationFn() {
      await log.record({ kind: "submit", sessionId });
      ui.haptic("success");
      snackbar.success(
        t(state.status === "missed" ? "summary.submittedLate" : "summary.submitted"),
      );
      navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    },
  });
  const send: Action = {
    label: t("summary.submit"),
    busy: submit.isPending,
    disabled: !state.complete,
    onPress: submit.mutate,
  };

  return (
    <>
      <ErrorBanner error={submit.error} />
      {obstacle && (
        <Text variant="label" tone="muted" align="center" role="status">
          {obstacle}
        </Text>
      )}
      {state.remaining.length > 0 || state.progress.done === 0 ? (
        <Inline align="stretch">
          <Button {...send} variant="tinted" />
          <Button
            label={t("summary.keepTemping")}
            grow
            onPress={() => navigation.navigate("Temping", { sessionId }, { pop: true })}
          />
        </Inline>
      ) : (
        <ThumbButton {...send} icon="send" />
      )}
    </>
  );
}
