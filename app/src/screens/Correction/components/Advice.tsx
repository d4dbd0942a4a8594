import type { Correction } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { Banner, useSnackbar } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";

/** How the correction stands, and what to do about the food now. */
export function Advice({ correction }: { correction: Correction }): ReactNode {
  const { t } = useTranslation(["correction", "temping"]);
  const format = useFormat();
  const { reading, resolvedBy, discard, deadline, secondLookUntil } = correction;
  const closer = discard ?? resolvedBy;
  const by = closer
    ? t("temping:summary.by", { name: closer.authorName, time: format.time(closer.at) })
    : undefined;

  return match(correction)
    .with({ awaitsDiscard: true }, () => (
      <Banner
        tone="danger"
        icon="timer-off-outline"
        title={t("advice.timedOut")}
        text={t("advice.timedOutText", { time: format.time(deadline) })}
      />
    ))
    .with({ outcome: "discarded" }, () => (
      <Banner tone="muted" icon="delete-outline" title={t("outcomes.discarded")} text={by} />
    ))
    .with({ outcome: "resolved" }, () => (
      <Banner tone="primary" title={t("outcomes.resolved")} text={by} />
    ))
    .with({ asksAboutBatch: true }, () => <BatchQuestion reading={reading} />)
    .with({ nextAttempt: null }, () => (
      <Banner
        tone="danger"
        icon="delete-outline"
        title={t("advice.onlyDiscard")}
        text={t(reading.rule.allowReheat ? "advice.reheatSpent" : "advice.noRemedy")}
      />
    ))
    .with({ nextAttempt: { kind: "second_look", target: P.select() } }, (target) => (
      <Banner
        icon="target"
        title={t("advice.secondLook")}
        text={t(
          correction.discardAdvised ? "advice.secondLookOrDiscard" : "advice.secondLookText",
          {
            time: format.time(secondLookUntil),
            limits: format.limits(target),
          },
        )}
      />
    ))
    .with({ discardAdvised: true }, () => (
      <Banner
        tone="danger"
        icon="delete-outline"
        title={t("advice.discard")}
        text={t("advice.discardText")}
      />
    ))
    .with({ nextAttempt: P.nonNullable.select() }, ({ kind, target }) => (
      <Banner
        tone={kind === "chill" ? "cold" : "hot"}
        icon={kind === "chill" ? "snowflake" : "fire"}
        title={t(kind === "chill" ? "advice.chill" : "advice.reheat")}
        text={t("advice.mustReach", { limits: format.limits(target) })}
      />
    ))
    .exhaustive();
}

function BatchQuestion({ reading }: Pick<Correction, "reading">): ReactNode {
  const { t } = useTranslation("correction");
  const { log } = useServices();
  const answer = useMutation({
    mutationFn: (sameBatch: boolean) =>
      log.record({ kind: "batch", sessionId: reading.sessionId, readingId: reading.id, sameBatch }),
    onError: useSnackbar().error,
  });
  return (
    <Banner
      icon="help-circle-outline"
      title={t("advice.sameBatch")}
      text={t("advice.reheatSpent")}
      actions={[true, false].map((same) => ({
        label: t(same ? "advice.batchYes" : "advice.batchNo"),
        disabled: answer.isPending,
        onPress: () => answer.mutate(same),
      }))}
    />
  );
}
